import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import vectors from '../testing/fixtures/tap-vectors.json';
import { decodeRecords, encodeRecords, type TapRecord } from './tap-record';
import {
  applyRecords,
  EMPTY_REPLAY,
  replayLog,
  seedRecords,
  UNDO_DEPTH,
  undoRecord,
} from './tap-replay';

const RUNS = { seed: 18, numRuns: 300 };
const cells = fc.constantFrom('s/a', 's/b', 't/a', 's/games');
const steps = fc.record({
  action: fc.constantFrom('add' as const, 'add' as const, 'set' as const),
  cell: cells,
  amount: fc.integer({ min: -3, max: 12 }),
});
const logs = fc.array(steps, { minLength: 1, maxLength: 40 });
const valuesOf = (records: TapRecord[]) => applyRecords(EMPTY_REPLAY, records).values;

for (const { name, log, values } of vectors.replays) {
  test(`vector: ${name}`, () => {
    assert.deepEqual(Object.fromEntries(replayLog(log).values), values);
  });
}

test('writes the same bytes as the vectors', () => {
  for (const { line, ...record } of vectors.encoding) {
    assert.equal(encodeRecords([record as TapRecord]), line);
    assert.deepEqual(decodeRecords(line), [record]);
  }
});

test('applying taps one by one equals replaying the whole log', () => {
  fc.assert(
    fc.property(logs, (records) => {
      const live = records.reduce((replay, record) => applyRecords(replay, [record]), EMPTY_REPLAY);

      assert.deepEqual(live, replayLog(encodeRecords(records)));
    }),
    RUNS
  );
});

test('a log cut at any byte keeps every whole record, and takes more', () => {
  const tap: TapRecord = { action: 'add', cell: 's/a', amount: 1 };
  const line = encodeRecords([tap]);

  for (let cut = 0; cut <= line.length * 4; cut++) {
    const torn = line.repeat(4).slice(0, cut);
    const closed = Math.floor((cut + 1) / line.length);

    assert.equal(replayLog(torn).values.get('s/a') ?? 0, Math.floor(cut / line.length));
    assert.equal(replayLog(torn + line).values.get('s/a'), closed + 1);
  }
});

test('a damaged line changes no other cell, and invents no record', () => {
  fc.assert(
    fc.property(logs, fc.nat(), fc.nat(), fc.string({ unit: 'binary' }), (records, n, at, junk) => {
      const lines = records.map((record) => encodeRecords([record]));
      const hit = n % lines.length;
      const line = lines[hit]!;
      const offset = 1 + (at % (line.length - 2));

      lines[hit] = `${line.slice(0, offset)}?${junk}${line.slice(offset + 1)}`;
      assert.deepEqual(
        replayLog(lines.join('')).values,
        valuesOf(records.filter((_, index) => index !== hit))
      );
    }),
    RUNS
  );
});

test('undoing every step returns to the seeded values', () => {
  const saved = new Map([['s/a', 5]]);

  fc.assert(
    fc.property(logs, (records) => {
      let replay = applyRecords(EMPTY_REPLAY, [...seedRecords(saved, EMPTY_REPLAY), ...records]);

      for (const step of [...replay.steps].reverse()) {
        replay = applyRecords(replay, [undoRecord(step)]);
      }
      assert.deepEqual(replay.steps, []);
      assert.deepEqual(new Map([...replay.values].filter(([, value]) => value > 0)), saved);
    }),
    RUNS
  );
});

test('keeps a bounded history, without start readings or presses at zero', () => {
  const taps = Array<TapRecord>(UNDO_DEPTH + 50).fill({ action: 'add', cell: 's/a', amount: 1 });
  const { steps: kept } = applyRecords(EMPTY_REPLAY, [
    ...taps,
    { action: 'set', cell: 's/start', amount: 1200 },
    { action: 'add', cell: 's/b', amount: -1 },
  ]);

  assert.equal(kept.length, UNDO_DEPTH);
  assert.equal(kept.at(-1)?.cell, 's/a');
});

test('seeds only what the log does not know', () => {
  const saved = new Map(Object.entries({ 's/a': 5, 's/b': 7, 't/a': 0 }));
  const replay = replayLog(encodeRecords([{ action: 'set', cell: 's/a', amount: 0 }]));

  assert.deepEqual(Object.fromEntries(applyRecords(replay, seedRecords(saved, replay)).values), {
    's/a': 0,
    's/b': 7,
  });
});
