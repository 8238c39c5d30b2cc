import type { GameType, Rate } from '../schemas/primitives';
import type { Corner } from '../schemas/store';
import { compareRates } from './balance';

/** The prices by which players name corners, in yen per unit. */
export const NOMINAL_PRICES: Record<GameType, readonly number[]> = {
  slot: [20, 10, 5, 2],
  pachinko: [4, 2, 1, 0.5],
};

// Stores add consumption tax by lending fewer units: 46 medals for ¥1,000, or 89 balls for ¥100.
const TAX_ALLOWANCE = 1.125;

export const parCorner = (gameType: GameType, nominalPrice: number): Corner => {
  const rate = { units: 1000 / nominalPrice, yen: 1000 };

  return { gameType, lend: rate, exchange: rate };
};

export const DEFAULT_CORNERS: Record<GameType, Corner> = {
  slot: parCorner('slot', 20),
  pachinko: parCorner('pachinko', 4),
};

/** For display only: sums always use the exact pair. */
export const yenPerUnit = (rate: Rate): number => rate.yen / rate.units;

type Tier = Pick<Corner, 'gameType' | 'lend'>;

/** The price that names a corner: 20 for both 46 and 50 medals per ¥1,000. */
export const cornerPrice = ({ gameType, lend }: Tier): number => {
  const price = yenPerUnit(lend);

  for (const nominal of NOMINAL_PRICES[gameType]) {
    if (price >= nominal && price <= nominal * TAX_ALLOWANCE) return nominal;
  }
  return Math.round(price * 100) / 100;
};

/** Such as `slot:20`. Units are only ever added together under one key. */
export const cornerKey = (tier: Tier): string => `${tier.gameType}:${cornerPrice(tier)}`;

export const parseCornerKey = (key: string): { gameType: GameType; price: number } => {
  const [gameType, price] = key.split(':');

  return { gameType: gameType as GameType, price: Number(price) };
};

export const cornerOf = ({ gameType, lend, exchange }: Corner): Corner => ({
  gameType,
  lend,
  exchange,
});

export const haveSameRates = (a: Corner, b: Corner): boolean =>
  a.gameType === b.gameType &&
  compareRates(a.lend, b.lend) === 0 &&
  compareRates(a.exchange, b.exchange) === 0;

/**
 * An exchange value above the lend price is unusual; above twice it, a typing slip. One under a
 * third of it is most likely 56 typed for 5.6.
 */
export const judgeExchange = ({
  lend,
  exchange,
}: Pick<Corner, 'lend' | 'exchange'>): 'usual' | 'aboveLend' | 'farBelowLend' | 'slip' => {
  if (compareRates(exchange, { units: lend.units, yen: 2 * lend.yen }) > 0) return 'slip';
  if (compareRates(exchange, { units: 3 * lend.units, yen: lend.yen }) < 0) return 'farBelowLend';
  return compareRates(exchange, lend) > 0 ? 'aboveLend' : 'usual';
};
