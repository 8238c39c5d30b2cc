import { localDay } from '@pachinko-ledger/core/rules/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribe = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange);

  return () => subscription.remove();
};

/** The local day, read again on every render and whenever the app returns to the front. */
export const useToday = (): string => useSyncExternalStore(subscribe, () => localDay(new Date()));
