import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import type { ApiClient } from './support/api-client';
import {
  createGroup,
  DAY,
  issueCode,
  memoBody,
  MONTH,
  play,
  serveTests,
  share,
  shareBody,
  storeBody,
} from './support/scenes';

const server = serveTests();

const ACTORS = ['signedOut', 'stranger', 'removed', 'member', 'admin', 'owner'] as const;
type Actor = (typeof ACTORS)[number];
interface Setting {
  mode: 'standard' | 'joint';
  hasPlan: boolean;
}

/** A group with every rank, and a further member whose session, joint play and memo are at stake. */
const buildScene = async ({ mode, hasPlan }: Setting) => {
  const signIn = () => server.signIn();
  const [owner, admin, member, removed, stranger, author] = await Promise.all([
    signIn(),
    signIn(),
    signIn(),
    signIn(),
    signIn(),
    signIn(),
  ]);
  await server.grantPlan(owner.id, 'permGroup');
  const groupId = await createGroup(owner, admin, member, removed, author);
  const code = await issueCode(owner, groupId);
  await owner.ok(`PUT /groups/${groupId}/members/${admin.id}/role`, { role: 'admin' });
  await owner.ok(`PATCH /groups/${groupId}`, { mode });
  await owner.ok(`DELETE /groups/${groupId}/members/${removed.id}`);
  if (!hasPlan) await server.endPlan(owner.id, 'permGroup');

  const jointPlayId = randomUUID();
  await author.ok(`PUT /joint-plays/${jointPlayId}`, {
    groupId,
    date: DAY,
    participantIds: [author.id, member.id],
  });

  return {
    users: {
      signedOut: { ...server.signedOut, id: randomUUID() },
      stranger,
      removed,
      member,
      admin,
      owner,
    },
    author,
    groupId,
    code,
    jointPlayId,
    sessionId: await share(author, [groupId]),
    templateId: (await author.ok('POST /templates', memoBody())).id as string,
  };
};
type Scene = Awaited<ReturnType<typeof buildScene>>;

type Expected = (actor: Actor, setting: Setting) => string;

const anyone: Expected = () => 'ok';
const signedIn =
  (outcome = 'ok'): Expected =>
  (actor) =>
    actor === 'signedOut' ? 'unauthorized' : outcome;
const inGroup =
  (inside: Expected, outside = 'group_not_found'): Expected =>
  (actor, setting) =>
    ['member', 'admin', 'owner'].includes(actor)
      ? inside(actor, setting)
      : signedIn(outside)(actor, setting);
const only = (isAllowed: (actor: Actor, setting: Setting) => boolean) =>
  inGroup((actor, setting) => (isAllowed(actor, setting) ? 'ok' : 'forbidden'));

const members = inGroup(anyone);
const owners = only((actor) => actor === 'owner');
const staff = only((actor, { hasPlan }) => actor === 'owner' || (actor === 'admin' && hasPlan));
const editors = only(
  (actor, { mode, hasPlan }) => actor !== 'member' || mode === 'joint' || !hasPlan
);

interface Row {
  route: string;
  expected: Expected;
  query?: string;
  body?: (scene: Scene, callerId: string) => unknown;
  /** In place of the scene's own record. */
  id?: () => string;
  /** Success changes what later rows rely on. */
  isDisruptive?: boolean;
}

