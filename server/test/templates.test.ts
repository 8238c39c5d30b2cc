import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import type { ApiClient } from './support/api-client';
import { memoBody, serveTests, times } from './support/scenes';

const server = serveTests();

const publish = async (memo = memoBody()) => {
  const publisher = await server.signIn();
  const { id } = await publisher.ok('POST /templates', memo);
  const listFor = async (viewer: ApiClient) =>
    (await viewer.ok(`GET /templates?machine=${memo.machineId}`)).templates;

  return { publisher, memo, id, listFor };
};

test('anyone can browse a memo, which holds its labels and nothing of its publisher', async () => {
  const { memo, id, listFor } = await publish();

  assert.deepEqual(await listFor(server.signedOut), [
    {
      id,
      ...memo,
      downloads: 0,
      publishedAt: new Date(server.clock.now()).toISOString(),
      isMine: false,
      isReported: false,
      isHidden: false,
    },
  ]);
});

test('a memo with any other field, or past a limit, is refused', async () => {
  const user = await server.signIn();
  const button = { name: 'ベル', stateIndexes: [0] };
  const field = { label: '台番', type: 'text' };

  for (const fields of [
    { counts: [] },
    { userId: user.id },
    { buttons: [{ ...button, value: 5 }] },
    { memoFields: [{ ...field, value: '123' }] },
    { memoFields: [{ ...field, type: 'html' }] },
    { buttons: [{ ...button, name: 'あ'.repeat(17) }] },
    { buttons: [{ ...button, stateIndexes: [2] }] },
    { buttons: Array(25).fill(button) },
    { memoFields: Array(21).fill(field) },
    { states: Array(9).fill('AT') },
    { states: [] },
  ]) {
    assert.equal(
      await user.outcome('POST /templates', memoBody(fields)),
      'invalid_request',
      JSON.stringify(fields)
    );
  }
});

test('a memo that gives odds, settings or advice is refused, and the published one stays', async () => {
  const { publisher, memo, listFor } = await publish();

  for (const fields of [
    { buttons: [{ name: 'ぶどう １／５．６６', stateIndexes: [0] }] },
    { states: ['通常', '設定6'] },
    { memoFields: [{ label: '期待値', type: 'number' }] },
  ]) {
    const outcome = await publisher.outcome('POST /templates', { ...memo, ...fields });
    assert.equal(outcome, 'not_record_only', JSON.stringify(fields));
  }
  assert.deepEqual((await listFor(server.signedOut))[0].buttons, memo.buttons);
});

test('each other account’s download counts once, and the most downloaded come first', async () => {
  const { publisher, memo, id, listFor } = await publish();
  server.clock.advance(1);
  const later = await times(20, () => publish(memo));
  const [first, second] = [await server.signIn(), await server.signIn()];

  await Promise.all(
    [first, first, second, publisher, server.signedOut].map((user) =>
      user.ok(`POST /templates/${id}/downloads`)
    )
  );
  const page = await first.ok(`GET /templates?machine=${memo.machineId}`);
  const rest = await first.ok(`GET /templates?machine=${memo.machineId}&offset=${page.nextOffset}`);

  assert.deepEqual([page.templates[0].id, page.templates[0].downloads], [id, 2]);
  assert.equal(new Set([...page.templates, ...rest.templates].map((each) => each.id)).size, 21);
  assert.equal(rest.nextOffset, undefined);
  assert.equal((await listFor(later[0]!.publisher))[0].id, later[0]!.id);
});

test('three accounts’ reports hide a memo; repeats count once, and publishing again resets nothing', async () => {
  const { publisher, memo, id, listFor } = await publish();
  const report = `POST /templates/${id}/reports`;
  const reporter = await server.signIn();

  await times(4, () => reporter.ok(report));
  assert.equal(await publisher.outcome(report), 'forbidden');
  assert.equal((await listFor(reporter))[0].isReported, true);

  await publisher.ok(`DELETE /templates/${id}`);
  assert.deepEqual(await listFor(publisher), []);
  await publisher.ok('POST /templates', memo);
  await times(2, async () => (await server.signIn()).ok(report));
  assert.deepEqual(await listFor(server.signedOut), []);

  await reporter.ok('DELETE /me');
  assert.equal((await publisher.ok('POST /templates', memo)).isHidden, true);
  assert.deepEqual(await listFor(server.signedOut), []);
  assert.equal(
    await server.signedOut.outcome(`POST /templates/${id}/downloads`),
    'template_not_found'
  );
  assert.equal(
    await server.signedOut.outcome(`POST /templates/${randomUUID()}/downloads`),
    'template_not_found'
  );
});
