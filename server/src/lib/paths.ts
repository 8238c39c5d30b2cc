import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const beside = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

// The bundle is dist/server/bin/main.js, with its migrations one folder up and the app beside it.
const isBundle = existsSync(beside('../migrations'));

export const MIGRATIONS_DIR = beside(isBundle ? '../migrations' : '../../migrations');
/** Run from source, the server leaves the app to Metro. */
export const WEB_DIR = isBundle ? beside('../../web') : undefined;
