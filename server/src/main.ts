#!/usr/bin/env node
import Fastify from 'fastify';
import { fileURLToPath } from 'node:url';

import { isPageRequest, registerWebApp } from './routes/web-app';

const app = Fastify({ forceCloseConnections: true });

await registerWebApp(app, fileURLToPath(new URL('../../web', import.meta.url)));
app.get('/health', () => ({ status: 'ok' }));
app.setNotFoundHandler((request, reply) =>
  isPageRequest(request)
    ? reply.sendFile('index.html')
    : reply.code(404).send({ code: 'not_found', message: 'Not found' })
);

const url = await app.listen({ host: '127.0.0.1', port: Number(process.env.PORT ?? 8080) });
console.log(`Pachinko Ledger is at ${url}`);
