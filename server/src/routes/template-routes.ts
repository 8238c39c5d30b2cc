import { idParamsSchema } from '@pachinko-ledger/core/schemas/api/common';
import {
  publishRequestSchema,
  templateListSchema,
  templateQuerySchema,
  templateSchema,
} from '@pachinko-ledger/core/schemas/api/templates';

import type { Deps } from '../services/deps';
import {
  downloadTemplate,
  listTemplates,
  publishTemplate,
  reportTemplate,
  unpublishTemplate,
} from '../services/template-service';
import { type Api, failures, NO_CONTENT, TOKEN_OPTIONAL } from './api';

export const registerTemplateRoutes = (api: Api, deps: Deps): void => {
  api.get(
    '/templates',
    {
      schema: {
        ...TOKEN_OPTIONAL,
        summary: 'A machine’s public memos',
        querystring: templateQuerySchema,
        response: { 200: templateListSchema, ...failures() },
      },
    },
    ({ callerId, query }) => listTemplates(deps, callerId || undefined, query)
  );

  api.post(
    '/templates',
    {
      schema: {
        summary: 'Publish a memo',
        body: publishRequestSchema,
        response: { 201: templateSchema, ...failures('not_record_only', 'storage_full') },
      },
    },
    ({ callerId, body }, reply) => {
      reply.code(201);
      return publishTemplate(deps, callerId, body);
    }
  );

  api.delete(
    '/templates/:id',
    {
      schema: {
        summary: 'Unpublish one’s own memo',
        params: idParamsSchema,
        response: { ...NO_CONTENT, ...failures('template_not_found') },
      },
    },
    async ({ callerId, params }, reply) => {
      await unpublishTemplate(deps, callerId, params.id);
      reply.code(204);
    }
  );

  api.post(
    '/templates/:id/downloads',
    {
      schema: {
        ...TOKEN_OPTIONAL,
        summary: 'Fetch a memo and count the download',
        params: idParamsSchema,
        response: { 200: templateSchema, ...failures('template_not_found') },
      },
    },
    ({ callerId, params }) => downloadTemplate(deps, callerId || undefined, params.id)
  );

  api.post(
    '/templates/:id/reports',
    {
      schema: {
        summary: 'Report a memo',
        params: idParamsSchema,
        response: { ...NO_CONTENT, ...failures('template_not_found', 'forbidden') },
      },
    },
    async ({ callerId, params }, reply) => {
      await reportTemplate(deps, callerId, params.id);
      reply.code(204);
    }
  );
};
