import type { GameType } from '@pachinko-ledger/core/schemas/primitives';

import type { Formats } from '@/i18n/formats';

/** Medals or balls of `unitsOf`, else yen. */
export const signedAmount = (formats: Formats, value: number, unitsOf?: GameType): string =>
  unitsOf ? formats.signedUnits(value, unitsOf) : formats.signedYen(value);

/** For a place that names the unit elsewhere. */
export const signedNumber = (formats: Formats, value: number): string =>
  `${value > 0 ? '+' : ''}${formats.number(value)}`;

// Spelled out, since Intl's compact notation differs between Hermes and browsers.
const STEPS: Record<'ja' | 'en', [size: number, suffix: string][]> = {
  ja: [
    [1e8, '億'],
    [1e4, '万'],
  ],
  en: [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ],
};

/** A signed figure in about five characters, for an axis or a calendar cell: +1.25万, -300k. */
export const signedCompact = (value: number, language: string): string => {
  const magnitude = Math.abs(value);
  const steps = STEPS[language === 'ja' ? 'ja' : 'en'];
  const [size, suffix] = steps.find(([step]) => magnitude >= step) ?? [1, ''];
  const scaled = magnitude / size;
  const figure = scaled >= 100 ? Math.round(scaled) : Number(scaled.toPrecision(3));

  return `${value > 0 ? '+' : value < 0 ? '-' : ''}${figure}${suffix}`;
};
