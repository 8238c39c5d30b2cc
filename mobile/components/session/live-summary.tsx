import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import BalanceSummary from '@/components/session/balance-summary';

import { amountsShape, type SessionControl } from '@/forms/session-schema';

/** The summary of what is typed so far. */
const LiveSummary = ({ control }: { control: SessionControl }): ReactElement => {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const corner = useWatch({ control, name: 'corner' });

  const schema = useMemo(() => z.object(amountsShape(t)), [t]);
  const amounts = schema.safeParse(values).data;

  return <BalanceSummary amounts={amounts && { ...amounts, ...corner }} />;
};

export default LiveSummary;
