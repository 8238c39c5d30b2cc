import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

import type { Listener } from './database';

const PROBE_MS = 10_000;
const FIRST_RETRY_MS = 100;
const LAST_RETRY_MS = 5000;

const connect = async (
  settings: pg.ClientConfig,
  channel: string,
  { onMessage }: Listener
): Promise<pg.Client> => {
  const client = new pg.Client({
    ...settings,
    application_name: 'pachinko-ledger-listener',
    query_timeout: PROBE_MS / 2,
  });
  const drop = (): void => void client.end();
  client.on('error', drop);
  client.on('notification', ({ payload }) => payload && onMessage(payload));

  try {
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  } catch (error) {
    drop();
    throw error;
  }

  // A connection that only listens would never notice that the network has dropped it.
  const probe = setInterval(() => client.query('select 1').catch(drop), PROBE_MS);
  return client.once('end', () => clearInterval(probe));
};

/** Listens on a connection of its own, and makes a new one whenever that is lost. */
export const listenToPostgres = async (
  settings: pg.ClientConfig,
  channel: string,
  listener: Listener
): Promise<() => Promise<void>> => {
  const stopping = new AbortController();
  const { signal } = stopping;
  let client = await connect(settings, channel, listener);

  const reconnect = async (): Promise<pg.Client> => {
    for (let delay = FIRST_RETRY_MS; ; delay = Math.min(delay * 2, LAST_RETRY_MS)) {
      await sleep(delay, undefined, { signal });
      const next = await connect(settings, channel, listener).catch(() => undefined);
      if (next) return next;
    }
  };

  const keepListening = async (): Promise<void> => {
    while (!signal.aborted) {
      // `once` rejects when the connection fails, and when listening is stopped.
      await once(client, 'end', { signal }).catch(() => undefined);
      client = await reconnect();
      listener.onResume();
    }
  };
  const listening = keepListening().catch((error: unknown) => {
    if (!signal.aborted) throw error;
  });

  return async () => {
    stopping.abort();
    await listening;
    await client.end();
  };
};
