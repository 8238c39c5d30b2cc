import { build } from 'esbuild';
import { cp } from 'node:fs/promises';

import type { BuildPart } from './build-part';

export const serverPart: BuildPart = {
  name: 'server',
  inputs: ['server/{src,migrations}/**', 'server/package.json', 'scripts/build-server.ts'],
  build: async (folder) => {
    await build({
      entryPoints: ['server/src/main.ts'],
      outfile: `${folder}/bin/main.js`,
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      // PGlite reads its WebAssembly from its own folder, so it stays a dependency.
      external: ['@electric-sql/pglite', 'pg-native'],
      // The bundled CommonJS libraries call `require`.
      banner: {
        js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
      },
      logLevel: 'warning',
    });
    await cp('server/migrations', `${folder}/migrations`, { recursive: true });
  },
};
