// Days are YYYY-MM-DD strings in the player's own calendar: they sort as text and have no zone.

const DAY = /^(19[5-9]\d|20\d\d)-(\d\d)-(\d\d)$/;
const DAY_MS = 86_400_000;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Days since 1970-01-01. */
export const dayNumber = (day: string): number =>
  Date.UTC(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8, 10)) / DAY_MS;

export const dayFromNumber = (number: number): string =>
  new Date(number * DAY_MS).toISOString().slice(0, 10);

/** True for a day that exists, from 1950 to 2099. */
export const isCalendarDay = (text: string): boolean =>
  DAY.test(text) && new Date(dayNumber(text) * DAY_MS).getUTCMonth() + 1 === +text.slice(5, 7);

export const localDay = (moment: Date): string =>
  `${moment.getFullYear()}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;

export const localClockTime = (moment: Date): string =>
  `${twoDigits(moment.getHours())}:${twoDigits(moment.getMinutes())}`;

export const monthOf = (day: string): string => day.slice(0, 7);

/** 0 is Sunday. */
export const weekdayOf = (day: string): number => (((dayNumber(day) + 4) % 7) + 7) % 7;

export const shiftMonth = (month: string, by: number): string => {
  const index = +month.slice(0, 4) * 12 + (+month.slice(5, 7) - 1) + by;

  return `${Math.floor(index / 12)}-${twoDigits((index % 12) + 1)}`;
};
