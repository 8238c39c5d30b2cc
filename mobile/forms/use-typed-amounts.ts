import type { Amounts } from '@pachinko-ledger/core/rules/balance';
import type { Corner } from '@pachinko-ledger/core/schemas/store';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AMOUNT_NAMES, amountsShape, type SessionControl } from '@/forms/session-schema';

/** The editor's amounts and rates as typed so far. Undefined while an amount cannot be read. */
export const useTypedAmounts = (control: SessionControl): (Amounts & Corner) | undefined => {
  const { t } = useTranslation();
  const texts = useWatch({ control, name: AMOUNT_NAMES });
  const corner = useWatch({ control, name: 'corner' });

  const schema = useMemo(() => z.object(amountsShape(t)), [t]);
  const { data } = schema.safeParse(
    Object.fromEntries(AMOUNT_NAMES.map((name, index) => [name, texts[index]]))
  );

  return data && { ...data, ...corner };
};
