import type { GameType, Rate } from '../schemas/primitives';
import { DEFAULT_CORNERS, NOMINAL_PRICES, yenPerUnit } from './corner';

// Units per ¥1,000 that stores commonly post at the 20-yen and 4-yen corners.
const COMMON: Record<GameType, Record<'lend' | 'exchange', number[]>> = {
  slot: { lend: [50, 47, 46], exchange: [50, 52, 56, 60] },
  pachinko: { lend: [250, 240, 232], exchange: [275, 280, 300, 330] },
};

/** The common rates, scaled to a corner's price. None for a price that has no usual name. */
export const ratePresets = (
  gameType: GameType,
  price: number,
  side: 'lend' | 'exchange'
): Rate[] => {
  const scale = yenPerUnit(DEFAULT_CORNERS[gameType].lend) / price;

  return NOMINAL_PRICES[gameType].includes(price)
    ? COMMON[gameType][side].map((units) => ({ units: units * scale, yen: 1000 }))
    : [];
};
