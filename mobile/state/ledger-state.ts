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
import { readCover, writeCover } from '@/storage/ledger-cover';
import { hasDamage, loadLedger, NewerLedgerError, type Layout } from '@/storage/ledger-load';
import { saveChange } from '@/storage/ledger-save';

import { createTurns } from '@/lib/turns';

export interface LedgerState {
  /**
   * `cover`: only the preferences and the timeline's totals and newest sessions are there yet.
   * `newer`: a later version of the app wrote the ledger, and this one leaves it alone.
   */
  status: 'loading' | 'cover' | 'ready' | 'failed' | 'newer';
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

// Time for the cover to be drawn, and for a burst of saves to end.
const DRAW_MS = 60;
const QUIET_MS = 400;

let layout: Layout | undefined;
let coverTimer: ReturnType<typeof setTimeout> | undefined;
const inTurn = createTurns();

const renewCoverSoon = (): void => {
  const renew = async (): Promise<void> =>
    layout && writeCover(disk, layout.pointerText, useLedgerState.getState());

  clearTimeout(coverTimer);
  // Without a cover the next launch is only slower.
  coverTimer = setTimeout(() => inTurn(renew).catch(() => undefined), QUIET_MS);
};

const showCover = async (): Promise<boolean> => {
  const cover = await readCover(disk).catch(() => undefined);
  if (!cover) return false;

  useLedgerState.setState({
    status: 'cover',
    ledger: applyChange(EMPTY_LEDGER, { put: { preferences: [cover.preferences] } }),
    timeline: cover.timeline,
  });
  await new Promise((resolve) => setTimeout(resolve, DRAW_MS));
  return true;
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

/** At launch: shows the cover first, so that a long ledger opens as quickly as a short one. */
export const launchLedger = (): Promise<void> =>
  inTurn(async () => {
    const isCovered = await showCover();

    await load();
    if (!isCovered || useLedgerState.getState().isDamaged) renewCoverSoon();
  });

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
      if (await saveChange(disk, layout, ledger, change)) {
        renewCoverSoon();
        return showChange(change);
      }
      await load();
    }
    throw new Error('The ledger is not open');
  });
