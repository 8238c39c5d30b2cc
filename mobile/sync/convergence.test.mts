import { nextStamp } from '@pachinko-ledger/core/rules/ledger';
import { deleteSession } from '@pachinko-ledger/core/rules/session-save';
import { playOf, shareQueue } from '@pachinko-ledger/core/rules/share-queue';
import { isUnsent } from '@pachinko-ledger/core/rules/share-status';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { createGroup, pullAll } from '../../server/test/support/scenes';
import { DAY_MS } from '../../server/test/support/test-server';
import { recordsIn, serveScenes } from './testing/scene.mts';
import { ApiFailure, type TestPhone } from './testing/test-phone.mts';

const SEEDS = process.env.SYNC_SEEDS?.split(',').map(Number) ?? [1, 2, 3];
const STEPS = 250;

const { server, phoneOf } = serveScenes();

/** What the runs met, over all seeds. */
const counts = { stale: 0, deleted: 0, unshared: 0, lostReplies: 0, friendEdits: 0, restarts: 0 };

const createRandom = (seed: number) => {
  let state = seed * 7919 + 1;
  const below = (bound: number) => (state = (state * 48_271) % 2_147_483_647) % bound;

  return { below, oneOf: <T,>(items: readonly T[]) => items[below(items.length)] };
};

const asJson = (value: unknown) => JSON.parse(JSON.stringify(value));

/** Every write carries a note of its own, so the witness can tell what became of each. */
const createWitness = () => {
  const answered = new Set<string>();
  const accepted = new Map<string, { stamp: number; note?: string }[]>();
  const deleted = new Set<string>();
  /** Ticked again by a phone that knew of the deletion. Their stamps start afresh. */
  const sharedAgain = new Set<string>();
  const faults: string[] = [];
  let isStormy = true;

  const accept = (id: string, stamp: number, note?: string) =>
    accepted.set(id, [...(accepted.get(id) ?? []), { stamp, note }]);

  const watch = (phone: TestPhone, { below }: ReturnType<typeof createRandom>) => {
    const sendAndRecord: TestPhone['relay'] = async (send, { url, data }) => {
      const id = /^\/sessions\/(.+)\/share$/.exec(url!)?.[1];
      if (!id) return send();
      if (data.afterDeletion) sharedAgain.add(id);

      try {
        const reply = await send();

        answered.add(`${id}@${data.updatedAt}`);
        accept(id, reply.copy.updatedAt, data.play?.note);
        counts.unshared += Number(reply.copy.state === 'unshared');
        return reply;
      } catch (error) {
        if (error.code === 'stale_write') {
          answered.add(`${id}@${data.updatedAt}`);
          counts.stale++;
        }
        throw error;
      }
    };

    phone.relay = async (send, call) => {
      const luck = isStormy ? below(10) : -1;

      if (luck === 0) await sendAndRecord(send, call).catch(() => undefined);
      try {
        return await sendAndRecord(send, call);
      } finally {
        if (luck === 1 || luck === 2) await sleep(15);
        if (luck === 3) {
          counts.lostReplies++;
          throw new ApiFailure('unreachable');
        }
      }
    };
    phone.onSyncCommit = (before, after) => {
      for (const [id, session] of before.sessions) {
        const next = after.sessions.get(id);
        const isReplaced = !next || !isUnsent(next) || next.note !== session.note;

        if (!next && !deleted.has(id)) faults.push(`${id} vanished, and nobody deleted it`);
        if (isUnsent(session) && isReplaced && !answered.has(`${id}@${session.updatedAt}`)) {
          faults.push(`${session.note} was dropped before the server had answered it`);
        }
      }
    };
  };

  return { accepted, deleted, sharedAgain, faults, accept, watch, calm: () => (isStormy = false) };
};

