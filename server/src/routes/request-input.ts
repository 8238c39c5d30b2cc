import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

import { Refusal } from '../lib/refusal';

const MESSAGE_LENGTH = 200;

/** Bodies are JSON, or empty under any content type. A refusal names the first bad field. */
export const registerRequestInput = (app: FastifyInstance): void => {
  const parseJson = app.getDefaultJsonParser('error', 'error');

  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : void parseJson(request, body, done))
  );
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_, body, done) =>
    done(body.length === 0 ? null : new Refusal('unsupported_media_type'))
  );

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    const { data, error } = schema.safeParse(input);
    const [issue] = error?.issues ?? [];
    if (!issue) return { value: data };

    const message = `${[httpPart, ...issue.path].join('.')}: ${issue.message}`;
    return { error: new Refusal('invalid_request', { message: message.slice(0, MESSAGE_LENGTH) }) };
  });
};
