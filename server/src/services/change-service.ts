import type { Changes } from '@pachinko-ledger/core/schemas/api/shares';

import { cutPage } from '../lib/paging';
import { orRefuse } from '../lib/refusal';
import { findChangedSessions } from '../repositories/session-repository';
import { findChangedStores } from '../repositories/store-repository';
import { findUser } from '../repositories/user-repository';
import { read, type Storage } from './deps';
import { toOwnCopy } from './share-service';
import { toStoreCopy } from './store-service';

const PAGE_SIZE = 200;

export const pullChanges = (storage: Storage, callerId: string, after: number): Promise<Changes> =>
  read(storage, async ({ db }) => {
    // Everything up to the counter is committed. A record that moves past it comes next time.
    const upTo = orRefuse(await findUser(db, callerId), 'unauthorized').position;
    // A cursor ahead of the counter is from before a database restore, so it starts again.
    const range = { after: after > upTo ? 0 : after, upTo, limit: PAGE_SIZE + 1 };

    const sessions = await findChangedSessions(db, callerId, range);
    const stores = await findChangedStores(db, callerId, range);
    const positions = [...sessions, ...stores].map((row) => row.position).sort((a, b) => a - b);
    const { page, hasMore } = cutPage(positions, PAGE_SIZE);

    const position = hasMore ? Math.max(...page) : upTo;
    const isOnPage = (row: { position: number }): boolean => row.position <= position;

    return {
      sessions: sessions.filter(isOnPage).map(toOwnCopy),
      stores: stores.filter(isOnPage).map(toStoreCopy),
      position,
      hasMore,
    };
  });
