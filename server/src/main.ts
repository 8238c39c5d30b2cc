#!/usr/bin/env node
import { existsSync } from 'node:fs';

import { type Config, type Mode, readConfig } from './lib/config';
import { type Database, errorCodeOf } from './lib/database';
import { openEmbeddedDatabase } from './lib/embedded-database';
import { WEB_DIR } from './lib/paths';
import { openPostgresDatabase } from './lib/postgres-database';
import { Refusal } from './lib/refusal';
import { UsageError } from './lib/usage-error';
import { OPERATOR_COMMANDS, type OperatorTask, readOperatorTask } from './operator';
import { startServer } from './server';

const USAGE = [
  'Usage: pachinko-ledger [COMMAND]',
  '',
  ...[
    { name: '(none)', operands: '', summary: 'Serve the app and the API in development mode' },
    { name: 'serve', operands: '', summary: 'Serve them in production' },
    ...OPERATOR_COMMANDS,
  ].map(({ name, operands, summary }) => `  ${`${name} ${operands}`.padEnd(37)}${summary}`),
  '',
  'Settings come from the environment: PORT, DATA_DIR, DATABASE_URL and others (docs/server.md).',
  'On the embedded database, stop the server before a users, plans or memos command.',
].join('\n');

const now = (): Date => new Date();

const withDatabase = async (
  { databaseUrl, poolSize, dataDir }: Config,
  work: (database: Database) => Promise<void>
): Promise<void> => {
  const database = await (databaseUrl
    ? openPostgresDatabase(databaseUrl, poolSize)
    : openEmbeddedDatabase(dataDir));

  await work(database).finally(database.close);
};

const serve = async (mode: Mode): Promise<void> => {
  const config = readConfig(mode, process.env);
  if (mode === 'production' && !config.apple?.revocation) {
    console.error(
      'APPLE_PRIVATE_KEY is not set: deleting an account cannot revoke its Apple token.'
    );
  }

  await withDatabase(config, async (database) => {
    const server = await startServer({ config, database, now, webDir: WEB_DIR });
    const stopSignal = new Promise((resolve) =>
      process.on('SIGINT', resolve).on('SIGTERM', resolve)
    );
    console.log(`Pachinko Ledger is at ${server.url} (${mode} mode)`);

    await stopSignal;
    await server.stop();
  });
};

const operate = async (task: OperatorTask): Promise<void> => {
  const config = readConfig('development', process.env);
  if (!config.databaseUrl && !existsSync(config.dataDir)) {
    throw new UsageError(`No database in ${config.dataDir}. Set DATA_DIR or DATABASE_URL.`);
  }

  await withDatabase(config, async (database) => {
    for (const row of await task({ database, now })) console.log(row.join('\t'));
  });
};

const run = async (words: string[]): Promise<void> => {
  const line = words.join(' ');
  if (line === '') return serve('development');
  if (line === 'serve') return serve('production');
  if (['help', '--help', '-h'].includes(line)) return console.log(USAGE);

  const task = readOperatorTask(words);
  if (!task) throw new UsageError(USAGE);
  return operate(task);
};

try {
  await run(process.argv.slice(2));
} catch (error) {
  if (error instanceof UsageError || error instanceof Refusal) console.error(error.message);
  else if (errorCodeOf(error) === 'EADDRINUSE') console.error('The port is in use. Set PORT.');
  else console.error(error);

  process.exitCode = 1;
}
