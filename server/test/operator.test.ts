import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { readOperatorTask } from '../src/operator';
import { createGroup, memoBody, serveTests, times } from './support/scenes';

const server = serveTests();

const operate = async (line: string) => readOperatorTask(line.split(' '))!(server.storage);

test('an operator finds an account, and grants, lists and ends its plans', async () => {
  const user = await server.signIn('a\u001b\u009bb');
  const groupId = await createGroup(user);
  const isPermissioned = async () => (await user.ok(`GET /groups/${groupId}`)).permissioned;
  const shownName = '"a\\u001b\uFFFDb"';
  assert.deepEqual((await operate(`users find ${user.displayName}`))[0]!.slice(0, 2), [
    user.id,
    shownName,
  ]);

  await operate(`plans grant ${user.id} adOff`);
  await operate(`plans grace ${user.id} permGroup 3`);
  assert.equal(await isPermissioned(), true);
  assert.deepEqual(await operate('plans list'), [
    [user.id, shownName, 'adOff', 'active', '2026-06-01T00:00:00.000Z'],
    [user.id, shownName, 'permGroup', 'grace', '2026-05-05T00:00:00.000Z'],
  ]);

  await operate(`plans end ${user.id} permGroup`);
  assert.equal(await isPermissioned(), false);
  await assert.rejects(operate(`plans end ${user.id} permGroup`), /no permGroup plan/);
});

test('a restored memo is visible, and starts again at no reports', async () => {
  const memo = memoBody();
  const { id } = await (await server.signIn()).ok('POST /templates', memo);
  const report = async () => (await server.signIn()).ok(`POST /templates/${id}/reports`);
  await times(3, report);
  assert.equal((await operate('memos hidden'))[0]![0], id);

  await operate(`memos restore ${id}`);
  await report();
  assert.equal(
    (await server.signedOut.ok(`GET /templates?machine=${memo.machineId}`)).templates.length,
    1
  );
});

test('a wrong operand changes nothing and says what is wrong', async () => {
  await assert.rejects(
    operate(`plans grant ${randomUUID()} gold`),
    /Usage: pachinko-ledger plans grant/
  );
  await assert.rejects(operate(`plans grant ${randomUUID()} all 0`), /Usage/);
  await assert.rejects(operate(`plans grant ${randomUUID()} all`), /not found/);
  await assert.rejects(operate(`memos restore ${randomUUID()}`), /Memo not found/);
});
