// Part of every launch: import nothing here that brings zod, axios or TanStack Query.
import { entitlementsAt, planFeatures } from '@pachinko-ledger/core/rules/plans';
import type { Entitlement } from '@pachinko-ledger/core/schemas/api/plans';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAccountState } from '@/state/account-state';

const MINUTE_MS = 60_000;

const subscribe = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener('change', onChange);

  return () => subscription.remove();
};

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The plans last heard from the server. They run out by its time, with no signal too. */
export const useEntitlements = (): Entitlement[] => {
  const entitlements = useAccountState((account) => account.entitlements);
  const clockOffsetMs = useAccountState((account) => account.clockOffsetMs);

  return entitlementsAt(entitlements, useSyncExternalStore(subscribe, thisMinute) + clockOffsetMs);
};

/** False until the remembered account is read, so that a paying player never glimpses an ad. */
export const useAreAdsShown = (): boolean => {
  const isLoaded = useAccountState((account) => account.isLoaded);

  return !planFeatures(useEntitlements()).isAdFree && isLoaded;
};
