import type { StoreCopy, StoreRequest } from '@pachinko-ledger/core/schemas/api/shares';

import { accountChanged } from '../realtime/notices';
import { findStore, type StoreRow, upsertStore } from '../repositories/store-repository';
import { lockCaller } from './access';
import { type Storage, write } from './deps';
import { takePosition } from './record-writer';
import { NEVER_STAMPED, settleStamp, type Stamped } from './stamps';

type StoreContent = Pick<StoreRow, 'store' | 'cappedStamps'>;

export const toStoreCopy = ({ id, store }: Pick<StoreRow, 'id' | 'store'>): StoreCopy =>
  store ? { state: 'kept', id, store } : { state: 'deleted', id };

/** `decide` returns what to store, or nothing to keep the stored copy. A deleted store stays so. */
const changeStore = (
  storage: Storage,
  ownerId: string,
  id: string,
  decide: (stored: Stamped, now: Date) => StoreContent | undefined
): Promise<StoreCopy> =>
  write(storage, async (writing) => {
    const owner = await lockCaller(writing, ownerId);
    const stored = await findStore(writing.db, ownerId, id);
    if (stored && !stored.store) return toStoreCopy(stored);

    const stamped = stored?.store && { ...stored, updatedAt: stored.store.updatedAt };
    const next = decide(stamped ?? NEVER_STAMPED, writing.now);
    if (next) {
      const position = await takePosition(writing, owner, !stored);
      await upsertStore(writing.db, { ownerId, id, position, ...next });
      writing.announce(accountChanged(ownerId));
    }

    return toStoreCopy({ id, store: (next ?? stored)?.store ?? null });
  });

export const putStore = (
  storage: Storage,
  callerId: string,
  id: string,
  request: StoreRequest
): Promise<StoreCopy> =>
  changeStore(storage, callerId, id, (stored, now) => {
    const { updatedAt, cappedStamps } = settleStamp(stored, callerId, request, now);
    if (updatedAt <= stored.updatedAt) return undefined;

    return { store: { ...request, id, isPrivate: true, updatedAt }, cappedStamps };
  });

export const deleteStore = async (
  storage: Storage,
  callerId: string,
  id: string
): Promise<void> => {
  await changeStore(storage, callerId, id, () => ({ store: null, cappedStamps: [] }));
};
