import {
  jointPlaySchema,
  type JointPlay,
  type JointPlayRequest,
} from '@pachinko-ledger/core/schemas/api/joint-plays';
import {
  changesSchema,
  shareReplySchema,
  storeCopySchema,
  type Changes,
  type ShareReply,
  type ShareRequest,
  type StoreCopy,
} from '@pachinko-ledger/core/schemas/api/shares';
import type { Store } from '@pachinko-ledger/core/schemas/store';

import { NO_CONTENT, type Requester } from '@/api/client';

import { ApiFailure, failureCode } from '@/lib/api-failure';

// These take their requester, which is bound to one account's token.

/** A 409 is an answer too: it holds the copy that won. */
export const putShare = async (
  request: Requester,
  id: string,
  data: ShareRequest
): Promise<ShareReply & { isStale?: true }> => {
  try {
    return await request(shareReplySchema, { method: 'PUT', url: `/sessions/${id}/share`, data });
  } catch (error) {
    if (!(error instanceof ApiFailure) || error.code !== 'stale_write') throw error;
    const reply = shareReplySchema.safeParse(error.body).data;

    if (!reply) throw new ApiFailure('bad_reply');
    return { ...reply, isStale: true };
  }
};

export const deleteShare = (request: Requester, id: string): Promise<unknown> =>
  request(NO_CONTENT, { method: 'DELETE', url: `/sessions/${id}` });

export const putJointPlay = (
  request: Requester,
  id: string,
  data: JointPlayRequest
): Promise<JointPlay> =>
  request(jointPlaySchema, { method: 'PUT', url: `/joint-plays/${id}`, data });

export const putStore = (
  request: Requester,
  { id, isPrivate: _isPrivate, ...data }: Store
): Promise<StoreCopy> => request(storeCopySchema, { method: 'PUT', url: `/me/stores/${id}`, data });

export const deleteStore = (request: Requester, id: string): Promise<unknown> =>
  request(NO_CONTENT, { method: 'DELETE', url: `/me/stores/${id}` });

export const isAccountDeleted = (request: Requester, id: string): Promise<boolean> =>
  request(NO_CONTENT, { url: `/accounts/${id}` }).then(
    () => false,
    (error: unknown) => {
      if (failureCode(error) === 'account_not_found') return true;
      throw error;
    }
  );

export const fetchChanges = (request: Requester, after: number): Promise<Changes> =>
  request(changesSchema, { url: '/changes', params: { after } });
