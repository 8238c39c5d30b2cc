import type { GameType, Rate } from '../../schemas/primitives';
import type { Play } from '../../schemas/session';
import { LIMITS } from '../limits';
import { memoColumnOf, type Column, type ColumnRole, type MemoColumn } from './columns';
import { parseDateCell, parseTimeCell, type DateFault } from './date-cell';
import type { TableRow } from './table';
import { remembering, unescapeFormula } from './text';
import {
  parseAmountCell,
  parseGameTypeCell,
  parseTagsCell,
  textFault,
  type AmountFault,
  type AmountUnit,
} from './value-cells';

export type RowCause =
  | DateFault
  | AmountFault
  | 'noDate'
  | 'notTime'
  | 'notGameType'
  | 'tooLong'
  | 'tooMany'
  | 'badText'
  | 'badRate'
  | 'pastOutUnits'
  | 'badQuotes'
  | 'extraCells'
  | 'missingCells';

export interface RowFault {
  line: number;
  cause: RowCause;
  role?: ColumnRole;
  value?: string;
  limit?: number;
}

export interface PlaceCells {
  id: string;
  name: string;
}

type Unresolved = 'store' | 'machine' | 'gameType' | 'lend' | 'exchange' | 'memo';

/** What a row says, before it is linked to stores and machines and its gaps are filled. */
export interface RowValues {
  /** The row's first fault. Values at fault are then empty. */
  fault?: RowFault;
  play: Omit<Play, Unresolved>;
  id: string;
  store: PlaceCells;
  machine: PlaceCells;
  gameType?: GameType;
  lend?: Rate;
  exchange?: Rate;
  balance?: number;
  memo: (MemoColumn & { value: string })[];
}

const SHOWN_LENGTH = 40;

