import { jointShares } from '@pachinko-ledger/core/rules/joint-split';
import type {
  JointPlay,
  JointPlayList,
  JointPlayRequest,
} from '@pachinko-ledger/core/schemas/api/joint-plays';

import { orRefuse, Refusal } from '../lib/refusal';
import { groupChanged } from '../realtime/notices';
import { findMembers } from '../repositories/group-repository';
import {
  deleteJointPlay,
  findJointPlay,
  findJointPlaysInMonth,
  findJointPlaysOnDay,
  findParticipants,
  insertJointPlay,
  type JointPlayRow,
  type ParticipantRow,
} from '../repositories/joint-play-repository';
import { findGroupOf, loadAccess, lockAsMember, requireMember, requireRight } from './access';
import { read, type Reading, type Storage, write } from './deps';

/** Leaves out a joint play whose participants have all left the group. */
const withSplits = async ({ db }: Reading, rows: JointPlayRow[]): Promise<JointPlay[]> => {
  const byJointPlay = new Map(rows.map(({ id }) => [id, [] as ParticipantRow[]]));
  for (const participant of await findParticipants(db, [...byJointPlay.keys()])) {
    byJointPlay.get(participant.jointPlayId)?.push(participant);
  }

  return rows.flatMap(({ id, groupId, date, starterId }) => {
    const people = byJointPlay.get(id) ?? [];
    if (people.length === 0) return [];

    const { totalYen, shares } = jointShares(people.map(({ ownYen }) => ownYen));
    const participants = people.map((person, place) => ({ ...person, ...shares[place]! }));

    return { id, groupId, date, starterId: starterId ?? undefined, totalYen, participants };
  });
};

const describeJointPlay = async (reading: Reading, row: JointPlayRow): Promise<JointPlay> =>
  orRefuse((await withSplits(reading, [row]))[0], 'joint_play_not_found');

const requireVisible = async (
  reading: Reading,
  callerId: string,
  id: string
): Promise<JointPlayRow> => {
  const row = orRefuse(await findJointPlay(reading.db, id), 'joint_play_not_found');
  orRefuse(await findGroupOf(reading, callerId, row.groupId), 'joint_play_not_found');

  return row;
};

export const getJointPlay = (storage: Storage, callerId: string, id: string): Promise<JointPlay> =>
  read(storage, async (reading) =>
    describeJointPlay(reading, await requireVisible(reading, callerId, id))
  );

export const listGroupJointPlays = (
  storage: Storage,
  callerId: string,
  groupId: string,
  month: string
): Promise<JointPlayList> =>
  read(storage, async (reading) => {
    await requireMember(reading, callerId, groupId);
    const rows = await findJointPlaysInMonth(reading.db, groupId, month);

    return { jointPlays: await withSplits(reading, rows) };
  });

export const listOwnJointPlays = (
  storage: Storage,
  callerId: string,
  date: string
): Promise<JointPlayList> =>
  read(storage, async (reading) => {
    const groupIds = (await loadAccess(reading, callerId)).groups.map(({ id }) => id);
    const all = await withSplits(reading, await findJointPlaysOnDay(reading.db, groupIds, date));

    return {
      jointPlays: all.filter(({ participants }) => participants.some(({ id }) => id === callerId)),
    };
  });

export const putJointPlay = (
  storage: Storage,
  callerId: string,
  id: string,
  { groupId, date, participantIds }: JointPlayRequest
): Promise<JointPlay> =>
  write(storage, async (writing) => {
    const { db } = writing;
    const group = await lockAsMember(writing, callerId, groupId, 'update');

    const stored = await findJointPlay(db, id);
    if (!stored) requireRight(group, 'startJointPlay');
    else if (stored.groupId !== groupId) throw new Refusal('id_taken');
    else if (stored.starterId !== callerId) throw new Refusal('forbidden');

    const memberIds = (await findMembers(db, groupId)).map((member) => member.id);
    if (!participantIds.includes(callerId)) throw new Refusal('forbidden');
    if (!participantIds.every((userId) => memberIds.includes(userId))) {
      throw new Refusal('member_not_found');
    }

    const createdAt = stored?.createdAt ?? writing.now;
    const row = { id, groupId, date, starterId: callerId, createdAt };
    if (stored) await deleteJointPlay(db, id);
    await insertJointPlay(db, row, participantIds);
    writing.announce(groupChanged(groupId));

    return describeJointPlay(writing, row);
  });

export const endJointPlay = (storage: Storage, callerId: string, id: string): Promise<void> =>
  write(storage, async (writing) => {
    const { groupId, starterId } = await requireVisible(writing, callerId, id);
    await lockAsMember(writing, callerId, groupId, 'update');
    if (starterId !== callerId) throw new Refusal('forbidden');

    await deleteJointPlay(writing.db, id);
    writing.announce(groupChanged(groupId));
  });
