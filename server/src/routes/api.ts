import {
  API_ERRORS,
  apiErrorSchema,
  type ErrorCode,
} from '@pachinko-ledger/core/schemas/api/errors';
import type { FastifyBaseLogger, FastifyInstance, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { z } from 'zod';

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const BODY_LIMIT_BYTES = 32 * 1024;
/** Holds a session at every one of its limits. */
export const PLAY_BODY_LIMIT_BYTES = 1024 * 1024;

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

/** OpenAPI's `security` also decides who may call. Without one, a route needs a token. */
export const PUBLIC = { security: [] };
export const TOKEN_OPTIONAL = { security: [{}, { bearer: [] }] as Record<string, string[]>[] };

/** A route's failures by status, besides those that any route may have. */
export const failures = (...codes: ErrorCode[]): object => {
  const statusOf = (code: ErrorCode): number => API_ERRORS[code][0];
  const describe = (status: number): z.ZodType =>
    apiErrorSchema.describe(codes.filter((code) => statusOf(code) === status).join(', '));

  return {
    ...Object.fromEntries(codes.map((code) => [statusOf(code), describe(statusOf(code))])),
    default: apiErrorSchema.describe(
      'invalid_request, unauthorized, body_too_large, unsupported_media_type, rate_limited, internal_error'
    ),
  };
};

/** For an action under `groupRights`. */
export const groupFailures = (...codes: ErrorCode[]): object =>
  failures('group_not_found', 'forbidden', 'group_read_only', ...codes);
