import Papa from 'papaparse';

import type { MemoValue, Session } from '../../schemas/session';
import { balanceYen } from '../balance';
import { writeInSteps, type Task } from '../task';
import { sessionsOf, type Timeline } from '../timeline';
import { COLUMNS, memoHeader, type Column } from './columns';
import { escapeFormula } from './text';

type Cell = string | number | undefined;

const PLAIN_NUMBER = /^-?\d+(\.\d+)?$/;
// Control characters make readers take a file for binary data or for another encoding.
const CONTROL = /[\0-\x08\x0b\x0c\x0e-\x1f]/g;

const textCell = (text: string | undefined): Cell =>
  text && escapeFormula(text.replace(CONTROL, ' '));

const memoCell = ({ type, value }: MemoValue): Cell =>
  type === 'number' && PLAIN_NUMBER.test(value) ? value : textCell(value);

// A list inside one cell is a CSV line of its own, so that a tag may hold a comma.
const tagsCell = (tags: string[]): Cell =>
  tags.length > 0 ? textCell(Papa.unparse([tags])) : undefined;

const cellsOf = (session: Session): Record<Column, Cell> => ({
  date: session.date,
  store: textCell(session.store?.name),
  machine: textCell(session.machine?.name),
  invest: session.investYen,
  out: session.outUnits,
  balance: balanceYen(session),
  game_type: session.gameType,
  invest_stored: session.investStored,
  carried_in: session.carriedIn,
  carried_out: session.carriedOut,
  deposit: session.deposit,
  return_yen: session.returnYen,
  lend_units: session.lend.units,
  lend_yen: session.lend.yen,
  exchange_units: session.exchange.units,
  exchange_yen: session.exchange.yen,
  start_time: session.startTime,
  end_time: session.endTime,
  games: session.games,
  cabinet: textCell(session.cabinet),
  tags: tagsCell(session.tags),
  note: textCell(session.note),
  id: session.id,
  store_id: textCell(session.store?.id),
  machine_id: textCell(session.machine?.id),
});

/** One column per memo label and type, and another where a session uses the same label twice. */
const placeMemos = (headers: string[], memo: readonly MemoValue[], row: Cell[]): void => {
  for (const value of memo) {
    const header = memoHeader(value).replace(CONTROL, ' ');
    let column = headers.indexOf(header);

    while (column >= 0 && row[column] !== undefined) column = headers.indexOf(header, column + 1);
    row[column >= 0 ? column : headers.push(header) - 1] = memoCell(value);
  }
};

const linesOf = (rows: Cell[][]): string => `${Papa.unparse(rows, { newline: '\r\n' })}\r\n`;

/** The finished sessions, oldest first, as pieces of one CSV file. */
export function* writeCsv(timeline: Timeline): Task<string[]> {
  const sessions = [...sessionsOf(timeline)].filter((session) => !session.isInProgress).reverse();
  const headers: string[] = [...COLUMNS];

  for (const { memo } of sessions) placeMemos(headers, memo, []);

  const rowOf = (session: Session): Cell[] => {
    const cells = cellsOf(session);
    const row = COLUMNS.map((column) => cells[column]);

    row.length = headers.length;
    placeMemos(headers, session.memo, row);
    return row;
  };
  const pieces = yield* writeInSteps(sessions, (run) => linesOf(run.map(rowOf)));

  return [`\uFEFF${linesOf([headers])}`, ...pieces];
}
