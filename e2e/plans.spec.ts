import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { cellsOf, createGroup as seedGroup, issueCode } from '../server/test/support/scenes';
import { DAY_MS, startTestServer } from '../server/test/support/test-server';
import { logSession, openApp, shown } from './support/app';
import { openGroup, openTab, submitCode, submitGroup, submitName, test } from './support/groups';

const PAST_THE_TERM_MS = 31 * DAY_MS;

// The worker's other tests share this server, so its clock is put back.
test.afterEach(({ server }) => server.clock.advance(Date.now() - server.clock.now()));

// By role, since a tab that is not in front keeps its own banner in the page.
const banner = (page: Page) => page.getByRole('button').and(shown(page, 'ad-banner'));

const openPlans = async (page: Page) => {
  await openTab(page, 'settings');
  await shown(page, 'open-plans').tap();
};

const purchase = async (page: Page, product: string) => {
  await shown(page, `purchase-${product}`).tap();
  await expect(shown(page, `plan-status-${product}`)).toContainText('Active until');
};

const expectAds = async (page: Page, areShown: boolean) => {
  await openTab(page, 'settings');
  await expect(shown(page, 'ad-status')).toContainText(areShown ? 'Shown' : 'Hidden');
  await openTab(page, 'ledger');
  await expect(shown(page, 'add-session')).toBeVisible();
  await expect(banner(page)).toHaveCount(Number(areShown));
};

test('check 12: when a plan expires, all data stays and 2 of 4 groups turn read-only', async ({
  player,
  server,
}) => {
  const { page, api } = await player('Ken');
  const readOnlyRows = shown(page, 'group-row').filter({
    has: page.getByTestId('group-read-only-mark'),
  });

  await openPlans(page);
  await purchase(page, 'groupUp');
  const ids: string[] = [];
  for (const name of ['First', 'Second', 'Third', 'Fourth']) {
    ids.push((await api.ok('POST /groups', { name, mode: 'joint' })).id);
  }
  await openTab(page, 'groups');
  await expect(shown(page, 'group-row')).toHaveCount(4);
  await expect(readOnlyRows).toHaveCount(0);

  await openTab(page, 'ledger');
  await logSession(page, { investYen: 10_000, outUnits: 600 });
  const month = await page.evaluate(() => new Date().toLocaleDateString('sv').slice(0, 7));
  const calendars = () => Promise.all(ids.map((id) => cellsOf(api, id, month)));
  await expect.poll(async () => (await calendars()).flat().length).toBe(4);
  const before = await calendars();

  server.clock.advance(PAST_THE_TERM_MS);
  await page.reload();

  await expect(shown(page, 'ledger-total')).toHaveText('+¥2,000');
  await openTab(page, 'groups');
  await expect(readOnlyRows).toHaveText([/Third/, /Fourth/]);
  await expect(shown(page, 'group-row')).toHaveCount(4);
  expect(await calendars()).toEqual(before);
  expect(await Promise.all(ids.map((id) => api.outcome(`POST /groups/${id}/codes`)))).toEqual([
    'ok',
    'ok',
    'group_read_only',
    'group_read_only',
  ]);

  await openGroup(page, 'Fourth');
  await expect(shown(page, 'group-read-only')).toBeVisible();
  await expect(shown(page, 'member-row')).toContainText('+¥2,000');
  await expect(shown(page, 'issue-code')).toBeHidden();

  await shown(page, 'group-see-plans').tap();
  await expect(shown(page, 'plan-status-groupUp')).toContainText('Ended');
  await expect(shown(page, 'group-allowance')).toContainText('4 of 2');
  await purchase(page, 'groupUp');
  await shown(page, 'leave-screen').tap();
  await expect(shown(page, 'issue-code')).toBeVisible();
});

test('creating or joining a third group opens Plans, and a plan makes room', async ({
  player,
  server,
}) => {
  const { page, api } = await player('Ken');
  const host = await server.signIn();
  const code = await issueCode(host, await seedGroup(host));
  await seedGroup(api);
  await seedGroup(api);

  await submitGroup(page, 'Third');
  await expect(shown(page, 'group-allowance')).toContainText('2 of 2');
  await submitCode(page, code);
  await expect(shown(page, 'group-allowance')).toContainText('2 of 2');
  expect((await api.ok('GET /groups')).groups).toHaveLength(2);

  await purchase(page, 'all');
  await expect(shown(page, 'group-allowance')).toContainText('2 of 10');
  await submitCode(page, code);
  await expect(shown(page, 'member-row')).toHaveCount(2);
});

for (const product of ['adOff', 'all']) {
  test(`${product} hides ads until it expires, also with no signal`, async ({ player, server }) => {
    const { page } = await player('Ken');

    await openPlans(page);
    await purchase(page, 'groupUp');
    await expectAds(page, true);
    await banner(page).tap();
    await purchase(page, product);
    await expectAds(page, false);

    await page.route(/\/(entitlements|products)$/, (route) => route.abort());
    await page.reload();
    await expectAds(page, false);
    await openPlans(page);
    await expect(shown(page, 'offer-notice')).toContainText('last known status');
    await shown(page, 'restore-purchases').tap();
    await expect(shown(page, 'order-outcome')).toContainText('Nothing was restored');

    await page.unrouteAll();
    server.clock.advance(PAST_THE_TERM_MS);
    await shown(page, 'retry').tap();
    await expect(shown(page, `plan-status-${product}`)).toContainText('Ended');
    await expectAds(page, true);
  });
}

test('signed out, a labelled ad shows, never on Count, and Plans asks to sign in', async ({
  page,
}) => {
  await openApp(page, '/count');
  await shown(page, 'start-counting').tap();
  await expect(shown(page, 'counter-button').first()).toBeVisible();
  await expect(page.getByTestId('ad-banner')).toHaveCount(0);

  await page.goto('/ledger');
  await expect(banner(page).getByText('Ad', { exact: true })).toBeVisible();
  await banner(page).tap();
  await shown(page, 'prompt-sign-in').tap();
  await submitName(page, 'Signed-out Ken');
  await shown(page, 'restore-purchases').tap();
  await expect(shown(page, 'order-outcome')).toContainText('no active plan');
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations
  ).toEqual([]);
});

test('production says that purchase is unavailable', async ({ page, server }) => {
  const production = await startTestServer({
    isServingApp: true,
    database: server.storage.database,
    config: { mode: 'production' },
  });

  try {
    await openApp(page, `${production.url}/upgrade`);
    await expect(shown(page, 'offer-notice')).toContainText('Purchase is unavailable');
  } finally {
    await production.close();
  }
});
