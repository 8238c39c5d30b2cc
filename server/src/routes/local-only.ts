import cors from '@fastify/cors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../lib/refusal';

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;
const PROXY_HEADERS = ['forwarded', 'via', 'x-forwarded-for', 'x-forwarded-host', 'x-real-ip'];

const isLocal = ({ headers }: FastifyRequest): boolean =>
  LOCAL_ORIGIN.test(`http://${headers.host}`) &&
  (headers.origin === undefined || LOCAL_ORIGIN.test(headers.origin)) &&
  PROXY_HEADERS.every((name) => headers[name] === undefined);

/** Anyone can sign in as anyone in development mode, so no proxy or other site may reach it. */
export const registerLocalOnly = async (app: FastifyInstance): Promise<void> => {
  app.addHook('onRequest', (request, _, done) =>
    done(isLocal(request) ? undefined : new Refusal('local_only'))
  );

  // Metro serves the app from another local port.
  await app.register(cors, {
    origin: LOCAL_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 600,
  });
};
