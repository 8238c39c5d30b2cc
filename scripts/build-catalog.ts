import { readFile, rename, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import {
  listedMachineSchema,
  listedStoreSchema,
  spellingsSchema,
} from '@pachinko-ledger/core/schemas/catalog';
import { z } from 'zod';

import { machineAsset, storeAsset } from './catalog/assets';
import { assignIds, type Identified, type IdRules, type Row } from './catalog/assign-ids';
import { createRespell } from './catalog/respell';

const USAGE = 'npm run catalog -- [--machines FILE] [--stores FILE] [--dir DATA_FOLDER]';
const SHOWN_LINES = 20;

const excerpt = (lines: string[]): string[] =>
  lines.length > SHOWN_LINES
    ? [...lines.slice(0, SHOWN_LINES), `  and ${lines.length - SHOWN_LINES} more`]
    : lines;

const readJson = async <T>(file: string, schema: z.ZodType<T>): Promise<T> => {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  const { data, error } = schema.safeParse(JSON.parse(text));

  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => {
    const place = path.map((step, depth) =>
      depth === 0 && typeof step === 'number' ? `row ${step + 1}` : String(step)
    );

    return `  ${place.join(' ') || 'list'}: ${message}`;
  });

  throw new Error([`${file} is not valid:`, ...excerpt(problems)].join('\n'));
};

const describeUpdate = (current: Row[], next: Row[]): string[] => {
  const before = new Map(current.map((row) => [row.id, row.name]));
  const nextIds = new Set(next.map((row) => row.id));
  const dropped = current.filter(({ id }) => !nextIds.has(id));
  const added = next.filter(({ id }) => !before.has(id));
  const renamed = next.filter(({ id, name }) => (before.get(id) ?? name) !== name);

  return [
    `${next.length} entries: ${added.length} added, ${renamed.length} renamed, ${dropped.length} dropped`,
    ...excerpt(added.map(({ name }) => `  added ${name}`)),
    ...excerpt(renamed.map(({ id, name }) => `  renamed ${before.get(id)} to ${name}`)),
    ...excerpt(dropped.map(({ id, name }) => `  dropped ${name} (${id})`)),
  ];
};

const readList = async <T extends Row>(
  keptFile: string,
  replacement: string | undefined,
  rowSchema: z.ZodType<T>,
  rules: IdRules<T>
): Promise<{ rows: Identified<T>[]; report: string }> => {
  const current = await readJson(keptFile, z.array(rowSchema));
  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  const given = replacement && resolve(process.env.INIT_CWD ?? '', replacement);
  const next = given ? await readJson(given, z.array(rowSchema).min(1)) : current;
  const rows = assignIds(next, current, rules);

  return { rows, report: describeUpdate(current, rows).join('\n') };
};

/** One row a line, so that an update reads well as a diff. */
const writeRows = async (file: string, rows: unknown[]): Promise<void> => {
  await writeFile(`${file}.new`, `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
  await rename(`${file}.new`, file);
};

const buildCatalog = async (): Promise<void> => {
  const { values } = parseArgs({
    options: {
      machines: { type: 'string' },
      stores: { type: 'string' },
      dir: {
        type: 'string',
        default: fileURLToPath(new URL('../mobile/assets/data', import.meta.url)),
      },
    },
  });
  const source = (name: string): string => join(values.dir, 'source', name);

  const machines = await readList(source('machines.json'), values.machines, listedMachineSchema, {
    prefix: 'm',
    scopeOf: (row) => row.gameType,
  });
  const stores = await readList(source('stores.json'), values.stores, listedStoreSchema, {
    prefix: 's',
    scopeOf: (row) => row.prefecture + row.city,
  });
  const respell = await createRespell(await readJson(source('spellings.json'), spellingsSchema));
  const files: [string, unknown[]][] = [
    [source('machines.json'), machines.rows],
    [source('stores.json'), stores.rows],
    [join(values.dir, 'machines.json'), machineAsset(machines.rows, respell)],
    [join(values.dir, 'stores.json'), storeAsset(stores.rows, respell)],
  ];

  for (const [file, rows] of files) await writeRows(file, rows);
  console.log(`Machines, ${machines.report}\nStores, ${stores.report}`);
};

buildCatalog().catch((error: Error) => {
  console.error(`${error.message}\nUsage: ${USAGE}`);
  process.exitCode = 1;
});