/** Returns a reader for the rows of one file. */
export const createRowReader = (
  roles: readonly ColumnRole[],
  headers: readonly string[] | undefined
): ((row: TableRow) => RowValues) => {
  const columns: Partial<Record<Column, number>> = Object.fromEntries(roles.map((r, i) => [r, i]));
  const memoColumns = roles.flatMap((role, index) =>
    role === 'memo' ? [{ index, ...memoColumnOf(headers?.[index] ?? '', index) }] : []
  );
  const isOwnExport = roles.includes('machine_id') && roles.includes('lend_units');
  const dateOf = remembering(parseDateCell);
  const timeOf = remembering(parseTimeCell);
  const gameTypeOf = remembering(parseGameTypeCell);
  const tagsOf = remembering((text) => parseTagsCell(text, isOwnExport));

  let row: TableRow;
  let fault: RowFault | undefined;

  const refuse = (cause: RowCause, role: ColumnRole, text: string, limit?: number): undefined => {
    fault ??= { line: row.line, cause, role, value: text.slice(0, SHOWN_LENGTH), limit };
  };

  const cell = (role: Column): string => {
    const index = columns[role];

    return index === undefined ? '' : (row.cells[index]?.trim() ?? '');
  };

  const checked = (text: string, role: ColumnRole, limit: number): string => {
    const cause = text && textFault(text, limit);

    return cause ? (refuse(cause, role, text, limit) ?? '') : text;
  };

  // Spaces after a text are padding in a sheet, but the player's own in our export.
  const freeText = (index: number | undefined): string => {
    const written = index === undefined ? undefined : row.cells[index];

    return written ? unescapeFormula(isOwnExport ? written.trimStart() : written.trim()) : '';
  };

  const text = (role: Column, limit: number): string =>
    checked(freeText(columns[role]), role, limit);

  const signed = (role: Column, unit: AmountUnit, limit: number): number | undefined => {
    const amount = parseAmountCell(cell(role), unit, limit);

    return typeof amount === 'string' ? refuse(amount, role, cell(role), limit) : amount;
  };

  const amount = (
    role: Column,
    unit: AmountUnit,
    limit: number = LIMITS[unit]
  ): number | undefined => {
    const value = signed(role, unit, limit);

    return value !== undefined && value < 0 ? refuse('negative', role, cell(role)) : value;
  };

  const rate = (unitsRole: Column, yenRole: Column): Rate | undefined => {
    const units = amount(unitsRole, 'units', LIMITS.rateSide);
    const yen = amount(yenRole, 'yen', LIMITS.rateSide);

    if (units && yen) return { units, yen };
    if (units === undefined && yen === undefined) return undefined;
    return units
      ? refuse('badRate', yenRole, cell(yenRole))
      : refuse('badRate', unitsRole, cell(unitsRole));
  };

  const time = (role: Column): string | undefined =>
    cell(role) ? (timeOf(cell(role)) ?? refuse('notTime', role, cell(role))) : undefined;

  const gameType = (): GameType | undefined => {
    const written = cell('game_type');
    const type = written ? gameTypeOf(written) : undefined;

    return type === 'notGameType' ? refuse(type, 'game_type', written) : type;
  };

  const tags = (): string[] => {
    const list = tagsOf(freeText(columns.tags));

    if (list.length > LIMITS.tags) refuse('tooMany', 'tags', cell('tags'), LIMITS.tags);
    return list.map((tag) => checked(tag, 'tags', LIMITS.tagLength));
  };

  const memo = (): RowValues['memo'] => {
    const values: RowValues['memo'] = [];

    for (const { index, label, type } of memoColumns) {
      const value = checked(freeText(index), 'memo', LIMITS.noteLength);

      if (value) values.push({ label: checked(label, 'memo', Infinity), type, value });
    }
    if (values.length > LIMITS.keptMemoValues) refuse('tooMany', 'memo', '', LIMITS.keptMemoValues);
    return values;
  };

  const play = (): RowValues['play'] => {
    const written = cell('date');
    const parsed = written ? dateOf(written) : 'noDate';
    const day = typeof parsed === 'string' ? refuse(parsed, 'date', written) : parsed;
    const values: RowValues['play'] = {
      date: day?.date ?? '',
      investYen: amount('invest', 'yen') ?? 0,
      investStored: amount('invest_stored', 'units') ?? 0,
      carriedIn: amount('carried_in', 'units') ?? 0,
      outUnits: amount('out', 'units') ?? 0,
      carriedOut: amount('carried_out', 'units') ?? 0,
      deposit: amount('deposit', 'units') ?? 0,
      tags: tags(),
    };
    // Beside a column of units, an empty return means that the units give the balance.
    const returnYen = amount('return_yen', 'yen') ?? (columns.out === undefined ? 0 : undefined);
    const startTime = time('start_time') ?? day?.time;
    const endTime = time('end_time');
    const games = amount('games', 'games');
    const cabinet = text('cabinet', LIMITS.cabinetLength);
    const note = text('note', LIMITS.noteLength);

    if (returnYen !== undefined) values.returnYen = returnYen;
    if (startTime) values.startTime = startTime;
    if (endTime) values.endTime = endTime;
    if (games !== undefined) values.games = games;
    if (cabinet) values.cabinet = cabinet;
    if (note) values.note = note;
    if (values.deposit + values.carriedOut > values.outUnits) {
      refuse('pastOutUnits', 'out', cell('out'));
    }
    return values;
  };

  return (next) => {
    row = next;
    fault = undefined;
    const values: RowValues = {
      play: play(),
      id: cell('id'),
      store: { id: cell('store_id'), name: text('store', LIMITS.placeNameLength) },
      machine: { id: cell('machine_id'), name: text('machine', LIMITS.placeNameLength) },
      gameType: gameType(),
      lend: rate('lend_units', 'lend_yen'),
      exchange: rate('exchange_units', 'exchange_yen'),
      balance: signed('balance', 'yen', Number.MAX_SAFE_INTEGER),
      memo: memo(),
    };

    values.fault = fault;
    return values;
  };
};
