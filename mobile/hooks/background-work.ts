import { newSession } from '@pachinko-ledger/core/rules/session-start';
import { EMPTY_LEDGER } from '@pachinko-ledger/core/rules/ledger';
import { saveSession } from '@pachinko-ledger/core/rules/session-save';

import { startSharing } from '@/hooks/start-sharing';

import { startCounterUpkeep } from '@/sync/counter-upkeep';

import { followOtherTabs } from '@/state/ledger-state';

import { preloadCatalogs } from '@/lib/catalog';
import { newId } from '@/lib/ids';

/** Validators are built on first use, so a save that is thrown away spares the player's first. */
const rehearseSave = (): void =>
  void saveSession(EMPTY_LEDGER, newSession(EMPTY_LEDGER, newId(), Date.now()), Date.now());

/** Runs once, after the first screen is shown and the ledger is open. */
export const startBackgroundWork = (): void => {
  followOtherTabs();
  startCounterUpkeep();
  startSharing();
  void preloadCatalogs();
  rehearseSave();
};
