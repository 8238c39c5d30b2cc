import { isCalendarDay } from '../calendar';

export type DateFault = 'notDate' | 'noYear' | 'ambiguousDate' | 'noSuchDay';

export interface DateCell {
  date: string;
  time?: string;
}

const LONGEST = 60;
const WEEKDAY =
  /\(?(?:[日月火水木金土]曜日?|\b(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?,?)\)?|\([日月火水木金土祝・]+\)|\s[日月火水木金土](?=\s|$)/g;
const TIME =
  /(?:^|[t\s]|(日))(午前|午後)?\s*(\d{1,2})[:時](\d\d)分?(?::\d\d(?:\.\d+)?|\d\d秒)?\s*(am|pm)?\s*(z|utc|jst|[+-]\d\d(?::?\d\d)?)?$/;
const YEAR_FIRST =
  /^(?:(\d{4})|(令和|平成|r|h)(\d\d?|元))\s*[-/.年]\s*(\d\d?)\s*[-/.月]\s*(\d\d?)\s*日?$/;
const COMPACT = /^((?:19|20)\d\d)()()(\d\d)(\d\d)$/;
const YEAR_UNCLEAR = /^\d\d?[-/.年]\d\d?[-/.月](?:\d\d?|\d{4})日?$/;
const YEARLESS = /^\d\d?[-/月]\d\d?日?$/;
const UTC = /^(?:z|utc|[+-]00(?::?00)?)$/;

const YEAR_BEFORE_ERA: Record<string, number> = { 令和: 2018, r: 2018, 平成: 1988, h: 1988 };
// From this hour of a UTC day, Japan is already on the next one.
const UTC_HOUR_OF_MIDNIGHT = 15;

const clockTimeOf = (match: RegExpExecArray): string | undefined => {
  const [, , halfBefore, hourText = '', minute = '', halfAfter] = match;
  const half = halfBefore ?? halfAfter;
  const hour = half ? (+hourText % 12) + (/午後|pm/.test(half) ? 12 : 0) : +hourText;

  // A store that closes after midnight writes 24:30 or 25:00.
  if (+hourText > (half ? 12 : 29) || +minute > 59) return undefined;
  return `${String(hour % 24).padStart(2, '0')}:${minute}`;
};

const simplify = (text: string): string =>
  text.length > LONGEST ? '' : text.normalize('NFKC').toLowerCase().replace(/[−‐–]/g, '-').trim();

/** HH:MM from 9:05, 21時30分 or 9:30:00 PM. */
export const parseTimeCell = (text: string): string | undefined => {
  const match = TIME.exec(simplify(text));

  return match && !match[6] ? clockTimeOf(match) : undefined;
};

/** Reads a day that starts with its year. Any other order is ambiguous, and is never guessed. */
export const parseDateCell = (text: string): DateCell | DateFault => {
  const spelling = simplify(text).replace(WEEKDAY, ' ').trim();
  const clock = TIME.exec(spelling);
  const dayText = clock ? spelling.slice(0, clock.index).trim() + (clock[1] ?? '') : spelling;
  const match = YEAR_FIRST.exec(dayText) ?? COMPACT.exec(dayText);

  if (!match) {
    if (YEAR_UNCLEAR.test(dayText)) return 'ambiguousDate';
    return YEARLESS.test(dayText) ? 'noYear' : 'notDate';
  }
  const [, fullYear, era = '', eraYear, month = '', day = ''] = match;
  const year = fullYear ?? (YEAR_BEFORE_ERA[era] ?? 0) + (eraYear === '元' ? 1 : Number(eraYear));
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

  if (!isCalendarDay(date)) return 'noSuchDay';
  if (!clock) return { date };
  if (UTC.test(clock[6] ?? '')) {
    return Number(clock[3]) < UTC_HOUR_OF_MIDNIGHT ? { date } : 'ambiguousDate';
  }
  const time = clockTimeOf(clock);

  if (!time) return 'notDate';
  // Spreadsheets write midnight where a cell holds no time.
  return time === '00:00' ? { date } : { date, time };
};
