import { dayFromNumber, dayNumber } from '../rules/calendar';
import { DEFAULT_CORNERS } from '../rules/corner';
import { applyChange, EMPTY_LEDGER } from '../rules/ledger';
import type { Ledger, LedgerChange } from '../schemas/ledger';
import type { Session } from '../schemas/session';

/** The nth of a fixed series of uuids. */
export const sampleId = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

let made = 0;

export const sampleSession = (fields: Partial<Session> = {}): Session => ({
  id: sampleId(900_000_000 + ++made),
  date: '2026-05-01',
  ...DEFAULT_CORNERS.slot,
  investYen: 0,
  investStored: 0,
  carriedIn: 0,
  outUnits: 0,
  carriedOut: 0,
  deposit: 0,
  tags: [],
  memo: [],
  createdAt: made,
  updatedAt: made,
  ...fields,
});

export const ledgerWith = (put: LedgerChange['put']): Ledger => applyChange(EMPTY_LEDGER, { put });

const CORNERS = [
  DEFAULT_CORNERS.slot,
  { gameType: 'slot', lend: { units: 46, yen: 1000 }, exchange: { units: 56, yen: 1000 } },
  { gameType: 'slot', lend: { units: 184, yen: 1000 }, exchange: { units: 224, yen: 1000 } },
  { gameType: 'pachinko', lend: { units: 250, yen: 1000 }, exchange: { units: 280, yen: 1000 } },
] as const;
const STORES = ['駅前ホール', '国道沿いホール', '中央通り会館', '港町パーラー', '北口センター'];
const MACHINES = {
  slot: ['マイジャグラーV', 'スマスロ北斗の拳', '新ハナビ', '沖ドキ!GOLD', 'L 東京喰種'],
  pachinko: ['P大海物語5', 'P FAIRY TAIL2'],
};
const TAGS = ['朝イチ', '仕事帰り', '週末', '新台'];

/** A seeded ledger that ends on `lastDay` and spans up to ten years. */
export const sampleSessions = (count: number, seed = 1, lastDay = '2026-12-31'): Session[] => {
  let state = seed;
  const below = (bound: number) => (state = (state * 48_271) % 2_147_483_647) % bound;
  const span = Math.min(3650, count * 2);

  return Array.from({ length: count }, (_, n) => {
    const corner = CORNERS[below(CORNERS.length)]!;
    const store = below(STORES.length);
    const machine = below(MACHINES[corner.gameType].length);
    const investYen = (1 + below(40)) * 1000;
    const lent = Math.round((investYen * corner.lend.units) / corner.lend.yen);
    const day = dayNumber(lastDay) - Math.floor(((count - 1 - n) * span) / count);

    return sampleSession({
      id: sampleId(seed * 1_000_000 + n),
      date: dayFromNumber(day),
      ...corner,
      store: { id: sampleId(store), name: STORES[store]! },
      machine: {
        id: sampleId((corner.gameType === 'slot' ? 100 : 200) + machine),
        name: MACHINES[corner.gameType][machine]!,
      },
      investYen,
      outUnits: below(5) < 2 ? 0 : below(Math.round(lent * 3.7)),
      startTime: `${10 + below(11)}:${below(6)}0`,
      games: below(8000),
      tags: below(3) === 0 ? [TAGS[below(TAGS.length)]!] : [],
      ...(below(5) === 0 && { note: '夕方から閉店まで。' }),
      createdAt: day * 86_400_000 + n,
      updatedAt: day * 86_400_000 + n,
    });
  });
};
