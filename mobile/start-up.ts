import { laterCode } from '@/navigation/later-screen';

import { monthGridCode } from '@/components/ui/deferred-month-grid';

import { useLedgerState } from '@/state/ledger-state';

import { afterPaint } from '@/lib/use-after-paint';

let isStarted = false;

const startOnceReady = (): void => {
  const { module } = laterCode.useModule.getState();

  if (isStarted || !module || useLedgerState.getState().status !== 'ready') return;
  isStarted = true;
  module.startBackgroundWork();
};

/** Brings in the rest of the app while the signal lasts, once the first screen has been drawn. */
export const finishStartUp = (): void => {
  laterCode.useModule.subscribe(startOnceReady);
  useLedgerState.subscribe(startOnceReady);
  startOnceReady();
  afterPaint(() => void laterCode.load().then(monthGridCode.load));
};
