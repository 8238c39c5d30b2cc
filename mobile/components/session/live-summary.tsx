import type { ReactElement } from 'react';

import BalanceSummary from '@/components/session/balance-summary';

import type { SessionControl } from '@/forms/session-schema';
import { useTypedAmounts } from '@/forms/use-typed-amounts';

/** The summary of what is typed so far. */
const LiveSummary = ({ control }: { control: SessionControl }): ReactElement => (
  <BalanceSummary amounts={useTypedAmounts(control)} />
);

export default LiveSummary;
