import { applyChange, EMPTY_LEDGER } from '@pachinko-ledger/core/rules/ledger';
import type { Ledger, LedgerChange } from '@pachinko-ledger/core/schemas/ledger';
import { sampleSession, sampleSessions } from '@pachinko-ledger/core/testing/samples';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { commitLedger, launchLedger, openLedger, useLedgerState } from '@/state/ledger-state';

import { disk } from '@/storage/disk';
import { readCover, writeCover } from '@/storage/ledger-cover';
import { POINTER_KEY } from '@/storage/ledger-format';
import { loadLedger } from '@/storage/ledger-load';

// Like iOS, this disk writes a batch one value at a time and has no rollback.
jest.mock('@react-native-async-storage/async-storage', () => {
  const values = new Map<string, string>();
  const fault = { writesLeft: Infinity, landsAnyway: false, isDead: false };
  const write = (apply: () => void) => {
    if (fault.writesLeft-- > 0) return apply();
    if (fault.landsAnyway && fault.writesLeft === -1) apply();
    if (!fault.isDead) fault.writesLeft = Infinity;
    throw new Error('disk full');
  };

  return {
    values,
    fault,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => write(() => values.set(key, value)),
    multiSet: async (pairs: string[][]) =>
      pairs.forEach(([key, value]) => write(() => values.set(key!, value!))),
    multiRemove: async (keys: string[]) => keys.forEach((key) => write(() => values.delete(key))),
  };
});

const { values, fault } = AsyncStorage as unknown as {
  values: Map<string, string>;
  fault: { writesLeft: number; landsAnyway: boolean; isDead: boolean };
};
const sessionKeys = () => [...values.keys()].filter((key) => key.startsWith('ledger/sessions/'));
const shown = () => useLedgerState.getState();
const contents = (ledger: Ledger) =>
  JSON.stringify([...ledger.sessions.values()].sort((a, b) => (a.id < b.id ? -1 : 1)));
const onDisk = async () => contents((await loadLedger(disk)).ledger);

const startWith = async (sessions: ReturnType<typeof sampleSessions>) => {
  values.clear();
  fault.writesLeft = Infinity;
  await openLedger();
  await commitLedger(() => ({ put: { sessions } }));
};

test('a write that fails at any point leaves the old ledger or the new one', async () => {
  const pool = sampleSessions(420);
  const step = fc.record({
    puts: fc.uniqueArray(fc.nat(419), { minLength: 1, maxLength: 6 }),
    removes: fc.uniqueArray(fc.nat(419), { maxLength: 3 }),
    investYen: fc.nat(99),
    writesLeft: fc.nat(9),
    landsAnyway: fc.boolean(),
    isDead: fc.boolean(),
  });
  const outcomes = { saved: 0, failed: 0 };

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 8 }), async (steps) => {
      await startWith(pool.slice(0, 295));
      // A write reported as failed may have landed, until a later one succeeds.
      let possible = [contents(shown().ledger)];

      for (const { puts, removes, investYen, ...failure } of steps) {
        const change: LedgerChange = {
          put: { sessions: puts.map((n) => ({ ...pool[n]!, investYen })) },
          remove: { sessions: removes.map((n) => pool[n]!.id) },
        };
        const before = contents(shown().ledger);
        const after = contents(applyChange(shown().ledger, change));

        Object.assign(fault, failure);
        const isSaved = await commitLedger(() => change).then(
          () => true,
          () => false
        );

        fault.writesLeft = Infinity;
        outcomes[isSaved ? 'saved' : 'failed'] += 1;
        expect(contents(shown().ledger) === (isSaved ? after : before)).toBe(true);
        possible = isSaved ? [after] : [...possible, after];
        // A kill ends the app; after a mere error it carries on with what it has in memory.
        if (failure.isDead) {
          await openLedger();
          expect(possible.includes(contents(shown().ledger))).toBe(true);
          expect(shown().isDamaged).toBe(false);
        }
      }
      await commitLedger(() => ({ put: { sessions: [pool[0]!] } }));
      expect((await onDisk()) === contents(shown().ledger)).toBe(true);
      expect(sessionKeys()).toEqual(
        expect.arrayContaining(JSON.parse(values.get(POINTER_KEY)!).chunks)
      );
    }),
    { seed: 15, numRuns: 40 }
  );
  expect(Math.min(outcomes.saved, outcomes.failed)).toBeGreaterThan(30);
});

