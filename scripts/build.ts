// Rebuilds whichever part is stale. `npm run build -- server` (or `web`) looks at one part only.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { lock } from 'proper-lockfile';
import { glob } from 'tinyglobby';

import type { BuildPart } from './build-part';
import { serverPart } from './build-server';
import { webPart } from './build-web';

const COMMON_INPUTS = ['core/src/**', 'core/package.json', 'package-lock.json'];
const NEVER_INPUTS = [
  '**/node_modules/**',
  '**/testing/**',
  '**/fixtures/**',
  '**/*.test.*',
  '**/*.tsbuildinfo',
];

/** Contents decide, since a checkout or a copy changes times and nothing else. */
const hashInputs = async (part: BuildPart): Promise<string> => {
  const hash = createHash('sha256').update(part.settings ?? '');
  const paths = await glob([...COMMON_INPUTS, ...part.inputs], { ignore: NEVER_INPUTS });

  for (const path of paths.sort()) hash.update(`\0${path}\0`).update(await readFile(path));
  return hash.digest('hex');
};

const buildIfStale = async (part: BuildPart): Promise<void> => {
  const folder = `dist/${part.name}`;
  const marker = `${folder}.hash`;
  const hash = await hashInputs(part);
  if (existsSync(folder) && existsSync(marker) && (await readFile(marker, 'utf8')) === hash) return;

  console.error(`Building ${folder}`);
  const draft = `${folder}.draft`;
  await rm(draft, { recursive: true, force: true });
  await part.build(draft);

  await rm(marker, { force: true });
  await rm(folder, { recursive: true, force: true });
  await rename(draft, folder);
  await writeFile(marker, hash);
};

const names = process.argv.slice(2);
const parts = [serverPart, webPart].filter(({ name }) => !names.length || names.includes(name));
if (parts.length < names.length) throw new Error('The parts are "server" and "web".');

// Two exports in one checkout empty each other's generated styles.
await mkdir('dist', { recursive: true });
const release = await lock('dist', {
  lockfilePath: 'dist/.lock',
  retries: { forever: true, factor: 1, minTimeout: 500 },
});
try {
  for (const part of parts) await buildIfStale(part);
} finally {
  await release();
}
