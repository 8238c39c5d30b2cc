import {
  templateListSchema,
  templateSchema,
  type PublishRequest,
  type Template,
  type TemplateList,
} from '@pachinko-ledger/core/schemas/api/templates';

import { NO_CONTENT, request } from '@/api/client';

export const fetchTemplates = (machine: string, offset: number): Promise<TemplateList> =>
  request(templateListSchema, { url: '/templates', params: { machine, offset } });

export const postTemplate = (data: PublishRequest): Promise<Template> =>
  request(templateSchema, { method: 'POST', url: '/templates', data });

export const deleteTemplate = (id: string): Promise<unknown> =>
  request(NO_CONTENT, { method: 'DELETE', url: `/templates/${id}` });

export const postDownload = (id: string): Promise<Template> =>
  request(templateSchema, { method: 'POST', url: `/templates/${id}/downloads` });

export const postReport = (id: string): Promise<unknown> =>
  request(NO_CONTENT, { method: 'POST', url: `/templates/${id}/reports` });
