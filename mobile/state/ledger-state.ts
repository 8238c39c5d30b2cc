import { applyChange, EMPTY_LEDGER, touchedCollections } from '@pachinko-ledger/core/rules/ledger';
import {
  buildTimeline,
  EMPTY_TIMELINE,
  updateTimeline,
  type Timeline,
} from '@pachinko-ledger/core/rules/timeline';
import type { Ledger, LedgerChange, RecordOf } from '@pachinko-ledger/core/schemas/ledger';
import { create } from 'zustand';

import { disk } from '@/storage/disk';
import { hasDamage, loadLedger, NewerLedgerError, type Layout } from '@/storage/ledger-load';
import { saveChange } from '@/storage/ledger-save';

export interface LedgerState {
  /** `newer`: a later version of the app wrote the ledger, and this one leaves it alone. */
  status: 'loading' | 'ready' | 'failed' | 'newer';
  ledger: Ledger;
  timeline: Timeline;
  /** Part of what was stored could not be read, and is kept aside. */
  isDamaged: boolean;
}

export const useLedgerState = create<LedgerState>(() => ({
  status: 'loading',
  ledger: EMPTY_LEDGER,
  timeline: EMPTY_TIMELINE,
  isDamaged: false,
}));

let layout: Layout | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

const inTurn = <T>(work: () => Promise<T>): Promise<T> => {
  const result = lastTurn.then(work);

  lastTurn = result.catch(() => undefined);
  return result;
};

const load = async (): Promise<void> => {
  try {
    const loaded = await loadLedger(disk);

    layout = loaded.layout;
    useLedgerState.setState({
      status: 'ready',
      ledger: loaded.ledger,
      timeline: buildTimeline(loaded.ledger.sessions.values()),
      isDamaged: hasDamage(layout),
    });
  } catch (error) {
    layout = undefined;
    useLedgerState.setState({ status: error instanceof NewerLedgerError ? 'newer' : 'failed' });
  }
};

/** Reads the ledger from the disk. A failure shows in `status`. */
export const openLedger = (): Promise<void> => inTurn(load);

export const followOtherTabs = (): void => disk.onOutsideSwitch(() => void openLedger());

const showChange = (change: LedgerChange): void =>
  useLedgerState.setState(({ ledger, timeline }) => {
    const next = applyChange(ledger, change);
    if (next.sessions === ledger.sessions) return { ledger: next };

    const ids = new Set(change.remove?.sessions);
    change.put?.sessions?.forEach(({ id }) => ids.add(id));
    const versionsIn = ({ sessions }: Ledger): Iterable<RecordOf<'sessions'>> =>
      [...ids].flatMap((id) => sessions.get(id) ?? []);

    return {
      ledger: next,
      timeline: updateTimeline(timeline, versionsIn(ledger), versionsIn(next)),
    };
  });

/**
 * The only way to change the ledger. Resolves once the change is on the disk, and rejects with
 * nothing changed. `plan` runs again if another tab wrote first, so it must only compute.
 */
export const commitLedger = (plan: (ledger: Ledger) => LedgerChange): Promise<void> =>
  inTurn(async () => {
    while (layout) {
      const { ledger } = useLedgerState.getState();
      const change = plan(ledger);

      if (touchedCollections(change).length === 0) return;
      if (await saveChange(disk, layout, ledger, change)) return showChange(change);
      await load();
    }
    throw new Error('The ledger is not open');
  });
