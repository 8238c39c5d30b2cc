import { z } from 'zod';

import {
  recordSchemas,
  type Collection,
  type Ledger,
  type LedgerChange,
  type RecordOf,
} from '../schemas/ledger';
import { stampSchema } from '../schemas/primitives';
import type { Session } from '../schemas/session';
import { FileRefusal } from './file-refusal';
import { COLLECTIONS, preferencesOf } from './ledger';
import { LIMITS } from './limits';
import { visitInSteps, writeInSteps, type Task } from './task';

const FORMAT = 'pachinko-ledger-backup';
export const BACKUP_VERSION = 1;

const headSchema = z.object({ format: z.literal(FORMAT), version: z.int().min(1) });
const bodySchema = z.object({
  createdAt: stampSchema,
  records: z.record(z.string(), z.custom<unknown[]>(Array.isArray)),
});

// Any other collection may be absent, so that a backup still opens once a later version adds one.
const REQUIRED: readonly Collection[] = ['sessions', 'stores', 'machines', 'storedEntries'];

export interface Backup {
  createdAt: number;
  ledger: Ledger;
}

type Sessions = Ledger['sessions'];

const hasLostPrevious = ({ id, previousId }: Session, sessions: Sessions): boolean =>
  previousId !== undefined && sessions.get(previousId)?.nextId !== id;

const hasLostNext = ({ id, nextId }: Session, sessions: Sessions): boolean =>
  nextId !== undefined && sessions.get(nextId)?.previousId !== id;

/** Without its tap log, which stays on the phone, or a link that a restore would refuse. */
const portable = (session: Session, sessions: Sessions): Session => {
  if (!session.logId && !session.previousId && !session.nextId) return session;
  const copy = { ...session };

  delete copy.logId;
  if (hasLostPrevious(session, sessions)) delete copy.previousId;
  if (hasLostNext(session, sessions)) delete copy.nextId;
  return copy;
};

/** One JSON document in pieces. Running counts must already be folded into the sessions. */
export function* writeBackup(ledger: Ledger, now: number): Task<string[]> {
  const pieces = [`{"format":"${FORMAT}","version":${BACKUP_VERSION},"createdAt":${now}`];

  for (const name of COLLECTIONS) {
    const line = (record: object): string =>
      JSON.stringify(name === 'sessions' ? portable(record as Session, ledger.sessions) : record);
    const runs = yield* writeInSteps<object>(
      [...ledger[name].values()],
      (run, start) => `${start === 0 ? '' : ','}\n${run.map(line).join(',\n')}`
    );

    pieces.push(`${name === COLLECTIONS[0] ? ',"records":{' : ','}\n"${name}":[`, ...runs, ']');
  }
  return [...pieces, '}}\n'];
}

const readRecordLists = (text: string): z.infer<typeof bodySchema> => {
  let document: unknown;
  try {
    document = JSON.parse(text.trimStart());
  } catch {
    throw new FileRefusal('notBackup');
  }

  const head = headSchema.safeParse(document).data;
  if (head && head.version > BACKUP_VERSION) throw new FileRefusal('newerVersion');

  const body = head && bodySchema.safeParse(document).data;
  if (!body || REQUIRED.some((name) => !body.records[name])) throw new FileRefusal('notBackup');
  if (Object.keys(body.records).some((name) => !COLLECTIONS.includes(name as Collection))) {
    throw new FileRefusal('newerVersion');
  }
  return body;
};

function* readCollection(name: Collection, list: unknown[]): Task<Map<string, { id: string }>> {
  const records = new Map<string, RecordOf<Collection>>();

  if (name === 'sessions' && list.length > LIMITS.sessions) {
    throw new FileRefusal('tooManySessions');
  }
  yield* visitInSteps(list, (item, index) => {
    const { data, error } = recordSchemas[name].safeParse(item);

    if (error) {
      const path = error.issues[0]?.path ?? [];

      throw new FileRefusal('badRecord', [`${name}[${index}]`, ...path].join('.'));
    }
    if (records.has(data.id)) throw new FileRefusal('duplicateId', `${name}[${index}]`);
    if ('logId' in data) delete data.logId;
    records.set(data.id, data);
  });
  return records;
}

/** Every linked session must be reached from the first of its moves: no loose end and no ring. */
const checkMoves = (sessions: Sessions): void => {
  const all = [...sessions.values()];
  const reached = new Set<string>();

  for (const first of all) {
    if (first.previousId) continue;
    let session = first;

    while (session.nextId && !hasLostNext(session, sessions)) {
      reached.add(session.nextId);
      session = sessions.get(session.nextId) as Session;
    }
  }
  const index = all.findIndex(
    (session) => hasLostNext(session, sessions) || (session.previousId && !reached.has(session.id))
  );

  if (index >= 0) throw new FileRefusal('brokenMove', `sessions[${index}]`);
};

/** Validates the whole file, and throws a `FileRefusal` at its first fault. */
export function* readBackup(text: string): Task<Backup> {
  const { createdAt, records } = readRecordLists(text);
  const collections: Partial<Record<Collection, ReadonlyMap<string, { id: string }>>> = {};

  for (const name of COLLECTIONS) {
    collections[name] = yield* readCollection(name, records[name] ?? []);
  }
  const ledger = collections as Ledger;

  checkMoves(ledger.sessions);
  return { createdAt, ledger };
}

/** Replaces all that `current` holds with the backup. */
export const restoreChange = (current: Ledger, { ledger }: Backup): LedgerChange => {
  const eachCollection = <Value>(valueOf: (name: Collection) => Value): Record<string, Value> =>
    Object.fromEntries(COLLECTIONS.map((name) => [name, valueOf(name)]));

  return {
    remove: eachCollection((name) =>
      [...current[name].keys()].filter((id) => !ledger[name].has(id))
    ),
    put: {
      ...eachCollection((name) => [...ledger[name].values()]),
      preferences: [{ ...preferencesOf(ledger), welcome: preferencesOf(current).welcome }],
      // A delete that is still to be sent must reach its groups, unless the backup undoes it.
      removals: [
        ...ledger.removals.values(),
        ...[...current.removals.values()].filter(({ id }) => !ledger.sessions.has(id)),
      ],
    },
  };
};

/** How many sessions a restore would drop or take back. Taps on a running count leave no stamp. */
export const sessionsLostTo = ({ ledger }: Backup, current: Ledger): number =>
  [...current.sessions.values()].filter(
    ({ id, updatedAt, logId }) => logId || updatedAt > (ledger.sessions.get(id)?.updatedAt ?? -1)
  ).length;
