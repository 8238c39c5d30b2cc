import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';

import { type BuildPart, EXPO_ENV } from './build-part';

// Quality 11 takes twenty times as long, for a tenth less.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 8 } };

const precompress = async (path: string): Promise<void> => {
  const bytes = await readFile(path);

  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
};

export const webPart: BuildPart = {
  name: 'web',
  inputs: [
    'mobile/**',
    'mobile/.env*',
    '!mobile/{ios,android,dist,coverage,targets,swift-tests}/**',
    'scripts/build-web.ts',
  ],
  settings: JSON.stringify(
    Object.entries(process.env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort()
  ),
  build: async (folder) => {
    // Its output goes to stderr, since `npm pack` prints the tarball's name on stdout.
    const expo = spawn('expo', ['export', '--platform', 'web', '--output-dir', resolve(folder)], {
      cwd: 'mobile',
      env: { ...process.env, ...EXPO_ENV, NODE_ENV: 'production' },
      stdio: ['ignore', process.stderr, process.stderr],
    });
    const [code] = await once(expo, 'exit');
    if (code !== 0) throw new Error('The web export failed.');

    const paths = await glob(`${folder}/**/*.{js,css,html,json,svg,ttf}`);
    await Promise.all(paths.map(precompress));
  },
};
