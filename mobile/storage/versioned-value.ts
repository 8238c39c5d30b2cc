import { disk } from '@/storage/disk';

export interface VersionedValue<Value> {
  /** Undefined when nothing usable is stored. Rejects when the disk cannot be read. */
  read: () => Promise<Value | undefined>;
  /** Writes land in the order in which they were asked for. */
  write: (value: Value) => Promise<void>;
}

const parse = (text: string): { version?: unknown; value?: unknown } | null => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** A small value outside the ledger. One that is unreadable or newer is set aside. */
export const versionedValue = <Value>(
  key: string,
  version: number,
  hasShape: (value: unknown) => value is Value
): VersionedValue<Value> => {
  let lastWrite: Promise<unknown> = Promise.resolve();

  return {
    read: async () => {
      await lastWrite;
      const text = await disk.read(key);
      if (text === undefined) return undefined;

      const stored = parse(text);
      if (stored?.version === version && hasShape(stored.value)) return stored.value;

      await disk.write(`${key}:aside:${Date.now()}`, text);
      await disk.remove([key]);
      return undefined;
    },
    write: (value) => {
      const written = lastWrite.then(() => disk.write(key, JSON.stringify({ version, value })));

      lastWrite = written.catch(() => undefined);
      return written;
    },
  };
};
