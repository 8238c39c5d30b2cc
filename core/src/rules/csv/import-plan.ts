import type { Machine } from '../../schemas/machine';
import type { GameType, PlaceRef } from '../../schemas/primitives';
import type { MemoValue, Session } from '../../schemas/session';
import type { Corner, Store } from '../../schemas/store';
import { balanceYen } from '../balance';
import { DEFAULT_CORNERS, judgeExchange } from '../corner';
import { LIMITS } from '../limits';
import { setupFor } from '../machine-presets';
import { visitInSteps, type Task } from '../task';
import { memoHeader, missingRoles, type ColumnRole } from './columns';
import { createPlaceLinker, type ImportContext } from './places';
import { createRowIds } from './row-ids';
import { createRowReader, type RowFault, type RowValues } from './row-reader';
import { isSummaryRow, isUnplayedRow, shapeFault } from './row-shape';
import type { Table } from './table';
import { remembering } from './text';

/** What the player may change in the preview. */
export interface ImportChoices {
  roles: readonly ColumnRole[];
  /** For rows whose game type neither the file nor the catalog gives. */
  gameType: GameType;
  /** For rows without rates of their own. */
  corners: Record<GameType, Corner>;
  /** For rows that disagree with the file's balance column: which side is right. */
  disagreement: 'holdBack' | 'amounts' | 'balance';
}

export interface Disagreement {
  line: number;
  fileYen: number;
  computedYen: number;
}

export interface ImportPlan {
  sessions: Session[];
  totalYen: number;
  /** Stores and machines that the ledger lacks. Only those that a session names are written. */
  stores: Map<string, Store>;
  machines: Map<string, Machine>;
  /** Rows that the ledger holds already. */
  duplicates: number;
  /** Titles, totals and rows with nothing played. */
  skippedLines: number[];
  refused: RowFault[];
  disagreements: Disagreement[];
  /** Which of the choices the new rows rest on. */
  assumed: { gameType: boolean; corners: Set<GameType> };
  /** By how many sessions the ledger would pass its limit. */
  excess: number;
}

export const defaultChoices = (table: Table): ImportChoices => ({
  roles: table.roles,
  gameType: 'slot',
  corners: DEFAULT_CORNERS,
  disagreement: 'holdBack',
});

/** The session with its cash return, or failing that its investment, moved to give `yen`. */
const withBalance = (session: Session, yen: number): Session | undefined => {
  const cash = yen - balanceYen({ ...session, returnYen: 0 });
  const investYen = session.investYen + Math.max(0, -cash);
  const moved = { ...session, investYen, returnYen: Math.max(0, cash) };

  return Math.max(investYen, cash) <= LIMITS.yen && balanceYen(moved) === yen ? moved : undefined;
};

/** A value takes the key of its machine's memo field of that name, where the editor shows it. */
const createMemoLinker = ({
  ledger,
  newId,
}: ImportContext): ((
  values: RowValues['memo'],
  machine: PlaceRef | undefined,
  gameType: GameType
) => MemoValue[]) => {
  const madeKey = remembering(() => newId());

  return (values, machine, gameType) => {
    const fields = values.length > 0 ? setupFor(ledger.machines, machine, gameType).memoFields : [];

    return values.map((value, index) => {
      const isSame = ({ label, type }: Omit<MemoValue, 'key' | 'value'>): boolean =>
        label === value.label && type === value.type;
      const twins = values.slice(0, index).filter(isSame).length;
      const key = fields.filter(isSame)[twins]?.key ?? madeKey(`${twins}${memoHeader(value)}`);

      return { key, ...value };
    });
  };
};

/** Works out what importing the file would do, and writes nothing. */
export function* planImport(
  table: Table,
  choices: ImportChoices,
  context: ImportContext
): Task<ImportPlan> {
  const { roles } = choices;
  const readRow = createRowReader(roles, table.headers);
  const idOf = createRowIds();
  const places = createPlaceLinker(context);
  const memoOf = createMemoLinker(context);
  const rows = missingRoles(roles).length > 0 ? [] : table.rows.slice(table.firstRow);
  const titles = table.rows.slice(0, table.firstRow - (table.headers ? 1 : 0));
  const plan: ImportPlan = {
    sessions: [],
    totalYen: 0,
    stores: places.newStores,
    machines: places.newMachines,
    duplicates: 0,
    skippedLines: titles.map((row) => row.line),
    refused: [],
    disagreements: [],
    assumed: { gameType: false, corners: new Set() },
    excess: 0,
  };

  const sessionOf = (values: RowValues, id: string, stamp: number): Session => {
    const knownType = values.gameType ?? places.gameTypeOf(values.machine);
    const gameType = knownType ?? choices.gameType;
    const store = places.storeOf(values.store);
    const machine = places.machineOf(values.machine, gameType);
    const session: Session = Object.assign(values.play, {
      id,
      gameType,
      lend: values.lend ?? choices.corners[gameType].lend,
      exchange: values.exchange ?? choices.corners[gameType].exchange,
      memo: memoOf(values.memo, machine, gameType),
      createdAt: stamp,
      updatedAt: stamp,
      isOutsideStored: true as const,
    });

    if (store) session.store = store;
    if (machine) session.machine = machine;
    if (!knownType) plan.assumed.gameType = true;
    if (!values.lend || !values.exchange) plan.assumed.corners.add(gameType);
    return session;
  };

  /** Undefined while the row is held back, or when no amounts within the limits give its balance. */
  const settle = (session: Session, line: number, fileYen?: number): Session | undefined => {
    const computedYen = balanceYen(session);
    if (fileYen === undefined || fileYen === computedYen) return session;

    plan.disagreements.push({ line, fileYen, computedYen });
    if (choices.disagreement === 'holdBack') return undefined;
    if (choices.disagreement === 'amounts') return session;

    const moved = withBalance(session, fileYen);

    if (!moved) {
      const value = String(fileYen);

      plan.refused.push({ line, cause: 'tooLarge', role: 'balance', value, limit: LIMITS.yen });
    }
    return moved;
  };

  yield* visitInSteps(rows, (row, index) => {
    const { line } = row;
    const values = readRow(row);
    const cause = shapeFault(row, roles);

    if (!row.hasBadQuotes && (isSummaryRow(row, values) || isUnplayedRow(row, values, roles))) {
      return plan.skippedLines.push(line);
    }
    // A refused row takes its id too, so that its twins keep theirs once it has been mended.
    const id = idOf(values);

    if (cause) return plan.refused.push({ line, cause });
    if (values.fault) return plan.refused.push(values.fault);
    if (context.ledger.sessions.has(id)) return (plan.duplicates += 1);

    // Rising stamps keep the file's order within a day.
    const drafted = sessionOf(values, id, Math.max(0, context.now - rows.length) + index);

    if (judgeExchange(drafted) === 'slip') return plan.refused.push({ line, cause: 'badRate' });
    const session = settle(drafted, line, values.balance);

    if (session) {
      plan.sessions.push(session);
      plan.totalYen += balanceYen(session);
    }
  });

  plan.excess = Math.max(0, context.ledger.sessions.size + plan.sessions.length - LIMITS.sessions);
  return plan;
}
