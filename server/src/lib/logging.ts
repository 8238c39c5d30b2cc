import type { FastifyRequest, FastifyServerOptions } from 'fastify';

import { errorCodeOf } from './database';

export interface LogStream {
  write: (line: string) => void;
}

/** A failed query's message holds its parameters, so only the kind and the place are kept. */
const describeError = (error: Error): { type: string; message: string; stack: string } => ({
  type: error.constructor.name,
  message: errorCodeOf(error) ?? '',
  stack: error.stack?.slice(error.stack.indexOf(error.message) + error.message.length).trim() ?? '',
});

/** Logs name the route's pattern, never a URL, header or body. */
export const loggerOptions = (
  level: string,
  stream?: LogStream
): FastifyServerOptions['logger'] => ({
  level,
  stream,
  serializers: {
    req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
    err: describeError,
  },
});
