import type { Group, GroupMode, Role } from '../schemas/api/groups';

export type Standing = Pick<Group, 'mode' | 'permissioned' | 'role' | 'isReadOnly'>;

export type GroupAction =
  | 'share'
  | 'editOthers'
  | 'startJointPlay'
  | 'issueCode'
  | 'changeSettings'
  | 'assignAdmins'
  | 'removeMember'
  | 'transfer'
  | 'delete';

export type Denial = 'forbidden' | 'group_read_only' | 'plan_required';

export interface GroupRights {
  /** How the group acts now, which differs from what is stored while the owner has no plan. */
  mode: GroupMode;
  role: Role;
  /** Why an action is not allowed, or undefined when it is. */
  denial: (action: GroupAction) => Denial | undefined;
  can: (action: GroupAction) => boolean;
}

/** Without the owner's plan there are no admins. */
export const actingRole = (role: Role, permissioned: boolean): Role =>
  role === 'admin' && !permissioned ? 'member' : role;

/** Viewing, leaving, unsharing and editing one's own sessions are open to every member. */
export const groupRights = (standing: Standing): GroupRights => {
  const mode = standing.permissioned ? standing.mode : 'joint';
  const role = actingRole(standing.role, standing.permissioned);

  const isOpenToRole = (action: GroupAction): boolean => {
    if (role === 'owner' || action === 'share' || action === 'startJointPlay') return true;
    if (action === 'editOthers') return role === 'admin' || mode === 'joint';
    return action === 'issueCode' && role === 'admin';
  };

  const denial = (action: GroupAction): Denial | undefined => {
    if (!isOpenToRole(action)) return 'forbidden';
    // Handing a group over or ending it is how its owner gets back under the limit.
    if (standing.isReadOnly && action !== 'transfer' && action !== 'delete') {
      return 'group_read_only';
    }
    return action === 'assignAdmins' && !standing.permissioned ? 'plan_required' : undefined;
  };

  return { mode, role, denial, can: (action) => denial(action) === undefined };
};
