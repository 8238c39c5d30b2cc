import { COLLECTIONS } from '@pachinko-ledger/core/rules/ledger';
import type { Collection, LedgerChange } from '@pachinko-ledger/core/schemas/ledger';

import type { Disk } from '@/storage/disk-interface';
import {
  CHUNK_RECORDS,
  chunkKey,
  encodeChunks,
  FORMAT_VERSION,
  POINTER_KEY,
  type Pointer,
  type StoredRecord,
} from '@/storage/ledger-format';
import type { Chunk, Layout } from '@/storage/ledger-load';

type Records = Record<Collection, ReadonlyMap<string, StoredRecord>>;

/** The chunks that a change makes stale, and the records that must be written in their place. */
const rewriteOf = (
  layout: Layout,
  before: Records,
  change: LedgerChange,
  collection: Collection
): { stale: Chunk[]; records: StoredRecord[] } => {
  const homes = layout.homes[collection];
  const puts = new Map<string, StoredRecord>(change.put?.[collection]?.map((put) => [put.id, put]));
  const removedIds = new Set(change.remove?.[collection]);
  const own = layout.chunks.filter((chunk) => chunk.collection === collection);
  const touched = new Set([...puts.keys(), ...removedIds].map((id) => homes.get(id)));
  const added = [...puts.values()].filter(({ id }) => !homes.has(id));
  const roomy = own.findLast(
    (chunk) => chunk.health === 'whole' && chunk.ids.length < CHUNK_RECORDS
  );

  if (added.length > 0) touched.add(roomy);
  // What was saved from a damaged chunk moves to a sound one at the first chance.
  const stale = own.filter((chunk) => touched.has(chunk) || chunk.health === 'damaged');
  const kept = stale.flatMap((chunk) =>
    chunk.ids
      .filter((id) => homes.get(id) === chunk && (puts.has(id) || !removedIds.has(id)))
      .map((id) => (puts.get(id) ?? before[collection].get(id)) as StoredRecord)
  );

  return { stale, records: kept.concat(added) };
};

/**
 * Writes new chunks, then switches the pointer: a failure at any point leaves the old ledger or
 * the new one. False means that another tab wrote first, and the ledger must be loaded again.
 */
export const saveChange = async (
  disk: Disk,
  layout: Layout,
  before: Records,
  change: LedgerChange
): Promise<boolean> => {
  // A failed attempt spends its revision too, so that no key is ever written twice.
  const revision = ++layout.revision;
  const stale = new Set<Chunk>();
  const fresh: Chunk[] = [];
  const values: [string, string][] = [];

  for (const collection of COLLECTIONS) {
    const rewrite = rewriteOf(layout, before, change, collection);

    rewrite.stale.forEach((chunk) => stale.add(chunk));
    encodeChunks(rewrite.records).forEach(({ ids, text }, index) => {
      const key = chunkKey(collection, revision, index);

      fresh.push({ key, collection, ids, health: 'whole' });
      values.push([key, text]);
    });
  }

  const keysOf = (health: Chunk['health']): string[] =>
    [...stale].filter((chunk) => chunk.health === health).map(({ key }) => key);
  const chunks = layout.chunks.filter((chunk) => !stale.has(chunk)).concat(fresh);
  const setAside = [...layout.setAside, ...keysOf('damaged')];

  if (layout.isPointerDamaged) {
    const key = `${POINTER_KEY}-damaged-${revision}`;

    values.push([key, layout.pointerText ?? '']);
    setAside.push(key);
  }
  const pointer: Pointer = {
    version: FORMAT_VERSION,
    revision,
    chunks: chunks.map(({ key }) => key),
    setAside,
  };
  const next = JSON.stringify(pointer);
  const isSwitched = await disk.switchPointer({
    pointerKey: POINTER_KEY,
    expected: layout.pointerText,
    next,
    values,
    staleKeys: keysOf('whole'),
  });
  if (!isSwitched) return false;

  for (const collection of COLLECTIONS) {
    change.remove?.[collection]?.forEach((id) => layout.homes[collection].delete(id));
  }
  for (const chunk of fresh)
    chunk.ids.forEach((id) => layout.homes[chunk.collection].set(id, chunk));
  Object.assign(layout, { pointerText: next, chunks, setAside, isPointerDamaged: false });
  return true;
};
