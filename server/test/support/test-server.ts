// A real server on loopback, in the test's own process. Browser tests import it too.
import type { Product } from '@pachinko-ledger/core/schemas/api/plans';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { type Config, readConfig } from '../../src/lib/config';
import { type RunningServer, type ServerOptions, startServer } from '../../src/server';
import { endPlan, grantPlan } from '../../src/services/plan-service';
import { createApiClient, signInByName } from './api-client';
import { openTestDatabase } from './test-database';

export { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time';

const BUILT_APP = fileURLToPath(new URL('../../../dist/web', import.meta.url));

/** Runs with `source`, and can be put forward. */
export const createClock = (source = Date.now) => {
  let offset = 0;

  return { now: () => source() + offset, advance: (ms: number) => void (offset += ms) };
};

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'config' | 'now'>> {
  config?: Partial<Config>;
  /** Any free one by default. */
  port?: number;
  clock?: ReturnType<typeof createClock>;
  /** Serves the web app that `npm run build` made. */
  isServingApp?: boolean;
}

export const startTestServer = async (options: TestServerOptions = {}) => {
  const { clock = createClock(), port = 0 } = options;
  const database = options.database ?? (await openTestDatabase());
  const storage = { database, now: () => new Date(clock.now()) };
  const config = { ...readConfig('development', {}), port, logLevel: 'error', ...options.config };
  const webDir = options.isServingApp ? BUILT_APP : options.webDir;

  const listen = () => startServer({ ...options, ...storage, config, webDir });
  let running: RunningServer | undefined = await listen();
  const { url } = running;
  config.port = Number(new URL(url).port);

  const start = async () => void (running ??= await listen());
  const stop = async () => {
    await running?.stop();
    running = undefined;
    // Lets this process's HTTP clients see their kept-alive connections end.
    await sleep(20);
  };

  return {
    url,
    clock,
    storage,
    /** `stop` and `start` keep the address and the data. */
    stop,
    start,
    restart: () => stop().then(start),
    close: () => stop().then(() => (options.database ? undefined : database.close())),
    signedOut: createApiClient(url),
    /** The same name is the same user as in the app, so this also finds a browser's user id. */
    signIn: (displayName?: string) => signInByName(url, displayName),
    grantPlan: (userId: string, product: Product, days = 30) =>
      grantPlan(storage, userId, product, days),
    endPlan: (userId: string, product: Product) => endPlan(storage, userId, product),
  };
};

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
