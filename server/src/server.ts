import websocket from '@fastify/websocket';
import { HEARTBEAT_MS } from '@pachinko-ledger/core/rules/socket';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';

import { createAppleClient } from './clients/apple-client';
import type { Config } from './lib/config';
import type { Database } from './lib/database';
import { loggerOptions, type LogStream } from './lib/logging';
import { Refusal } from './lib/refusal';
import { type Delivery, NOTICE_CHANNEL } from './realtime/notices';
import { createSocketHub } from './realtime/socket-hub';
import { BODY_LIMIT_BYTES } from './routes/api';
import { registerApiRoutes } from './routes/api-routes';
import { createErrorHandler } from './routes/error-handler';
import { registerLocalOnly } from './routes/local-only';
import { registerRequestInput } from './routes/request-input';
import { isPageRequest, registerWebApp } from './routes/web-app';
import { identify } from './services/auth-service';
import type { Deps } from './services/deps';

const REQUEST_TIMEOUT_MS = 60_000;
const SHUTDOWN_GRACE_MS = 3000;

export interface ServerOptions {
  config: Config;
  database: Database;
  now: () => Date;
  webDir?: string;
  appleOrigin?: string;
  heartbeatMs?: number;
  logStream?: LogStream;
}

export interface RunningServer {
  url: string;
  /** Finishes the requests under way and closes the sockets. The database stays open. */
  stop: () => Promise<void>;
}

const closeWithin = async (app: FastifyInstance, graceMs: number): Promise<void> => {
  const impatience = setTimeout(() => {
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, graceMs);

  await app.close().finally(() => clearTimeout(impatience));
};

export const startServer = async (options: ServerOptions): Promise<RunningServer> => {
  const { config, database, now, webDir, heartbeatMs = HEARTBEAT_MS } = options;
  const handleError = createErrorHandler(now);
  const app = Fastify({
    logger: loggerOptions(config.logLevel, options.logStream),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustProxy,
    return503OnClosing: false,
    frameworkErrors: handleError,
  });

  const deps: Deps = {
    mode: config.mode,
    database,
    now,
    apple: config.apple && createAppleClient(config.apple, now, options.appleOrigin),
    warn: (err, message) => app.log.warn({ err }, message),
  };
  const hub = createSocketHub((token) => identify(deps, token));

  registerRequestInput(app);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) => {
    if (!webDir || !isPageRequest(request)) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });

  await app.register(websocket, {
    options: { maxPayload: 1024 },
    errorHandler: (_, socket) => socket.terminate(),
  });
  if (config.mode === 'development') await registerLocalOnly(app);
  if (webDir) await registerWebApp(app, webDir);
  await app.register((api) => registerApiRoutes(api.withTypeProvider(), deps, hub, heartbeatMs));

  const stopListening = await database.listen(NOTICE_CHANNEL, {
    onMessage: (payload) => hub.deliver(JSON.parse(payload) as Delivery),
    onResume: () => {
      app.log.warn('Listening to the database again');
      void hub.resume();
    },
  });
  const stop = (): Promise<void> => closeWithin(app, SHUTDOWN_GRACE_MS).finally(stopListening);

  try {
    return { url: await app.listen({ host: config.host, port: config.port }), stop };
  } catch (error) {
    await stop();
    throw error;
  }
};
