import { startSharing } from '@/hooks/start-sharing';

import { followOtherTabs } from '@/state/ledger-state';

/** Runs once, after the first screen is shown and the ledger is open. */
export const startBackgroundWork = (): void => {
  followOtherTabs();
  startSharing();
};
