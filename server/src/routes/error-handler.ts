import {
  API_ERRORS,
  type ApiError,
  type ErrorCode,
} from '@pachinko-ledger/core/schemas/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';

import { Refusal } from '../lib/refusal';

const CODES_BY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'body_too_large',
  415: 'unsupported_media_type',
};

/** Fastify's own errors keep their meaning, but none of their text. */
const asRefusal = (error: FastifyError | Refusal): Refusal => {
  if (error instanceof Refusal) return error;

  const status = error.statusCode ?? 500;
  return new Refusal(
    status >= 500 ? 'internal_error' : (CODES_BY_STATUS[status] ?? 'invalid_request')
  );
};

export const createErrorHandler =
  (now: () => Date) =>
  (error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void => {
    const { code, message, details } = asRefusal(error);
    if (code === 'internal_error') request.log.error({ err: error }, 'The request failed');

    const [status] = API_ERRORS[code];
    const body: ApiError = {
      timestamp: now().toISOString(),
      status,
      error: STATUS_CODES[status] ?? '',
      code,
      message,
    };
    void reply.code(status).send({ ...body, ...details });
  };
