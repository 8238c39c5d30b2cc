import { balanceYen } from '@pachinko-ledger/core/rules/balance';
import { withOwnResult } from '@pachinko-ledger/core/rules/joint-split';
import { totalsOf } from '@pachinko-ledger/core/rules/totals';
import type { JointPlay } from '@pachinko-ledger/core/schemas/api/joint-plays';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SplitTable from '@/components/group/split-table';
import { Field } from '@/components/ui/field';

import { useAccountId } from '@/hooks/use-account';
import { useLedgerState } from '@/hooks/use-ledger';

import type { SessionControl } from '@/forms/session-schema';
import { useTypedAmounts } from '@/forms/use-typed-amounts';

interface LiveSplitProps {
  jointPlay: JointPlay;
  control: SessionControl;
  sessionId: string;
}

/** The split with what is typed, and with the player's other sessions whether sent yet or not. */
const LiveSplit = ({ jointPlay, control, sessionId }: LiveSplitProps): ReactElement => {
  const { t } = useTranslation();
  const accountId = useAccountId() ?? '';
  const typed = useTypedAmounts(control);
  const [others] = useState(() =>
    [...useLedgerState.getState().ledger.sessions.values()].filter(
      ({ id, jointPlayId, sharing }) =>
        jointPlayId === jointPlay.id &&
        id !== sessionId &&
        sharing?.groupIds.includes(jointPlay.groupId)
    )
  );

  const split = withOwnResult(jointPlay, {
    id: accountId,
    sessionIds: [sessionId, ...others.map(({ id }) => id)],
    ownYen: totalsOf(others).yen + (typed ? balanceYen(typed) : 0),
  });

  return (
    <Field hint={t('group.joint.asShared')}>
      <SplitTable {...split} />
    </Field>
  );
};

export default LiveSplit;
