import swagger from '@fastify/swagger';
import { healthSchema } from '@pachinko-ledger/core/schemas/api/common';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Deps } from '../services/deps';
import { checkHealth } from '../services/health-service';
import { type Api, failures, PUBLIC } from './api';

/** Comes before the other routes, as OpenAPI describes only those added after it. */
export const registerMetaRoutes = async (api: Api, deps: Deps): Promise<void> => {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pachinko Ledger', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
  });

  api.get('/openapi.json', { schema: { ...PUBLIC, hide: true } }, () => api.swagger());

  api.get(
    '/health',
    {
      config: { pace: 'unlimited' },
      logLevel: 'error',
      schema: {
        ...PUBLIC,
        summary: 'Whether the database answers',
        response: { 200: healthSchema, ...failures() },
      },
    },
    () => checkHealth(deps)
  );
};
