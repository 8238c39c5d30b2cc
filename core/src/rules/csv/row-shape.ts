import type { ColumnRole } from './columns';
import { parseDateCell } from './date-cell';
import { knownHeaderCount } from './layout';
import type { RowCause, RowValues } from './row-reader';
import type { TableRow } from './table';
import { plainForm } from './text';
import { parseAmountCell } from './value-cells';

const TOTAL_LABEL =
  /^[【[(]?(?:.{0,10}(?:合計|小計|総計|累計|月計|年計|平均).{0,4}|計|トータル|(?:grand|sub|monthly)?totals?|sum|average)[】\])]?:?$/;
const RETURN_AND_INVEST: readonly ColumnRole[] = ['invest', 'out', 'return_yen'];

/** A total row or a repeated header. A store named 合計 on a dated row is still a session. */
export const isSummaryRow = ({ cells }: TableRow, { play }: RowValues): boolean => {
  if (play.date) return false;
  const filled = cells.filter((cell) => cell.trim() !== '' && cell.trim() !== play.note);

  if (filled.some((cell) => parseDateCell(cell) !== 'notDate')) return false;
  return filled.some((cell) => TOTAL_LABEL.test(plainForm(cell))) || knownHeaderCount(filled) >= 3;
};

/** A sheet's prepared row: at most a date, and the zeros that its formulas show. */
export const isUnplayedRow = (
  { cells }: TableRow,
  { play, balance, fault }: RowValues,
  roles: readonly ColumnRole[]
): boolean => {
  if (play.investYen || play.outUnits || play.returnYen || balance) return false;
  if (fault && fault.cause !== 'noDate') return false;

  return roles.every((role, index) => {
    const cell = cells[index]?.trim() ?? '';

    if (role === 'date' || role === 'unused' || cell === '') return true;
    return (role === 'balance' || !play.date) && !parseAmountCell(cell, 'yen', Infinity);
  });
};

// 12,000 without quotes becomes two cells and pushes the rest of its row to the right.
const hasSplitNumber = (cells: string[]): boolean =>
  cells.some(
    (cell, index) =>
      /^\s*[¥￥\\]?[1-9]\d{0,2}$/.test(cell) && /^\d{3}円?\s*$/.test(cells[index + 1] ?? '')
  );

/** A fault that puts every cell of the row in doubt. */
export const shapeFault = (
  { cells, hasBadQuotes }: TableRow,
  roles: readonly ColumnRole[]
): RowCause | undefined => {
  if (hasBadQuotes) return 'badQuotes';

  if (cells.length > roles.length) {
    const isShifted =
      cells.slice(roles.length).some((cell) => cell.trim() !== '') || hasSplitNumber(cells);

    return isShifted ? 'extraCells' : undefined;
  }
  if (cells.length === roles.length) return undefined;

  // Some programs leave out empty cells at the end, but a row cut off before its amounts is broken.
  const present = roles.slice(0, cells.length).filter((role) => RETURN_AND_INVEST.includes(role));

  return present.includes('invest') && present.length >= 2 ? undefined : 'missingCells';
};
