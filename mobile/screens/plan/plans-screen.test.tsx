import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/root-navigator';

import { queryClient } from '@/hooks/query-client';

import { SIGNED_OUT, updateAccount, useAccountState, type Account } from '@/state/account-state';

import { billing } from '@/device/billing';
import { createLocalBilling, type LocalBillingOptions } from '@/device/local-billing';

import { renderApp } from '@/testing/render-app';

jest.mock('@/device/billing', () => ({ billing: {} }));
jest.mock('@/hooks/background-work');
jest.mock('@/hooks/refresh-account', () => ({ refreshAccount: async () => undefined }));

// No timer may outlive a test.
queryClient.setDefaultOptions({
  queries: { retry: false, gcTime: Infinity },
  mutations: { gcTime: Infinity },
});

const NOW = new Date(2026, 4, 1, 12).getTime();
const user = { id: 'ken', displayName: 'Ken' };

const press = (testId: string) => act(async () => fireEvent.press(screen.getByTestId(testId)));
const expectText = (testId: string, text: RegExp | string) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(text), { timeout: 10_000 });
const remembered = () => useAccountState.getState().entitlements;

const install = (options: LocalBillingOptions = {}) =>
  Object.assign(billing, createLocalBilling({ now: NOW, ...options }));

const openPlans = async (account: Partial<Account> = { user }) => {
  queryClient.clear();
  await updateAccount({ ...SIGNED_OUT, ...account });
  await renderApp();
  await act(async () => navigationRef.navigate('Plans'));
  await screen.findByTestId('offer-notice', {}, { timeout: 10_000 });
};

const openSettings = () => act(async () => navigationRef.navigate('Tabs', { screen: 'Settings' }));

const endingIn = (ms: number) => [
  {
    product: 'adOff',
    status: 'active',
    expiresAt: new Date(Date.now() + ms).toISOString(),
  } as const,
];

test('shows active, grace and expired plans, and what they still give', async () => {
  install({ held: { permGroup: 'active', groupUp: 'grace', adOff: 'expired' } });
  await openPlans();

  await expectText('plan-status-permGroup', 'Active until Sun, May 31, 2026');
  await expectText('plan-status-groupUp', 'In a grace period until Sun, May 31, 2026');
  await expectText('plan-status-adOff', 'Ended Wed, Apr 1, 2026');
  expect(screen.queryByTestId('plan-status-all')).toBeNull();
  await expectText('group-allowance', 'Groups: 0 of 10');

  await openSettings();
  await expectText('open-plans', /Permissioned groups · Higher group limit/);
  await expectText('ad-status', /Shown/);
});

test('All features includes the other three, which are then not offered', async () => {
  install({ held: { adOff: 'expired' } });
  await openPlans();
  await press('purchase-all');

  await expectText('order-outcome', /All features is active/);
  await expectText('plan-status-adOff', 'Included in All features');
  expect(screen.getAllByTestId(/^purchase-/)).toHaveLength(1);

  await openSettings();
  await expectText('ad-status', /Hidden by your plan/);
});

test('a failed purchase says so, changes nothing and can be tried again', async () => {
  const local = install();
  await openPlans();
  local.fail('purchase');
  await press('purchase-adOff');

  await expectText('order-outcome', /could not be completed.*Could not reach the server/);
  expect(remembered()).toEqual([]);

  local.recover();
  await press('purchase-adOff');
  await expectText('plan-status-adOff', /^Active/);
});

test('a failed restore says so and keeps the plans', async () => {
  const local = install({ held: { groupUp: 'active' } });
  await openPlans();
  const before = remembered();
  local.fail('restore', 'internal_error');
  await press('restore-purchases');

  await expectText('order-outcome', /Nothing was restored.*The server had a problem/);
  expect(remembered()).toBe(before);
  await expectText('plan-status-groupUp', /^Active/);
});

test('Restore purchases says when there is nothing, and brings back what there is', async () => {
  install({ held: { all: 'expired' } });
  await openPlans();
  await press('restore-purchases');
  await expectText('order-outcome', /no active plan/);

  install({ held: { all: 'active' } }).fail('currentEntitlements');
  await press('restore-purchases');
  await expectText('order-outcome', /were restored/);
  await expectText('plan-status-all', /^Active/);
});

test('offline, shows the last known plans and offers Retry', async () => {
  const local = install();
  local.fail('getProducts');
  local.fail('currentEntitlements');
  await openPlans({ user, entitlements: endingIn(3_600_000) });

  await expectText('offer-notice', /Could not reach the server.*last known/);
  await expectText('plan-status-adOff', /^Active/);
  expect(screen.queryAllByTestId(/^purchase-/)).toEqual([]);

  local.recover();
  await press('retry');
  expect(await screen.findAllByTestId(/^purchase-/)).toHaveLength(4);
});

test("offline, a plan runs out by the server's time and not the phone's", async () => {
  install().fail('currentEntitlements');
  await openPlans({ user, entitlements: endingIn(3_600_000), clockOffsetMs: 7_200_000 });

  await expectText('plan-status-adOff', /^Ended/);
});

test('an answer for one account is not kept for the next', async () => {
  const local = install({ held: { all: 'active' } });
  const { restore } = local;
  let answer = () => {};
  local.restore = () => new Promise<void>((resolve) => (answer = resolve)).then(restore);
  await openPlans();
  await press('restore-purchases');

  install();
  await act(() => updateAccount({ ...SIGNED_OUT, user: { id: 'mai', displayName: 'Mai' } }));
  await screen.findByTestId('purchase-adOff');
  local.fail('currentEntitlements');
  await act(async () => answer());

  await screen.findByTestId('order-outcome');
  expect(remembered()).toEqual([]);
});

test('says when purchase is unavailable, and still restores', async () => {
  install({ isPurchaseAvailable: false, held: { adOff: 'active' } });
  await openPlans();

  await expectText('offer-notice', /Purchase is unavailable/);
  expect(screen.queryAllByTestId(/^purchase-/)).toEqual([]);
  await press('restore-purchases');
  await expectText('order-outcome', /were restored/);
});

test('signed out, lists the four plans and asks to sign in', async () => {
  install({ held: { all: 'active' } });
  await openPlans({});

  expect(screen.getAllByTestId(/^plan-/)).toHaveLength(4);
  expect(screen.queryAllByTestId(/^(purchase-|restore-)/)).toEqual([]);
  await press('prompt-sign-in');
  await screen.findByText(/has no server/, {}, { timeout: 10_000 });
  expect(navigationRef.getCurrentRoute()?.name).toBe('SignIn');
});
