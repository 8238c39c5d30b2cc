import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../lib/refusal';
import { MINUTE_MS } from '../lib/time';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** `sync` routes have an allowance of their own, which a phone's backlog does not use up. */
    pace?: 'sync' | 'unlimited';
  }
}

const PER_MINUTE = { sync: 30_000, signedIn: 1200, signedOut: 600 };

/** Counts by account, or by address for a caller who has none. Each instance counts for itself. */
export const registerRateLimits = async (api: FastifyInstance): Promise<void> => {
  await api.register(rateLimit, { global: false, timeWindow: MINUTE_MS });

  const byAccount = { keyGenerator: ({ callerId }: FastifyRequest) => callerId };
  const sync = api.createRateLimit({ ...byAccount, max: PER_MINUTE.sync });
  const signedIn = api.createRateLimit({ ...byAccount, max: PER_MINUTE.signedIn });
  const signedOut = api.createRateLimit({ max: PER_MINUTE.signedOut });

  api.addHook('onRequest', async (request, reply) => {
    const { pace } = request.routeOptions.config;
    if (pace === 'unlimited') return;

    const forAccount = pace === 'sync' ? sync : signedIn;
    const usage = await (request.callerId ? forAccount : signedOut)(request);
    if (usage.isAllowed || !usage.isExceeded) return;

    reply.header('retry-after', usage.ttlInSeconds);
    throw new Refusal('rate_limited');
  });
};
