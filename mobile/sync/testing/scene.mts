import { after, afterEach, before } from 'node:test';

import type { TestUser } from '../../../server/test/support/api-client';
import { createGroup, DAY } from '../../../server/test/support/scenes';
import { startTestServer, type TestServer } from '../../../server/test/support/test-server';
import { TestPhone } from './test-phone.mts';

export const recordsIn = async (viewer: TestUser, groupId: string) =>
  (await viewer.ok(`GET /groups/${groupId}/sessions?date=${DAY}`)).sessions;

/** One real server for a file's tests, and phones that are stopped after each. */
export const serveScenes = () => {
  const server = {} as TestServer;
  const phones: TestPhone[] = [];

  before(async () => void Object.assign(server, await startTestServer()));
  afterEach(() => phones.splice(0).forEach((phone) => phone.stop()));
  after(() => server.close());

  const phoneOf = async (user: TestUser, settings: Partial<TestPhone> = {}) => {
    const phone = Object.assign(new TestPhone(server, user), settings).start();

    phones.push(phone);
    await phone.pass();
    return phone;
  };

  /** An author with a phone, and a friend who may edit their records in one group. */
  const scene = async (settings: Partial<TestPhone> = {}) => {
    const [author, friend] = [await server.signIn(), await server.signIn()];
    const groupId = await createGroup(friend, author);

    const friendEdits = async (id: string, fields: object) => {
      const path = `/groups/${groupId}/sessions/${id}`;
      const { play, updatedAt } = await friend.ok(`GET ${path}`);

      server.clock.advance(1000);
      await friend.ok(`PUT ${path}`, {
        play: { ...play, ...fields },
        updatedAt: Math.max(server.clock.now(), updatedAt + 1),
      });
    };

    return {
      author,
      friend,
      groupId,
      friendEdits,
      phone: await phoneOf(author, settings),
      seen: () => recordsIn(friend, groupId),
    };
  };

  return { server, phoneOf, scene };
};
