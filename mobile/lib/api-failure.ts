import type { ErrorCode } from '@pachinko-ledger/core/schemas/api/errors';

/** The server's own codes, and the ways in which a call gets no answer that can be used. */
export type FailureCode = ErrorCode | 'unreachable' | 'bad_reply' | 'no_server';

/** What every failed call rejects with. */
export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    /** Set only when the server itself refused, and not a proxy or a Wi-Fi portal. */
    readonly status?: number,
    readonly body?: unknown
  ) {
    super(code);
  }
}

export const failureCode = (error: unknown): FailureCode | undefined =>
  error instanceof ApiFailure ? error.code : undefined;

/** The server understood the call and said no, so sending it again would change nothing. */
export const isRefusal = (error: unknown): error is ApiFailure =>
  error instanceof ApiFailure &&
  error.status !== undefined &&
  error.status < 500 &&
  error.code !== 'rate_limited' &&
  error.code !== 'unauthorized';
