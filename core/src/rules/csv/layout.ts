import { roleOfHeader, type ColumnRole } from './columns';
import { parseDateCell } from './date-cell';
import { parseAmountCell } from './value-cells';

/** Where a file's sessions start, and what its columns seem to hold. */
export interface Layout {
  /** Absent when the file has no header. */
  headers?: string[];
  firstRow: number;
  roles: ColumnRole[];
}

/** A header is looked for this far down, below any title or summary. */
export const HEAD_ROWS = 50;

const HEADERLESS_ROLES: readonly ColumnRole[] = ['date', 'invest', 'return_yen', 'note'];
const NEVER_GUESSED: readonly ColumnRole[] = ['invest', 'out', 'return_yen'];

const isFilled = (cell: string): boolean => cell.trim() !== '';
const isDateLike = (cell: string): boolean => parseDateCell(cell) !== 'notDate';
const isAmount = (cell: string): boolean =>
  typeof parseAmountCell(cell.trim(), 'yen', Infinity) === 'number';
const isRecordLike = (cells: string[]): boolean =>
  cells.some((cell) => isAmount(cell) && !isDateLike(cell)) &&
  (cells.some(isDateLike) || cells.filter(isAmount).length >= 2);

export const knownHeaderCount = (cells: string[]): number =>
  cells.some(isDateLike) ? 0 : cells.filter((cell) => roleOfHeader(cell) !== 'unused').length;

/** Of two columns with one meaning the first is read; between two amounts the player chooses. */
const rolesOfHeaders = (headers: string[]): ColumnRole[] =>
  headers.map(roleOfHeader).map((role, index, roles) => {
    const isRepeat = role !== 'memo' && roles.indexOf(role) < index;
    const isDisputed = NEVER_GUESSED.includes(role) && roles.lastIndexOf(role) > index;

    return isRepeat || isDisputed ? 'unused' : role;
  });

const rolesWithoutHeaders = (records: string[][]): ColumnRole[] => {
  const width = Math.max(...records.map((cells) => cells.length));
  const isPlainList = records.every((cells) => !cells.slice(4).some(isFilled));
  const holdsAmounts = (column: number): boolean => {
    const filled = records.map((cells) => cells[column] ?? '').filter(isFilled);

    return filled.filter(isAmount).length * 2 >= filled.length;
  };
  // A fourth column of numbers means that the amounts could be any two of the three.
  const hasNotes = !holdsAmounts(3) || records.every((cells) => !isFilled(cells[3] ?? ''));
  const isKnown = width >= 3 && isPlainList && holdsAmounts(1) && holdsAmounts(2) && hasNotes;

  return Array.from({ length: width }, (_, i) => (isKnown && HEADERLESS_ROLES[i]) || 'unused');
};

const withDateRole = (roles: ColumnRole[], records: string[][]): ColumnRole[] => {
  const column = records.map((cells) => cells.findIndex(isDateLike)).find((index) => index >= 0);

  if (roles.includes('date')) return roles;
  return roles.map((role, index) => (index === column && role === 'unused' ? 'date' : role));
};

/** Undefined when the first rows hold neither a known header nor a date with an amount. */
export const findLayout = (head: string[][]): Layout | undefined => {
  const counts = head.map(knownHeaderCount);
  const most = Math.max(0, ...counts);
  const firstRecord = head.findIndex(isRecordLike);
  const hasRecords = head.some((cells) => isRecordLike(cells) && cells.some(isDateLike));

  if (most < 3 && !hasRecords) return undefined;

  const headerRow = most >= 2 ? counts.indexOf(most) : firstRecord - 1;
  const headers = head[headerRow] ?? [];
  const records = head.slice(headerRow + 1);

  if (headers.filter(isFilled).length >= 2 && !headers.some(isDateLike)) {
    const roles = withDateRole(rolesOfHeaders(headers), records);

    return { headers, firstRow: headerRow + 1, roles };
  }
  // A first session with empty amounts is no title.
  const firstDated = head.findIndex((cells) => isDateLike(cells[0] ?? ''));
  const firstRow = firstDated >= 0 ? Math.min(firstDated, firstRecord) : firstRecord;
  const listed = head.slice(firstRow);

  return { firstRow, roles: withDateRole(rolesWithoutHeaders(listed), listed) };
};
