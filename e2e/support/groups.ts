import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { startTestServer, type TestServer } from '../../server/test/support/test-server';
import { shown } from './app';

export interface Player {
  page: Page;
  name: string;
  /** The same account over the API, for set-up and for looking behind the screens. */
  api: Awaited<ReturnType<TestServer['signIn']>>;
}

export const submitName = async (page: Page, name: string) => {
  await shown(page, 'display-name').fill(name);
  await shown(page, 'submit-name').tap();
  await expect(shown(page, 'display-name')).toBeHidden();
};

/** A fresh install, through the first-launch screens, signed in by name. */
export const openSignedIn = async (page: Page, name: string, url = '/circles') => {
  await page.goto(url);
  await shown(page, 'disclaimer-accept').tap();
  await submitName(page, name);
};

/**
 * `server` is a real one of the worker's own, whose clock and plans a test controls. `player`
 * opens another phone on it, signed in and on the Groups tab.
 */
export const test = base.extend<
  { player: (name: string, account?: Player) => Promise<Player> },
  { server: TestServer }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
    async ({}, use) => {
      const server = await startTestServer({ isServingApp: true });

      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  player: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];

    await use(async (firstName, account) => {
      const name = account?.name ?? `${firstName} ${randomUUID().slice(0, 4)}`;
      const context = await browser.newContext({ baseURL: server.url });
      const page = await context.newPage();

      contexts.push(context);
      await openSignedIn(page, name);
      return { page, name, api: await server.signIn(name) };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Goes back until the tab bar shows, and opens a tab. */
export const openTab = async (page: Page, tab: string) => {
  await expect(shown(page, `tab-${tab}`).or(shown(page, 'leave-screen')).first()).toBeVisible();
  while (!(await shown(page, `tab-${tab}`).isVisible())) await shown(page, 'leave-screen').tap();
  await shown(page, `tab-${tab}`).tap();
};

export const openGroup = async (page: Page, name: string) => {
  await openTab(page, 'groups');
  await shown(page, 'group-row').filter({ hasText: name }).tap();
  await expect(shown(page, 'group-settings')).toBeVisible();
};

export const submitGroup = async (page: Page, name: string, mode = 'standard') => {
  await openTab(page, 'groups');
  await shown(page, 'create-group').tap();
  await shown(page, 'group-name').fill(name);
  await shown(page, `group-mode-${mode}`).tap();
  await shown(page, 'submit-group').tap();
};

/** Ends on the new group's screen, and returns its id. */
export const createGroup = async (page: Page, name: string, mode = 'standard') => {
  await submitGroup(page, name, mode);
  await expect(shown(page, 'group-settings')).toBeVisible();
  await expect(page).toHaveURL(/circles\/./);

  return page.url().split('/').at(-1)!;
};

/** From a group's screen. */
export const issueCode = async (page: Page) => {
  await shown(page, 'issue-code').tap();
  const code = await shown(page, 'invite-code').innerText();

  await shown(page, 'close-invite').tap();
  return code;
};

export const submitCode = async (page: Page, code: string) => {
  await openTab(page, 'groups');
  await shown(page, 'join-group').tap();
  await shown(page, 'join-code').fill(code);
  await shown(page, 'submit-join').tap();
};

/** Ends on the group's screen. */
export const joinGroup = async (page: Page, code: string) => {
  await submitCode(page, code);
  await expect(shown(page, 'group-settings')).toBeVisible();
};

/** A group made over the API, once every phone lists it. */
export const formGroup = async (name: string, owner: Player, ...members: Player[]) => {
  const { id } = await owner.api.ok('POST /groups', { name, mode: 'standard' });
  const { code } = await owner.api.ok(`POST /groups/${id}/codes`);

  for (const { api } of members) await api.ok('POST /groups/join', { code });
  for (const { page } of [owner, ...members]) {
    await expect(shown(page, 'group-row').filter({ hasText: name })).toContainText(
      `${members.length + 1} member`
    );
  }
  return id as string;
};

export const openNewSession = async (page: Page, investYen: number, outUnits: number) => {
  await openTab(page, 'ledger');
  await shown(page, 'add-session').tap();
  await shown(page, 'invest-yen').fill(String(investYen));
  await shown(page, 'out-units').fill(String(outUnits));
};
