import type { DisplayUnit } from '../schemas/preferences';
import type { Session } from '../schemas/session';
import { keysOn, LIFETIME_KEY, NO_VALUE, type Axis } from './axes';
import { balanceUnits, balanceYen, divideRounded } from './balance';
import { cornerKey, parseCornerKey } from './corner';
import type { Timeline } from './timeline';

export interface AnalysisRow {
  key: string;
  /** In units, an axis has a row for each corner, since corners never add up. */
  corner?: string;
  /** A store's or machine's name in its newest session. */
  name?: string;
  sessions: number;
  wins: number;
  total: number;
}

/** The finished sessions along an axis, in the order of each row's newest session. */
export const analyse = (timeline: Timeline, axis: Axis, unit: DisplayUnit): AnalysisRow[] => {
  const rows: AnalysisRow[] = [];
  const byCorner = new Map<string | undefined, Map<string, AnalysisRow>>();
  const place = axis === 'store' || axis === 'machine' ? axis : undefined;

  const add = (session: Session): void => {
    if (session.isInProgress) return;
    const yen = balanceYen(session);
    const corner = unit === 'yen' ? undefined : cornerKey(session);
    const value = corner ? balanceUnits(session) : yen;
    let byKey = byCorner.get(corner);

    if (!byKey) byCorner.set(corner, (byKey = new Map()));
    for (const key of keysOn(axis, session)) {
      let row = byKey.get(key);

      if (!row) {
        row = { key, corner, name: place && session[place]?.name, sessions: 0, wins: 0, total: 0 };
        byKey.set(key, row);
        rows.push(row);
      }
      row.sessions += 1;
      row.wins += yen > 0 ? 1 : 0;
      row.total += value;
    }
  };

  for (const { days } of timeline.months) {
    for (const { sessions } of days) sessions.forEach(add);
  }
  return rows;
};

/** The lifetime rows that an axis's rows add up to: one in yen, one for each corner in units. */
export const sumRows = (rows: readonly AnalysisRow[]): AnalysisRow[] => {
  const sums = new Map<string | undefined, AnalysisRow>();

  for (const { corner, sessions, wins, total } of rows) {
    const sum = sums.get(corner) ?? { key: LIFETIME_KEY, corner, sessions: 0, wins: 0, total: 0 };

    sum.sessions += sessions;
    sum.wins += wins;
    sum.total += total;
    sums.set(corner, sum);
  }
  return [...sums.values()];
};

export const averageOf = (row: AnalysisRow): number => divideRounded(row.total, row.sessions);

export const winPercent = ({ wins, sessions }: { wins: number; sessions: number }): number =>
  sessions === 0 ? 0 : divideRounded(100 * wins, sessions);

/** Names a row in a link. A corner key holds no bar, though a tag may. */
export const rowId = ({ corner = '', key }: AnalysisRow): string => `${corner}|${key}`;

export const parseRowId = (id: string): Pick<AnalysisRow, 'key' | 'corner'> => {
  const [corner, ...key] = id.split('|');

  return { corner: corner || undefined, key: key.join('|') };
};

export type Column = 'label' | 'sessions' | 'total' | 'average' | 'winRate';

export interface RowOrder {
  column: Column;
  isDescending: boolean;
}

const NEWEST_FIRST: readonly Axis[] = ['year', 'month'];
const IN_SEQUENCE: readonly Axis[] = ['weekday', 'dayOfMonth', 'startHour'];

export const firstOrderOf = (axis: Axis): RowOrder => {
  if (IN_SEQUENCE.includes(axis)) return { column: 'label', isDescending: false };
  return { column: NEWEST_FIRST.includes(axis) ? 'label' : 'sessions', isDescending: true };
};

type Rank = (row: AnalysisRow, axis: Axis) => number | string;

const RANKS: Record<Column, Rank> = {
  label: ({ key, name }, axis) => (axis === 'rateTier' ? parseCornerKey(key).price : (name ?? key)),
  sessions: (row) => row.sessions,
  total: (row) => row.total,
  average: (row) => row.total / row.sessions,
  winRate: (row) => row.wins / row.sessions,
};

/** The row of sessions without a value stays last in either direction. */
export const sortRows = (
  rows: readonly AnalysisRow[],
  axis: Axis,
  { column, isDescending }: RowOrder
): AnalysisRow[] => {
  const direction = isDescending ? -1 : 1;

  return rows
    .map((row) => ({ row, rank: RANKS[column](row, axis), last: Number(row.key === NO_VALUE) }))
    .sort((a, b) => a.last - b.last || direction * (a.rank < b.rank ? -1 : Number(a.rank > b.rank)))
    .map(({ row }) => row);
};
