import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../lib/refusal';
import { identify } from '../services/auth-service';
import type { Deps } from '../services/deps';

declare module 'fastify' {
  interface FastifyRequest {
    /** Empty when a route that needs no token is called without one. */
    callerId: string;
  }
}

export const bearerToken = ({ headers }: FastifyRequest): string =>
  /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

/** Finds the caller before the body is read. */
export const registerCallerLookup = (api: FastifyInstance, deps: Deps): void => {
  api.decorateRequest('callerId', '');

  api.addHook('onRequest', async (request, reply) => {
    const token = bearerToken(request);
    const isPublic = request.routeOptions.schema?.security?.length === 0;

    reply.header('cache-control', 'no-store');
    if (token && !isPublic) request.callerId = (await identify(deps, token)) ?? '';
  });
};

export const registerBearerCheck = (api: FastifyInstance): void => {
  api.addHook('onRequest', (request, _, done) => {
    const security = request.routeOptions.schema?.security;
    const isNeeded = !security || (security.length > 0 && bearerToken(request) !== '');

    done(isNeeded && !request.callerId ? new Refusal('unauthorized') : undefined);
  });
};
