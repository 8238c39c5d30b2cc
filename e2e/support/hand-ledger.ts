// A player's own arithmetic, in BigInt, sharing nothing with the rules that it checks.

export interface Rates {
  corner: string;
  /** Both in units per ¥1,000. */
  lend: number;
  exchange: number;
}

export interface Entry extends Rates {
  date: string;
  cash?: number;
  replay?: number;
  carriedIn?: number;
  out?: number;
  carriedOut?: number;
  deposit?: number;
  received?: number;
}

const big = (amount = 0) => BigInt(amount);

export const rounded = (top: bigint, bottom: bigint) =>
  top < 0n ? -((-2n * top + bottom) / (2n * bottom)) : (2n * top + bottom) / (2n * bottom);

const yenTimesExchange = (entry: Entry) => {
  const kept =
    entry.received === undefined ? big(entry.out) : big(entry.deposit) + big(entry.carriedOut);

  return (
    (kept - big(entry.replay) - big(entry.carriedIn)) * 1000n +
    (big(entry.received) - big(entry.cash)) * big(entry.exchange)
  );
};

const sum = (entries: Entry[], of: (entry: Entry) => bigint) =>
  entries.reduce((total, entry) => total + of(entry), 0n);

export const yenOf = (...entries: Entry[]) =>
  sum(entries, (entry) => rounded(yenTimesExchange(entry), big(entry.exchange)));

export const unitsOf = (...entries: Entry[]) =>
  sum(entries, (entry) =>
    rounded(yenTimesExchange(entry) * big(entry.lend), big(entry.exchange) * 1000n)
  );

export const storedBy = (...entries: Entry[]) =>
  sum(entries, (entry) => big(entry.deposit) - big(entry.replay));

export const signed = (amount: bigint, mark = '¥') =>
  `${amount > 0n ? '+' : amount < 0n ? '-' : ''}${mark}${(amount < 0n ? -amount : amount).toLocaleString('ja')}`;

export const entriesBy = (entries: Entry[], keyOf: (entry: Entry) => string) =>
  [...new Set(entries.map(keyOf))].map(
    (key) => [key, entries.filter((entry) => keyOf(entry) === key)] as const
  );