const ROWS: Row[] = [
  { route: 'GET /health', expected: anyone },
  { route: 'GET /auth/methods', expected: anyone },
  { route: 'POST /auth/nonce', expected: anyone },
  { route: 'POST /auth/dev', expected: anyone, body: () => ({ displayName: 'someone' }) },
  {
    route: 'POST /auth/apple',
    expected: () => 'apple_unavailable',
    body: () => ({ identityToken: 'x' }),
  },
  { route: 'GET /products', expected: anyone },
  { route: 'GET /templates', expected: anyone, query: 'machine=m1' },
  { route: 'POST /templates/{id}/downloads', expected: anyone },
  { route: 'POST /templates', expected: signedIn(), body: () => memoBody() },
  { route: 'DELETE /templates/{id}', expected: signedIn('template_not_found') },
  { route: 'GET /me', expected: signedIn() },
  { route: 'PATCH /me', expected: signedIn(), body: () => ({ displayName: 'renamed' }) },
  { route: 'GET /entitlements', expected: signedIn() },
  {
    route: 'POST /entitlements/purchase',
    expected: signedIn(),
    body: () => ({ product: 'adOff' }),
  },
  { route: 'GET /accounts/{id}', expected: signedIn() },
  { route: 'GET /changes', expected: signedIn() },
  { route: 'GET /feed', expected: signedIn() },
  { route: 'PUT /me/stores/{id}', expected: signedIn(), id: randomUUID, body: () => storeBody() },
  { route: 'DELETE /me/stores/{id}', expected: signedIn(), id: randomUUID },
  { route: 'GET /groups', expected: signedIn() },
  { route: 'POST /groups', expected: signedIn(), body: () => ({ name: 'own', mode: 'joint' }) },
  { route: 'GET /groups/{id}', expected: members },
  { route: 'GET /groups/{id}/calendar', expected: members, query: `month=${MONTH}` },
  { route: 'GET /groups/{id}/joint-plays', expected: members, query: `month=${MONTH}` },
  { route: 'GET /groups/{id}/sessions', expected: members, query: `date=${DAY}` },
  { route: 'GET /groups/{id}/sessions/{sessionId}', expected: members },
  {
    route: 'PUT /groups/{id}/sessions/{sessionId}',
    expected: editors,
    body: () => ({ play: play({ note: randomUUID() }), updatedAt: 8e15 }),
  },
  // The id names a session of the caller's own: the sharing tests show that the author's is untouched.
  {
    route: 'PUT /sessions/{id}/share',
    expected: signedIn(),
    body: ({ groupId }) => shareBody([groupId], { updatedAt: 8e15 }),
  },
  { route: 'DELETE /sessions/{id}', expected: signedIn() },
  { route: 'GET /joint-plays', expected: signedIn(), query: `date=${DAY}` },
  { route: 'GET /joint-plays/{id}', expected: inGroup(anyone, 'joint_play_not_found') },
  {
    route: 'DELETE /joint-plays/{id}',
    expected: inGroup(() => 'forbidden', 'joint_play_not_found'),
  },
  {
    route: 'PUT /joint-plays/{id}',
    expected: members,
    id: randomUUID,
    body: ({ groupId, author }, callerId) => ({
      groupId,
      date: DAY,
      participantIds: [callerId, author.id],
    }),
  },
  { route: 'POST /groups/{id}/codes', expected: staff },
  { route: 'PATCH /groups/{id}', expected: owners, body: () => ({ name: 'renamed' }) },
  {
    route: 'PUT /groups/{id}/members/{userId}/role',
    expected: (actor, setting) =>
      actor === 'owner' && !setting.hasPlan ? 'plan_required' : owners(actor, setting),
    body: () => ({ role: 'admin' }),
  },
  {
    route: 'POST /groups/join',
    expected: (actor, setting) =>
      signedIn(actor === 'removed' ? 'code_expired' : 'ok')(actor, setting),
    body: ({ code }) => ({ code }),
    isDisruptive: true,
  },
  { route: 'DELETE /groups/{id}/members/{userId}', expected: owners, isDisruptive: true },
  {
    route: 'POST /groups/{id}/transfer',
    expected: owners,
    body: ({ author }) => ({ userId: author.id }),
    isDisruptive: true,
  },
  { route: 'DELETE /groups/{id}', expected: owners, isDisruptive: true },
  { route: 'POST /groups/{id}/leave', expected: members },
  {
    route: 'POST /templates/{id}/reports',
    expected: (actor, setting) =>
      signedIn(['admin', 'owner'].includes(actor) ? 'template_not_found' : 'ok')(actor, setting),
  },
  { route: 'POST /auth/sign-out', expected: signedIn(), isDisruptive: true },
  { route: 'DELETE /me', expected: signedIn(), isDisruptive: true },
];

const attempt = (row: Row, scene: Scene, caller: ApiClient & { id: string }) => {
  const ids: Record<string, string> = {
    groups: scene.groupId,
    sessions: scene.sessionId,
    accounts: scene.author.id,
    members: scene.author.id,
    templates: scene.templateId,
    'joint-plays': scene.jointPlayId,
  };
  const call = row.route.replace(
    /([\w-]+)\/\{\w+\}/g,
    (_, kind) => `${kind}/${row.id?.() ?? ids[kind]}`
  );

  return caller.outcome(row.query ? `${call}?${row.query}` : call, row.body?.(scene, caller.id));
};

test('the table names every route in the OpenAPI document', async () => {
  const { paths } = await server.signedOut.ok('GET /openapi.json');
  const routes = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`)
  );

  assert.deepEqual(ROWS.map(({ route }) => route).sort(), routes.sort());
});

for (const mode of ['standard', 'joint'] as const) {
  for (const hasPlan of [true, false]) {
    test(`every route answers each kind of caller: ${mode} mode, ${hasPlan ? 'with' : 'without'} the owner’s plan`, async () => {
      const setting = { mode, hasPlan };
      let scene: Scene | undefined;

      for (const row of ROWS) {
        scene ??= await buildScene(setting);
        for (const actor of ACTORS) {
          const outcome = await attempt(row, scene, scene.users[actor]);
          assert.equal(outcome, row.expected(actor, setting), `${row.route} as ${actor}`);
        }
        if (row.isDisruptive) scene = undefined;
      }
    });
  }
}

test('check 8: another member’s record is read-only in a standard group, and editable in joint mode', async () => {
  const { users, groupId, sessionId } = await buildScene({ mode: 'standard', hasPlan: true });
  const canEdit = async () =>
    (await users.member.ok(`GET /groups/${groupId}/sessions/${sessionId}`)).canEdit;

  assert.equal(await canEdit(), false);
  await users.owner.ok(`PATCH /groups/${groupId}`, { mode: 'joint' });
  assert.equal(await canEdit(), true);
});

test('rights in one group give none over a session that is only in another', async () => {
  const { users, author, sessionId } = await buildScene({ mode: 'standard', hasPlan: true });
  const ownId = await createGroup(users.member, author);
  const record = `/groups/${ownId}/sessions/${sessionId}`;

  assert.equal(await users.member.outcome(`GET ${record}`), 'session_not_found');
  assert.equal(
    await users.member.outcome(`PUT ${record}`, { play: play(), updatedAt: 200 }),
    'session_not_found'
  );
});
