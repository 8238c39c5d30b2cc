import type { Credentials } from '@/device/credentials';

import { disk } from '@/storage/disk';

// A browser has no keychain. The value is readable by this origin only.
const KEY = 'credentials.v1';

export const readCredentials = async (): Promise<Credentials | undefined> =>
  JSON.parse((await disk.read(KEY)) ?? 'null') ?? undefined;

export const writeCredentials = (credentials: Credentials): Promise<void> =>
  disk.write(KEY, JSON.stringify(credentials));

export const eraseCredentials = (): Promise<void> => disk.remove([KEY]);
