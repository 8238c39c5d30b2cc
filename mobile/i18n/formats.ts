import { weekdayOf } from '@pachinko-ledger/core/rules/calendar';
import { parseCornerKey } from '@pachinko-ledger/core/rules/corner';
import type { GameType } from '@pachinko-ledger/core/schemas/primitives';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

export interface Formats {
  number: (value: number) => string;
  yen: (value: number) => string;
  signedYen: (value: number) => string;
  units: (value: number, gameType: GameType) => string;
  signedUnits: (value: number, gameType: GameType) => string;
  /** 20スロ, from a corner key. */
  corner: (key: string) => string;
  /** 2026年5月1日(金) */
  date: (day: string) => string;
  /** 5月1日(金) */
  shortDate: (day: string) => string;
  month: (month: string) => string;
  /** 0 is Sunday. */
  weekday: (weekday: number) => string;
}

// Both languages group digits alike.
const digits = new Intl.NumberFormat('ja');

const signOf = (value: number): string => (value > 0 ? '+' : value < 0 ? '-' : '');

const formatsFor = (t: TFunction): Formats => {
  const weekdays = t('common.weekdays', { returnObjects: true });
  const months = t('common.months', { returnObjects: true });

  const number = (value: number): string => digits.format(value);
  const signedYen = (value: number): string => `${signOf(value)}¥${number(Math.abs(value))}`;
  const units = (value: number, gameType: GameType): string =>
    t(`common.unitCount.${gameType}`, { count: Math.abs(value), amount: number(value) });
  const partsOf = (day: string): Record<string, unknown> => ({
    year: day.slice(0, 4),
    month: months[Number(day.slice(5, 7)) - 1],
    day: Number(day.slice(8)),
    weekday: weekdays[weekdayOf(day)],
  });

  return {
    number,
    signedYen,
    units,
    yen: (value) => signedYen(value).replace('+', ''),
    signedUnits: (value, gameType) => signOf(value) + units(Math.abs(value), gameType),
    corner: (key) => {
      const { gameType, price } = parseCornerKey(key);

      return t(`common.corner.${gameType}`, { price });
    },
    date: (day) => t('common.dateFormat.full', { replace: partsOf(day) }),
    shortDate: (day) => t('common.dateFormat.short', { replace: partsOf(day) }),
    month: (month) => t('common.dateFormat.month', { replace: partsOf(`${month}-01`) }),
    weekday: (weekday) => weekdays[weekday] ?? '',
  };
};

const byLanguage = new Map<string, Formats>();

/** The same object for as long as the language stays. */
export const useFormats = (): Formats => {
  const { i18n } = useTranslation();
  const formats = byLanguage.get(i18n.language) ?? formatsFor(i18n.getFixedT(i18n.language));

  byLanguage.set(i18n.language, formats);
  return formats;
};
