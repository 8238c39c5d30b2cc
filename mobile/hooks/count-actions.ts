import { LIMITS } from '@pachinko-ledger/core/rules/limits';
import { editSession } from '@pachinko-ledger/core/rules/session-save';
import type { TapRecord } from '@pachinko-ledger/core/rules/tap-record';
import { undoRecord, type CellValues, type Step } from '@pachinko-ledger/core/rules/tap-replay';

import { commitOrReport } from '@/hooks/use-ledger';

import { writeRecords } from '@/sync/counter-log';

import { useCounterState } from '@/state/counter-state';

import { playHaptic, type CountHaptic } from '@/device/count-haptics';

import { i18n } from '@/i18n/i18n';

import { showToast } from '@/lib/toast';

export const CASH_STEP_YEN = 1000;

const refuse = (message?: string): false => {
  playHaptic('refused');
  if (message) showToast(message, 'error');
  return false;
};

const write = (records: TapRecord[], haptic: CountHaptic): boolean => {
  if (!writeRecords(records)) return refuse(i18n.t('counter.notCounted'));

  playHaptic(haptic);
  return true;
};

const valueOf = (cell: string): number => useCounterState.getState().replay.values.get(cell) ?? 0;

/** Returns whether the value moved. */
export const stepCell = (cell: string, amount: number): boolean => {
  const asked = valueOf(cell) + amount;

  if (asked < 0) return refuse();
  if (asked > LIMITS.count) return refuse(i18n.t('common.fault.tooLarge', { limit: LIMITS.count }));
  return write([{ action: 'add', cell, amount }], amount > 0 ? 'added' : 'subtracted');
};

/** Writes only the values that differ. Returns whether the log now holds them all. */
export const setCells = (values: CellValues): boolean => {
  const records = [...values]
    .filter(([cell, amount]) => amount !== valueOf(cell))
    .map(([cell, amount]): TapRecord => ({ action: 'set', cell, amount }));

  return records.length === 0 || write(records, 'selected');
};

export const showState = (stateKey: string): void =>
  void write([{ action: 'show', cell: stateKey, amount: 0 }], 'selected');

const changeCash = async (sessionId: string, yen: number): Promise<boolean> => {
  const isSaved = await commitOrReport((ledger) =>
    editSession(
      ledger,
      sessionId,
      ({ investYen }) => ({ investYen: Math.max(0, investYen + yen) }),
      Date.now()
    )
  );

  if (!isSaved) return refuse();
  playHaptic(yen > 0 ? 'added' : 'subtracted');
  return true;
};

const rememberCash = (position: number): void =>
  useCounterState.setState(({ cashPositions }) => ({
    cashPositions: [...cashPositions, position],
  }));

export const addCash = async (sessionId: string): Promise<void> => {
  const position = useCounterState.getState().replay.recordCount;

  if (await changeCash(sessionId, CASH_STEP_YEN)) rememberCash(position);
};

/** Takes back the latest change, to the log or to the cash, and resolves to what it was. */
export const undoLast = async (sessionId: string): Promise<Step | 'cash' | undefined> => {
  const { replay, cashPositions } = useCounterState.getState();
  const step = replay.steps.at(-1);
  const cashPosition = cashPositions.at(-1);

  if (cashPosition === undefined || (step && step.position >= cashPosition)) {
    return step && write([undoRecord(step)], 'subtracted') ? step : undefined;
  }
  // Forgotten before the save, so that a second quick Undo cannot take the same cash back.
  useCounterState.setState({ cashPositions: cashPositions.slice(0, -1) });
  if (await changeCash(sessionId, -CASH_STEP_YEN)) return 'cash';

  rememberCash(cashPosition);
  return undefined;
};
