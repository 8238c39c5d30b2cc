import fc from 'fast-check';

import { dayFromNumber } from '../rules/calendar';
import { judgeExchange } from '../rules/corner';
import { LIMITS } from '../rules/limits';
import { sampleId, sampleSession } from './samples';

const AWKWARD = [...`=+-@'",;|\t\n 　＝、\\髙①あa0😀`, '合計', '日付', '2025/1/1'];

const text = (maxLength: number) =>
  fc
    .array(fc.constantFrom(...AWKWARD), { minLength: 1, maxLength: 8 })
    .map((parts) => [...parts.join('')].slice(0, maxLength).join(''));
const maybe = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined });
const units = fc.nat(LIMITS.units / 4);
const side = fc.integer({ min: 1, max: LIMITS.rateSide });
const rate = fc.record({ units: side, yen: side });
const place = fc.record({ id: fc.nat(5).map(sampleId), name: text(LIMITS.placeNameLength) });
const time = fc.constantFrom('00:00', '09:05', '23:59');

const arbitrarySession = fc
  .record({
    date: fc.integer({ min: -7000, max: 47_000 }).map(dayFromNumber),
    store: maybe(place),
    machine: maybe(place),
    gameType: fc.constantFrom('slot' as const, 'pachinko' as const),
    lend: rate,
    exchange: rate,
    investYen: fc.nat(LIMITS.yen),
    investStored: units,
    carriedIn: units,
    outUnits: units,
    carriedOut: units,
    deposit: units,
    returnYen: maybe(fc.nat(LIMITS.yen)),
    startTime: maybe(time),
    endTime: maybe(time),
    games: maybe(fc.nat(LIMITS.games)),
    cabinet: maybe(text(LIMITS.cabinetLength)),
    tags: fc.uniqueArray(text(LIMITS.tagLength), { maxLength: 3 }),
    note: maybe(text(LIMITS.noteLength)),
    memo: fc.array(
      fc.record({
        key: fc.nat(99).map(sampleId),
        label: fc.oneof(fc.constant('差枚'), text(LIMITS.setupNameLength)),
        type: fc.constantFrom('number' as const, 'text' as const),
        value: fc.oneof(fc.integer().map(String), text(LIMITS.noteLength)),
      }),
      { maxLength: 3 }
    ),
  })
  .filter((play) => judgeExchange(play) !== 'slip')
  .map((play) => ({ ...play, outUnits: play.outUnits + play.deposit + play.carriedOut }))
  .map((play) => sampleSession(JSON.parse(JSON.stringify(play))));

/** Valid sessions whose text is full of what CSV files and spreadsheets trip over. */
export const arbitrarySessions = fc.array(arbitrarySession, { maxLength: 6 });
