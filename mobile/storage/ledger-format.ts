import { COLLECTIONS } from '@pachinko-ledger/core/rules/ledger';
import type { Collection } from '@pachinko-ledger/core/schemas/ledger';

export const FORMAT_VERSION = 1;
export const POINTER_KEY = 'ledger/pointer';
export const CHUNK_RECORDS = 100;
// Android cannot read back a value over 2 MB, and a character takes up to three bytes.
const CHUNK_LENGTH = 300_000;

export interface StoredRecord {
  id: string;
}

/** Names the chunks that are the ledger, and the damaged values kept beside it. */
export interface Pointer {
  version: number;
  revision: number;
  chunks: string[];
  setAside: string[];
}

export const chunkKey = (collection: Collection, revision: number, index: number): string =>
  `ledger/${collection}/${revision}-${index}`;

export const parseChunkKey = (
  key: string
): { collection: Collection; revision: number } | undefined => {
  const [, name, revision] = /^ledger\/(\w+)\/(\d+)-\d+$/.exec(key) ?? [];
  const collection = COLLECTIONS.find((known) => known === name);

  return collection && { collection, revision: Number(revision) };
};

type Fields = Record<string, unknown>;

/** Undefined unless the text is a JSON object. */
export const parseFields = (text: string | undefined): Fields | undefined => {
  try {
    const value: unknown = JSON.parse(text ?? '');

    return typeof value === 'object' && value !== null ? (value as Fields) : undefined;
  } catch {
    return undefined;
  }
};

const isNewer = (fields: Fields | undefined): boolean => Number(fields?.version) > FORMAT_VERSION;

export const decodePointer = (text: string | undefined): Pointer | 'newer' | undefined => {
  const fields = parseFields(text);
  if (isNewer(fields)) return 'newer';

  const isWhole =
    fields?.version === FORMAT_VERSION &&
    Number.isInteger(fields.revision) &&
    Array.isArray(fields.setAside) &&
    Array.isArray(fields.chunks) &&
    fields.chunks.every((key) => parseChunkKey(String(key)));

  return isWhole ? (fields as unknown as Pointer) : undefined;
};

const isRate = (rate: unknown): boolean =>
  Number((rate as Fields | null)?.units) > 0 && Number((rate as Fields).yen) > 0;

// Records were validated when saved, so loading checks only what sums and lists would trip over.
const SHAPES: Partial<Record<Collection, (record: Fields) => boolean>> = {
  sessions: (session) =>
    typeof session.date === 'string' &&
    typeof session.investYen === 'number' &&
    typeof session.investStored === 'number' &&
    typeof session.carriedIn === 'number' &&
    typeof session.outUnits === 'number' &&
    typeof session.carriedOut === 'number' &&
    typeof session.deposit === 'number' &&
    (session.gameType === 'slot' || session.gameType === 'pachinko') &&
    isRate(session.lend) &&
    isRate(session.exchange) &&
    Array.isArray(session.tags) &&
    Array.isArray(session.memo),
  stores: (store) => typeof store.name === 'string' && Array.isArray(store.corners),
  machines: (machine) => typeof machine.name === 'string',
  storedEntries: (entry) => typeof entry.units === 'number',
};

/** One record a line, so that damage to a chunk costs only the lines that it touches. */
export const encodeChunks = (records: StoredRecord[]): { ids: string[]; text: string }[] => {
  const groups: { ids: string[]; lines: string[]; length: number }[] = [];

  for (const record of records) {
    const line = JSON.stringify(record);
    let group = groups.at(-1);

    if (!group || group.ids.length === CHUNK_RECORDS || group.length + line.length > CHUNK_LENGTH) {
      group = { ids: [], lines: [], length: 0 };
      groups.push(group);
    }
    group.ids.push(record.id);
    group.lines.push(line);
    group.length += line.length;
  }
  return groups.map(({ ids, lines }) => ({
    ids,
    text: `{"version":${FORMAT_VERSION},"records":[\n${lines.join(',\n')}\n]}`,
  }));
};

/** `unread` is missing, unreadable or newer; `damaged` gave up the records that were still whole. */
export type ChunkHealth = 'whole' | 'damaged' | 'unread';

export const decodeChunk = (
  collection: Collection,
  text: string | undefined
): { records: StoredRecord[]; health: ChunkHealth } => {
  const fields = parseFields(text);
  if (text === undefined || isNewer(fields)) return { records: [], health: 'unread' };

  const listed: unknown[] | undefined = Array.isArray(fields?.records) ? fields.records : undefined;
  const candidates = listed ?? text.split('\n').map((line) => parseFields(line.replace(/,$/, '')));
  const hasShape = SHAPES[collection];
  const records = candidates.filter(
    (record): record is StoredRecord =>
      typeof (record as Fields | null)?.id === 'string' && (hasShape?.(record as Fields) ?? true)
  );

  return { records, health: records.length === listed?.length ? 'whole' : 'damaged' };
};
