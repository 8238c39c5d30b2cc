import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribe = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange);

  return () => subscription.remove();
};

export const useIsAppActive = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
