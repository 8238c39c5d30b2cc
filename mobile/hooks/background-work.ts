import { startSharing } from '@/hooks/start-sharing';

import { startCounterUpkeep } from '@/sync/counter-upkeep';

import { followOtherTabs } from '@/state/ledger-state';

import { preloadCatalogs } from '@/lib/catalog';

/** Runs once, after the first screen is shown and the ledger is open. */
export const startBackgroundWork = (): void => {
  followOtherTabs();
  startCounterUpkeep();
  startSharing();
  void preloadCatalogs();
};
