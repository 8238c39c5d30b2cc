import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

// Days are YYYY-MM-DD strings in the player's own calendar: they sort as text and have no zone.

const DAY = /^(19[5-9]\d|20\d\d)-(\d\d)-(\d\d)$/;
const DAY_MS = 86_400_000;

/** Days since 1970-01-01. */
export const dayNumber = (day: string): number =>
  Date.UTC(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8, 10)) / DAY_MS;

export const dayFromNumber = (number: number): string =>
  new Date(number * DAY_MS).toISOString().slice(0, 10);

/** True for a day that exists, from 1950 to 2099. */
export const isCalendarDay = (text: string): boolean =>
  DAY.test(text) && isExists(+text.slice(0, 4), +text.slice(5, 7) - 1, +text.slice(8));

export const localDay = (moment: Date): string => lightFormat(moment, 'yyyy-MM-dd');

export const localClockTime = (moment: Date): string => lightFormat(moment, 'HH:mm');

export const monthOf = (day: string): string => day.slice(0, 7);

/** 0 is Sunday. */
export const weekdayOf = (day: string): number => (((dayNumber(day) + 4) % 7) + 7) % 7;

export const shiftMonth = (month: string, by: number): string =>
  lightFormat(addMonths(new Date(+month.slice(0, 4), +month.slice(5, 7) - 1), by), 'yyyy-MM');
