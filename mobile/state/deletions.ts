import { versionedValue } from '@/storage/versioned-value';

const KEPT_IDS = 2_000;

const stored = versionedValue<string[]>('deletions', 1, Array.isArray);

/** The shared records last deleted on this phone, so that restoring one is not undone by a pull. */
export const deletions = {
  read: async (): Promise<string[]> => (await stored.read()) ?? [],
  add: async (ids: string[]): Promise<void> =>
    stored.write([...new Set([...(await deletions.read()), ...ids])].slice(-KEPT_IDS)),
};
