import type { Group } from '@pachinko-ledger/core/schemas/api/groups';
import type { TFunction } from 'i18next';

/** Says who can edit whose records, as the group acts now. */
export const describeWhoEdits = (
  t: TFunction,
  { mode, permissioned }: Pick<Group, 'mode' | 'permissioned'>
): string => t(`group.whoEdits.${mode === 'standard' && !permissioned ? 'noPlan' : mode}`);
