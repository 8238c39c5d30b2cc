import { API_ERRORS, type ErrorCode } from '@pachinko-ledger/core/schemas/api/errors';

/** A request that is turned down. It rolls back the transaction that it is thrown in. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    /** Further fields for the error body. */
    readonly details: object = {}
  ) {
    super(API_ERRORS[code][1]);
  }
}

export const orRefuse = <T>(value: T | undefined, code: ErrorCode): T => {
  if (value === undefined) throw new Refusal(code);
  return value;
};
