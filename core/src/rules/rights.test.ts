import assert from 'node:assert/strict';
import { test } from 'node:test';

import { type GroupAction, groupRights, type Standing } from './rights';

const MEMBER: GroupAction[] = ['share', 'startJointPlay'];
const ADMIN: GroupAction[] = [...MEMBER, 'editOthers', 'issueCode'];
const OWNER: GroupAction[] = [
  ...ADMIN,
  'changeSettings',
  'removeMember',
  'transfer',
  'delete',
  'assignAdmins',
];

const rightsOf = (standing: Partial<Standing>) =>
  groupRights({
    mode: 'standard',
    permissioned: true,
    role: 'member',
    isReadOnly: false,
    ...standing,
  });
const allowed = (standing: Partial<Standing>) => OWNER.filter(rightsOf(standing).can);

test('a standard group has three ranks', () => {
  assert.deepEqual(allowed({ role: 'member' }), MEMBER);
  assert.deepEqual(allowed({ role: 'admin' }), ADMIN);
  assert.deepEqual(allowed({ role: 'owner' }), OWNER);
});

test('joint mode lets a member edit others, and nothing more', () => {
  assert.deepEqual(allowed({ mode: 'joint' }), [...MEMBER, 'editOthers']);
});

test('without the owner’s plan a group is joint and has no admins', () => {
  const { mode, role } = rightsOf({ permissioned: false, role: 'admin' });

  assert.deepEqual([mode, role], ['joint', 'member']);
  assert.deepEqual(allowed({ permissioned: false, role: 'admin' }), [...MEMBER, 'editOthers']);
  assert.equal(
    rightsOf({ permissioned: false, role: 'owner' }).denial('assignAdmins'),
    'plan_required'
  );
});

test('read-only leaves an owner the ways out', () => {
  assert.deepEqual(allowed({ role: 'owner', isReadOnly: true }), ['transfer', 'delete']);
  assert.equal(rightsOf({ isReadOnly: true }).denial('share'), 'group_read_only');
});
