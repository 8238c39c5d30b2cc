import { sampleId, sampleSession } from '@pachinko-ledger/core/testing/samples';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import * as Apple from 'expo-apple-authentication';
import * as SecureStore from 'expo-secure-store';

import { queryClient } from '@/hooks/query-client';
import { askForSignIn, currentCredentials, leaveAccount } from '@/hooks/signed-in-account';
import { signInWithApple } from '@/hooks/use-sign-in';

import { updateAccount, useAccountState } from '@/state/account-state';
import { useLedgerState } from '@/state/ledger-state';

import { renderApp } from '@/testing/render-app';

jest.mock('@/api/client', () => {
  const client = jest.requireActual('@/api/client');

  return { ...client, SERVER_URL: 'https://ledger.test' };
});
jest.mock('axios', () => ({ request: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(async () => undefined),
  deleteItemAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication/src/AppleAuthentication.types'),
  AppleAuthenticationButton: 'AppleButton',
  isAvailableAsync: async () => true,
  signInAsync: jest.fn(),
}));

const user = { id: sampleId(1), displayName: 'あき' };
const REPLIES = {
  '/auth/methods': { isAppleOn: true, isNameOn: false },
  '/auth/nonce': { nonce: 'once' },
  '/auth/apple': { token: 'secret', user },
};
const CREDENTIAL = { identityToken: 'jwt', authorizationCode: 'code', fullName: null };

const serve = (replies: Record<string, unknown>) =>
  jest.mocked(axios.request).mockImplementation(async ({ url }) => {
    if (!replies[url!]) throw new Error('Network Error');
    return { status: 200, data: replies[url!] };
  });

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  queryClient.setDefaultOptions({
    queries: { gcTime: Infinity, retry: false },
    mutations: { gcTime: Infinity },
  });
  await leaveAccount();
  jest.clearAllMocks();
  serve(REPLIES);
  jest.mocked(Apple.signInAsync).mockResolvedValue(CREDENTIAL);
});

test('Apple’s button signs in with the server’s nonce, and a 401 returns to it', async () => {
  await renderApp({ sessions: [sampleSession()] });
  fireEvent.press(screen.getByTestId('tab-groups'));
  fireEvent.press(await screen.findByTestId('groups-sign-in'));
  fireEvent.press(await screen.findByTestId('sign-in-apple'));
  await screen.findByTestId('create-group');

  expect(Apple.signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'once' }));
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining('secret'),
    { keychainAccessible: 'after first unlock' }
  );

  await act(async () => askForSignIn('an older token'));
  expect(useAccountState.getState().user).toEqual(user);

  await act(async () => askForSignIn('secret'));
  await screen.findByTestId('sign-in-apple');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalled();
  expect(useLedgerState.getState().ledger.sessions.size).toBe(1);
});

test('the name that Apple gives only once outlasts a failed call', async () => {
  jest
    .mocked(Apple.signInAsync)
    .mockResolvedValueOnce({ ...CREDENTIAL, fullName: { givenName: 'あき' } });
  serve({ ...REPLIES, '/auth/apple': undefined });
  await expect(signInWithApple()).rejects.toThrow('unreachable');

  serve(REPLIES);
  await signInWithApple();
  expect(jest.mocked(axios.request).mock.lastCall![0].data).toEqual({
    identityToken: 'jwt',
    authorizationCode: 'code',
    displayName: 'あき',
  });
});

test('closing Apple’s sheet is no failure, and a Wi-Fi portal’s page signs nobody in', async () => {
  jest.mocked(Apple.signInAsync).mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  expect(await signInWithApple()).toBe(false);

  serve({ ...REPLIES, '/auth/apple': '<html>' });
  await expect(signInWithApple()).rejects.toThrow('bad_reply');
  expect(useAccountState.getState().user).toBeUndefined();
});

test('a locked keychain is not signed out, and another account’s token is never used', async () => {
  await updateAccount({ user });
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('locked'));
  await expect(currentCredentials()).rejects.toThrow('locked');

  jest
    .mocked(SecureStore.getItemAsync)
    .mockResolvedValueOnce(JSON.stringify({ accountId: sampleId(2), token: 'theirs' }));
  expect(await currentCredentials()).toBeUndefined();
});
