import { disk } from '@/storage/disk';
import { parseFields } from '@/storage/ledger-format';

import { createTurns } from '@/lib/turns';

export interface VersionedValue<Value> {
  /** Undefined when nothing usable is stored. Rejects when the disk cannot be read. */
  read: () => Promise<Value | undefined>;
  /** Writes land in the order in which they were asked for. */
  write: (value: Value) => Promise<void>;
}

/** A small value outside the ledger. One that is unreadable or newer is set aside. */
export const versionedValue = <Value>(
  key: string,
  version: number,
  hasShape: (value: unknown) => value is Value
): VersionedValue<Value> => {
  const inTurn = createTurns();

  return {
    read: async () => {
      const text = await inTurn(() => disk.read(key));
      if (text === undefined) return undefined;

      const stored = parseFields(text);
      if (stored?.version === version && hasShape(stored.value)) return stored.value;

      await disk.write(`${key}:aside:${Date.now()}`, text);
      await disk.remove([key]);
      return undefined;
    },
    write: (value) => inTurn(() => disk.write(key, JSON.stringify({ version, value }))),
  };
};
