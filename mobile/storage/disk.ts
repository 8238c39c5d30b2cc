import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Disk } from '@/storage/disk-interface';

// iOS keeps values of up to 1,024 characters in one shared file, and can lose a key whose value
// shrinks to that size. Padding gives every value its own atomically replaced file.
const OWN_FILE_LENGTH = 1025;
const VALUES_PER_CALL = 20;

const pad = (value: string): string => value.padEnd(OWN_FILE_LENGTH);

const read = async (key: string): Promise<string | undefined> =>
  (await AsyncStorage.getItem(key))?.trimEnd();

const remove = async (keys: string[]): Promise<void> => {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
};

/** What this fails to remove is unreferenced, and the next launch sweeps it. */
const discard = (keys: string[]): Promise<void> => remove(keys).catch(() => undefined);

export const disk: Disk = {
  keys: async () => [...(await AsyncStorage.getAllKeys())],
  read,
  // `multiGet` fails as a whole when one value is unreadable.
  readEach: (keys) => Promise.all(keys.map((key) => read(key).catch(() => undefined))),
  write: (key, value) => AsyncStorage.setItem(key, pad(value)),
  remove,
  switchPointer: async ({ pointerKey, next, values, staleKeys }) => {
    try {
      for (let start = 0; start < values.length; start += VALUES_PER_CALL) {
        const batch = values.slice(start, start + VALUES_PER_CALL);

        await AsyncStorage.multiSet(batch.map(([key, value]) => [key, pad(value)]));
      }
    } catch (error) {
      await discard(values.map(([key]) => key));
      throw error;
    }
    // If this fails the pointer may still have landed, so both generations stay.
    await AsyncStorage.setItem(pointerKey, pad(next));
    void discard(staleKeys);
    return true;
  },
  // A phone runs one copy of the app.
  onOutsideSwitch: () => undefined,
};
