import { isPar } from '@pachinko-ledger/core/rules/balance';
import { yenPerUnit } from '@pachinko-ledger/core/rules/corner';
import { entryOfRate, type RateStyle } from '@pachinko-ledger/core/rules/rate-entry';
import type { GameType, Rate } from '@pachinko-ledger/core/schemas/primitives';
import type { Corner } from '@pachinko-ledger/core/schemas/store';
import type { TFunction } from 'i18next';

export type RateSide = 'lend' | 'exchange';

/** Players say 46枚貸し per ¥1,000 but 5.6枚交換 per ¥100. In English both are per ¥1,000. */
export const usualStyle = (side: RateSide, language: string): RateStyle =>
  side === 'exchange' && language === 'ja' ? 'per100' : 'per1000';

export const describeRate = (
  t: TFunction,
  rate: Rate,
  gameType: GameType,
  style: RateStyle
): string => {
  const entry = entryOfRate(rate, style);

  return t(`store.said.${entry.style}`, {
    replace: { ...entry, unit: t(`common.unit.${gameType}`) },
  });
};

/** 46枚貸し・5.6枚交換 */
export const describeRates = (t: TFunction, corner: Corner, language: string): string => {
  const say = (side: RateSide): string =>
    t(`store.${side}As`, {
      rate: describeRate(t, corner[side], corner.gameType, usualStyle(side, language)),
    });

  return `${say('lend')} · ${isPar(corner) ? t('store.par') : say('exchange')}`;
};

/** Yen per unit to two places, for display only. */
export const shownPrice = (rate: Rate): string => String(Number(yenPerUnit(rate).toFixed(2)));
