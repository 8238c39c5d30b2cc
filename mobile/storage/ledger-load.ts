import { COLLECTIONS } from '@pachinko-ledger/core/rules/ledger';
import type { Collection, Ledger } from '@pachinko-ledger/core/schemas/ledger';

import type { Disk } from '@/storage/disk-interface';
import {
  decodeChunk,
  decodePointer,
  FORMAT_VERSION,
  parseChunkKey,
  POINTER_KEY,
  type ChunkHealth,
  type Pointer,
  type StoredRecord,
} from '@/storage/ledger-format';

export interface Chunk {
  key: string;
  collection: Collection;
  ids: string[];
  health: ChunkHealth;
}

/** Where the ledger lies on the disk. Saving updates it in place. */
export interface Layout {
  pointerText: string | undefined;
  revision: number;
  chunks: Chunk[];
  setAside: string[];
  /** The chunk that holds each record. */
  homes: Record<Collection, Map<string, Chunk>>;
  isPointerDamaged: boolean;
}

// Reading in batches lets the screen answer between them.
const CHUNKS_PER_READ = 20;

export class NewerLedgerError extends Error {}

const byCollection = <T>(): Record<Collection, Map<string, T>> =>
  Object.fromEntries(COLLECTIONS.map((name) => [name, new Map()])) as Record<
    Collection,
    Map<string, T>
  >;

const revisionOf = (key: string): number => parseChunkKey(key)?.revision ?? 0;

/** Without a pointer, every chunk on the disk counts, and a record's latest copy wins. */
const recoverPointer = (chunkKeys: string[]): Pointer => {
  const chunks = [...chunkKeys].sort((a, b) => revisionOf(a) - revisionOf(b));

  return {
    version: FORMAT_VERSION,
    revision: revisionOf(chunks.at(-1) ?? ''),
    chunks,
    setAside: [],
  };
};

export const loadLedger = async (disk: Disk): Promise<{ ledger: Ledger; layout: Layout }> => {
  // Keys are listed before the pointer is read, so another tab's new chunk never looks abandoned.
  const [keys, pointerText] = await Promise.all([disk.keys(), disk.read(POINTER_KEY)]);
  const chunkKeys = keys.filter(parseChunkKey);
  const stored = decodePointer(pointerText);
  if (stored === 'newer') throw new NewerLedgerError();

  const pointer = stored ?? recoverPointer(chunkKeys);
  const records = byCollection<StoredRecord>();
  const homes = byCollection<Chunk>();
  const chunks: Chunk[] = [];

  for (let start = 0; start < pointer.chunks.length; start += CHUNKS_PER_READ) {
    const batch = pointer.chunks.slice(start, start + CHUNKS_PER_READ);
    const texts = await disk.readEach(batch);

    batch.forEach((key, index) => {
      const { collection } = parseChunkKey(key) as { collection: Collection };
      const decoded = decodeChunk(collection, texts[index]);
      const chunk: Chunk = { key, collection, ids: [], health: decoded.health };

      for (const record of decoded.records) {
        chunk.ids.push(record.id);
        records[collection].set(record.id, record);
        homes[collection].set(record.id, chunk);
      }
      chunks.push(chunk);
    });
  }
  const hasGaps = chunks.some(({ health }) => health === 'unread');
  // Another tab may have replaced a chunk while this one was reading.
  if (hasGaps && (await disk.read(POINTER_KEY)) !== pointerText) return loadLedger(disk);

  const wanted = new Set([...pointer.chunks, ...pointer.setAside]);
  const abandoned = chunkKeys.filter((key) => !wanted.has(key));
  // While a chunk is missing, a stray one may be all that is left of its records.
  if (abandoned.length > 0 && !hasGaps) await disk.remove(abandoned).catch(() => undefined);

  return {
    ledger: records as unknown as Ledger,
    layout: {
      pointerText,
      revision: chunkKeys.reduce((most, key) => Math.max(most, revisionOf(key)), pointer.revision),
      chunks,
      setAside: pointer.setAside,
      homes,
      isPointerDamaged: !stored && pointerText !== undefined,
    },
  };
};

export const hasDamage = (layout: Layout): boolean =>
  layout.isPointerDamaged || layout.chunks.some((chunk) => chunk.health !== 'whole');
