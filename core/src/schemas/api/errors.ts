import { z } from 'zod';

import { momentSchema } from './common';

/** Every error code, with its HTTP status and English message. The app words its own by code. */
export const API_ERRORS = {
  invalid_request: [400, 'The request is malformed or out of range'],
  not_record_only: [400, 'A public memo may only name what is counted or noted'],
  /** The only 401: the token is missing, unknown or revoked. Return to Sign-in. */
  unauthorized: [401, 'Sign in again'],
  apple_token_refused: [403, 'The Apple identity token was refused'],
  local_only: [403, 'Development mode answers local requests only'],
  forbidden: [403, 'Your role does not allow this'],
  plan_required: [403, 'Admins need the permissioned-groups plan'],
  /** Creating or joining past the plan's limit: open the Plans screen. */
  group_limit_reached: [403, 'You are in as many groups as your plan allows'],
  group_read_only: [403, 'This group is over your plan’s limit and is read-only'],
  group_full: [403, 'This group has as many members as it can hold'],
  storage_full: [403, 'This account holds as many records as it can'],
  purchase_unavailable: [403, 'Purchase is unavailable'],
  not_found: [404, 'No such route'],
  /** Also the answer to anyone who is not a member. */
  group_not_found: [404, 'Group not found'],
  account_not_found: [404, 'Account not found'],
  member_not_found: [404, 'Member not found'],
  session_not_found: [404, 'Session not found'],
  joint_play_not_found: [404, 'Joint play not found'],
  template_not_found: [404, 'Memo not found'],
  code_not_found: [404, 'Code not found'],
  /** The body also holds the newer `copy`. */
  stale_write: [409, 'A newer copy is stored'],
  id_taken: [409, 'This id is already in use'],
  code_expired: [410, 'Code expired'],
  body_too_large: [413, 'The request is too large'],
  unsupported_media_type: [415, 'Send JSON'],
  too_many_wrong_codes: [429, 'Too many wrong codes: try again in an hour'],
  /** Retry after the seconds in the Retry-After header. */
  rate_limited: [429, 'Too many requests'],
  internal_error: [500, 'The server failed'],
  apple_unavailable: [503, 'Sign in with Apple is unavailable'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof API_ERRORS;
export const errorCodeSchema = z.enum(Object.keys(API_ERRORS) as [ErrorCode, ...ErrorCode[]]);

/** The body of every reply from 400 up. */
export const apiErrorSchema = z.object({
  timestamp: momentSchema,
  status: z.int(),
  /** The HTTP reason phrase. */
  error: z.string(),
  code: errorCodeSchema,
  message: z.string(),
});
export type ApiError = z.infer<typeof apiErrorSchema>;
