import { createHash } from 'node:crypto';

import type { CappedStamp } from '../repositories/tables/records';

const REMEMBERED_CAPS = 16;

export interface Stamped {
  updatedAt: number;
  cappedStamps: CappedStamp[];
}

export const NEVER_STAMPED: Stamped = { updatedAt: -1, cappedStamps: [] };

/**
 * The stamp that a request counts under: its own, capped at the server's time, or at just past the
 * stored copy if that is as late. A capped request is remembered, because a resend would otherwise
 * be capped anew and beat whatever was written in between.
 */
export const settleStamp = (
  stored: Stamped,
  writerId: string,
  request: { updatedAt: number },
  now: Date
): Stamped => {
  const { cappedStamps } = stored;
  const digest = createHash('sha256')
    .update(writerId + JSON.stringify(request))
    .digest('base64url')
    .slice(0, 16);

  const remembered = cappedStamps.find(([known]) => known === digest);
  if (remembered) return { updatedAt: remembered[1], cappedStamps };

  const cap = Math.max(now.getTime(), stored.updatedAt + 1);
  if (request.updatedAt <= cap) return { updatedAt: request.updatedAt, cappedStamps };

  return {
    updatedAt: cap,
    cappedStamps: [...cappedStamps.slice(1 - REMEMBERED_CAPS), [digest, cap]],
  };
};