test('a save rewrites one chunk, and every value stays between the limits of iOS and Android', async () => {
  const long = sampleSessions(400, 2).map((session) => ({
    ...session,
    note: '長'.repeat(2000),
    tags: ['札'.repeat(9000)],
  }));

  await startWith([...sampleSessions(1000), ...long]);
  const before = sessionKeys();

  await commitLedger(() => ({ put: { sessions: [sampleSession()] } }));
  expect(sessionKeys().filter((key) => !before.includes(key))).toHaveLength(1);
  for (const value of values.values()) {
    expect(value.length).toBeGreaterThan(1024);
    expect(Buffer.byteLength(value)).toBeLessThan(2_000_000);
  }
});

test('a damaged chunk loses only its damaged lines, is reported, and is never overwritten', async () => {
  await startWith(sampleSessions(250));
  const key = sessionKeys()[1]!;
  const damaged = values.get(key)!.replace('"investYen":', '"inv\0').slice(0, -50);

  values.set(key, damaged);
  await openLedger();
  expect([shown().isDamaged, shown().ledger.sessions.size]).toEqual([true, 248]);

  await commitLedger(() => ({ put: { sessions: [sampleSession()] } }));
  await openLedger();
  expect([shown().isDamaged, shown().ledger.sessions.size]).toEqual([false, 249]);
  expect(values.get(key)).toBe(damaged);
});

test('a chunk from a newer version is left where it is', async () => {
  await startWith(sampleSessions(150));
  const key = sessionKeys()[1]!;
  const original = values.get(key)!;

  values.set(key, original.replace('"version":1', '"version":2'));
  await openLedger();
  expect([shown().isDamaged, shown().ledger.sessions.size]).toEqual([true, 100]);
  await commitLedger(() => ({ put: { sessions: [sampleSession()] } }));

  values.set(key, original);
  await openLedger();
  expect([shown().isDamaged, shown().ledger.sessions.size]).toEqual([false, 151]);
});

test('a damaged pointer is rebuilt from the chunks and kept aside', async () => {
  await startWith(sampleSessions(250));
  const before = contents(shown().ledger);

  values.set(POINTER_KEY, '{"version":1,"rev');
  await openLedger();
  expect([shown().isDamaged, contents(shown().ledger)]).toEqual([true, before]);

  await commitLedger(() => ({ put: { sessions: [sampleSession()] } }));
  expect([...values.values()].map((value) => value.trim())).toContain('{"version":1,"rev');
  expect(await onDisk()).toBe(contents(shown().ledger));
});

test('a ledger from a newer version is refused and nothing is written', async () => {
  await startWith(sampleSessions(5));
  values.set(POINTER_KEY, '{"version":2}');
  const before = new Map(values);

  await openLedger();
  expect(shown().status).toBe('newer');
  await expect(commitLedger(() => ({ put: { sessions: [sampleSession()] } }))).rejects.toThrow();
  expect(values).toEqual(before);
});

test('saves made at the same moment are all kept', async () => {
  const sessions = sampleSessions(30);

  await startWith([]);
  await Promise.all(
    sessions.map((session) => commitLedger(() => ({ put: { sessions: [session] } })))
  );
  expect(await onDisk()).toBe(contents(applyChange(EMPTY_LEDGER, { put: { sessions } })));
});

test('a launch shows the cover’s totals first, and never those of an outdated cover', async () => {
  await startWith(sampleSessions(500));
  await writeCover(disk, await disk.read(POINTER_KEY), shown());
  const { totals } = shown().timeline;
  const steps: unknown[] = [];
  const unsubscribe = useLedgerState.subscribe(({ status, timeline, ledger }) =>
    steps.push([status, timeline.totals, ledger.sessions.size])
  );

  await launchLedger();
  unsubscribe();
  expect(steps).toEqual([
    ['cover', totals, 0],
    ['ready', totals, 500],
  ]);

  await commitLedger(() => ({ put: { sessions: [sampleSession({ investYen: 1000 })] } }));
  expect(await readCover(disk)).toBeUndefined();
});
