import type { AccountDeletion } from '@pachinko-ledger/core/schemas/api/account';
import type { User } from '@pachinko-ledger/core/schemas/api/common';

import { orRefuse } from '../lib/refusal';
import { accountChanged, groupChanged, tokensRevoked } from '../realtime/notices';
import { findJoinedGroups, lockGroups } from '../repositories/group-repository';
import {
  deleteUser,
  findUser,
  findUsersNamed,
  updateDisplayName,
} from '../repositories/user-repository';
import { lockCaller } from './access';
import { type Deps, read, type Storage, write, type Writing } from './deps';
import { settleOwnership } from './member-service';

export const getAccount = (storage: Storage, callerId: string): Promise<User> =>
  read(storage, async ({ db }) => {
    const { id, displayName } = orRefuse(await findUser(db, callerId), 'unauthorized');

    return { id, displayName };
  });

export const requireAccount = (storage: Storage, id: string): Promise<void> =>
  read(storage, async ({ db }) => void orRefuse(await findUser(db, id), 'account_not_found'));

export const findAccountsNamed = (
  storage: Storage,
  name: string
): ReturnType<typeof findUsersNamed> => read(storage, ({ db }) => findUsersNamed(db, name));

/** A user's name and plans show in their groups too. */
export const announceAccount = async ({ db, announce }: Writing, userId: string): Promise<void> => {
  const groups = await findJoinedGroups(db, userId);

  announce(accountChanged(userId), ...groups.map(({ id }) => groupChanged(id)));
};

export const renameAccount = (storage: Storage, user: User): Promise<User> =>
  write(storage, async (writing) => {
    await updateDisplayName(writing.db, user);
    await announceAccount(writing, user.id);

    return user;
  });

const lockJoinedGroups = async ({ db }: Writing, userId: string): Promise<string[]> => {
  const groupIds = (await findJoinedGroups(db, userId)).map(({ id }) => id);
  await lockGroups(db, groupIds, 'update');

  return groupIds;
};

export const deleteAccount = async (deps: Deps, callerId: string): Promise<AccountDeletion> => {
  const { appleSub, sealedAppleToken } = await write(deps, async (writing) => {
    await lockJoinedGroups(writing, callerId);
    await lockCaller(writing, callerId);
    // Only now can they join no more groups.
    const groupIds = await lockJoinedGroups(writing, callerId);

    const user = await deleteUser(writing.db, callerId);
    for (const groupId of groupIds) await settleOwnership(writing, groupId);
    writing.announce(tokensRevoked(callerId));

    return user;
  });

  if (!appleSub) return { appleRevocation: 'notApple' };
  if (!sealedAppleToken || !deps.apple?.revocation) return { appleRevocation: 'manual' };

  try {
    await deps.apple.revocation.revoke(sealedAppleToken);
    return { appleRevocation: 'done' };
  } catch (error) {
    deps.warn(error, 'Apple did not revoke a token');
    return { appleRevocation: 'manual' };
  }
};