for (const seed of SEEDS) {
  test(`three phones converge and lose no acknowledged write (seed ${seed})`, async () => {
    const random = createRandom(seed);
    const { below, oneOf } = random;
    const witness = createWitness();
    const [aki, ben] = [await server.signIn(), await server.signIn()];
    const groupIds = [await createGroup(aki, ben), await createGroup(ben, aki)];
    const phones = [
      await phoneOf(aki, { hasSocket: true, clockSkewMs: DAY_MS }),
      await phoneOf(aki, { hasSocket: true, clockSkewMs: -DAY_MS }),
      await phoneOf(ben, { hasSocket: true }),
    ];
    let writes = 0;
    let isServerUp = true;

    phones.forEach((phone, n) => witness.watch(phone, createRandom(seed * 10 + n)));
    const fields = () => ({ note: `write ${++writes}`, investYen: below(50) * 1000 });
    const someGroups = () => groupIds.filter(() => below(3) > 0);
    // The newest few, so that phones often meet on one session.
    const withSession = (phone: TestPhone, act: (id: string) => Promise<unknown>) => {
      const id = oneOf([...phone.ledger.sessions.keys()].slice(-3));

      return id && act(id).catch((error) => assert.equal(error.message, 'sessionGone'));
    };

    const edit = (phone: TestPhone) => withSession(phone, (id) => phone.edit(id, fields()));
    const remove = (phone: TestPhone) =>
      withSession(phone, (id) =>
        phone.commit((ledger) => {
          const change = deleteSession(ledger, id);

          if (change.put?.removals?.length) witness.deleted.add(id);
          return change;
        })
      );
    const editThroughGroup = async (phone: TestPhone) => {
      if (!isServerUp || !phone.isOnline) return;
      const groupId = oneOf(groupIds)!;
      const others = (await recordsIn(phone.user, groupId)).filter(
        (record) => record.author.id !== phone.user.id
      );
      const record: any = oneOf(others.slice(-3));
      if (!record) return;

      const play = { ...record.play, ...fields() };
      const { status, body } = await phone.user.send(
        `PUT /groups/${groupId}/sessions/${record.id}`,
        { play, updatedAt: nextStamp(record, phone.now()) }
      );

      assert.ok([200, 404, 409].includes(status), JSON.stringify(body));
      if (status !== 200) return;
      witness.accept(record.id, body.updatedAt, play.note);
      counts.friendEdits++;
    };

    const actions: [weight: number, act: (phone: TestPhone) => unknown][] = [
      [3, (phone) => phone.add(someGroups(), fields())],
      [10, edit],
      [6, editThroughGroup],
      [3, (phone) => withSession(phone, (id) => phone.edit(id, fields(), someGroups()))],
      [1, (phone) => withSession(phone, (id) => phone.edit(id, fields(), []))],
      [1, remove],
      [2, (phone) => phone.loseSignal()],
      [5, (phone) => ((phone.isOnline = true), void phone.wake())],
      [1, (phone) => (phone.clockSkewMs = (below(5) - 2) * DAY_MS)],
      [1, async (phone) => (phone.stop(), await phone.pass(), phone.start())],
      [2, (phone) => phone.pass(5000)],
    ];
    const deck = actions.flatMap(([weight, act]) => Array(weight).fill(act));

    for (let step = 1; step <= STEPS; step++) {
      if (step % 70 === 0) {
        await server.stop();
        isServerUp = false;
      } else if (step % 70 === 8 && !isServerUp) {
        await server.start();
        isServerUp = true;
        counts.restarts++;
      }
      await oneOf(deck)(oneOf(phones));
      server.clock.advance(below(2000));
      phones.forEach(({ timers }) => timers.advance(200));
      await sleep(below(12));
    }

    await server.start();
    witness.calm();
    for (let round = 0; round < 3; round++) {
      for (const phone of phones) {
        phone.isOnline = true;
        await phone.wake();
      }
    }
    counts.deleted += witness.deleted.size;

    assert.deepEqual(witness.faults, []);

    for (const user of [aki, ben]) {
      const ownPhones = phones.filter((phone) => phone.user === user);
      const copies = (await pullAll(user)).sessions;
      const shared = copies.filter(({ state }) => state === 'shared');

      for (const { id, state, play, updatedAt } of copies) {
        const acknowledged = (witness.accepted.get(id) ?? []).toSorted((a, b) => a.stamp - b.stamp);
        const last = acknowledged.at(-1);

        if (witness.sharedAgain.has(id)) continue;
        assert.equal(state === 'deleted', witness.deleted.has(id), 'a delete beats any edit');
        if (state === 'deleted' || !last) continue;
        assert.equal(updatedAt, last.stamp, 'the last acknowledged write is the one held');
        assert.ok(
          acknowledged.some(({ stamp, note }) => stamp === updatedAt && note === play?.note),
          `${play?.note} is held, and ${last.note} was acknowledged`
        );
      }
      for (const phone of ownPhones) {
        const sharedHere = [...phone.ledger.sessions.values()].filter(
          ({ sharing }) => sharing && !sharing.afterDeletion
        );
        const byId = (a, b) => a.id.localeCompare(b.id);

        assert.deepEqual(Object.values(shareQueue(phone.ledger, user.id)).flat(), []);
        assert.deepEqual(
          sharedHere
            .map((session) => ({
              id: session.id,
              play: asJson(playOf(session)),
              groupIds: session.sharing!.groupIds,
              updatedAt: session.updatedAt,
            }))
            .sort(byId),
          shared
            .map(({ id, play, groupIds, updatedAt }) => ({ id, play, groupIds, updatedAt }))
            .sort(byId)
        );
      }
      for (const groupId of groupIds) {
        const seen = await recordsIn(user === aki ? ben : aki, groupId);

        assert.deepEqual(
          seen
            .filter(({ author }) => author.id === user.id)
            .map(({ play }) => play.note)
            .sort(),
          shared
            .filter((copy) => copy.groupIds.includes(groupId))
            .map(({ play }) => play.note)
            .sort()
        );
      }
    }
  });
}

test('those runs met every kind of trouble', (t) => {
  t.diagnostic(JSON.stringify(counts));
  for (const [name, count] of Object.entries(counts)) assert.ok(count > 0, `no ${name}`);
});
