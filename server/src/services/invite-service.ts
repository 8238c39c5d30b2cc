import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  readInviteCode,
} from '@pachinko-ledger/core/rules/invite-code';
import { SERVER_LIMITS } from '@pachinko-ledger/core/rules/server-limits';
import type { GroupDetail, Invite } from '@pachinko-ledger/core/schemas/api/groups';
import { randomInt } from 'node:crypto';

import { Refusal } from '../lib/refusal';
import { HOUR_MS } from '../lib/time';
import { groupChanged } from '../realtime/notices';
import { findMembers, insertMembership, lockGroups } from '../repositories/group-repository';
import {
  countWrongCodesSince,
  findInvite,
  insertInvite,
  insertWrongCode,
  isBarred,
} from '../repositories/invite-repository';
import { loadAccess, lockCaller, lockForAction, requireRoomForGroup } from './access';
import { type Storage, write, type Writing } from './deps';
import { describeGroup } from './group-service';

const newCode = (): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length))
  ).join('');

export const issueInvite = (storage: Storage, callerId: string, groupId: string): Promise<Invite> =>
  write(storage, async (writing) => {
    await lockForAction(writing, callerId, groupId, 'issueCode');

    // A code that is taken fails the transaction, which then runs again with a new one.
    const code = newCode();
    const expiresAt = new Date(writing.now.getTime() + SERVER_LIMITS.inviteHours * HOUR_MS);
    await insertInvite(writing.db, { code, groupId, createdBy: callerId, expiresAt });

    return {
      code,
      groupId,
      issuedAt: writing.now.toISOString(),
      expiresAt: expiresAt.toISOString(),
    };
  });

/** The id of the code's group, locked, or why the code is wrong. */
const lockInvitedGroup = async (
  { db, now }: Writing,
  callerId: string,
  typed: string
): Promise<string | Refusal> => {
  const code = readInviteCode(typed);
  const invite = code && (await findInvite(db, code));
  if (!invite || (await lockGroups(db, [invite.groupId], 'update')) === 0) {
    return new Refusal('code_not_found');
  }

  const isOver = invite.expiresAt <= now || (await isBarred(db, code, callerId));
  return isOver ? new Refusal('code_expired') : invite.groupId;
};

const admit = async (writing: Writing, userId: string, groupId: string): Promise<void> => {
  const { db, now } = writing;
  const members = await findMembers(db, groupId);
  if (members.some(({ id }) => id === userId)) return;

  requireRoomForGroup(await loadAccess(writing, userId));
  if (members.length >= SERVER_LIMITS.members) throw new Refusal('group_full');

  await insertMembership(db, { groupId, userId, role: 'member', joinedAt: now });
  writing.announce(groupChanged(groupId));
};

export const joinGroup = async (
  storage: Storage,
  callerId: string,
  typed: string
): Promise<GroupDetail> => {
  // A wrong code is returned, not thrown, so that its count is committed.
  const outcome = await write(storage, async (writing) => {
    const { db, now } = writing;
    const groupId = await lockInvitedGroup(writing, callerId, typed);
    await lockCaller(writing, callerId);

    const wrongCount = await countWrongCodesSince(db, callerId, new Date(now.getTime() - HOUR_MS));
    if (wrongCount >= SERVER_LIMITS.wrongCodesPerHour) throw new Refusal('too_many_wrong_codes');

    if (groupId instanceof Refusal) {
      await insertWrongCode(db, callerId, now);
      return groupId;
    }

    await admit(writing, callerId, groupId);
    return describeGroup(writing, callerId, groupId);
  });

  if (outcome instanceof Refusal) throw outcome;
  return outcome;
};
