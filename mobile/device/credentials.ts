import * as SecureStore from 'expo-secure-store';

const KEY = 'credentials.v1';
// A tap on the Live Activity can start the app while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** One value, so that a token is never taken for another account's. */
export interface Credentials {
  accountId: string;
  token: string;
}

/** Rejects while the keychain cannot be read, which is not the same as being signed out. */
export const readCredentials = async (): Promise<Credentials | undefined> =>
  JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null') ?? undefined;

export const writeCredentials = (credentials: Credentials): Promise<void> =>
  SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS);

export const eraseCredentials = (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS);
