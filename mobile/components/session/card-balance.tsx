import { cornerKey } from '@pachinko-ledger/core/rules/corner';
import type { Card } from '@pachinko-ledger/core/rules/stored-units';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';

import { useLedgerState } from '@/hooks/use-ledger';

import type { SessionControl } from '@/forms/session-schema';
import { useTypedAmounts } from '@/forms/use-typed-amounts';

import { useFormats } from '@/i18n/formats';

interface CardBalanceProps {
  control: SessionControl;
  card: Card;
  balance: number;
  /** `balance` already counts the ledger's copy of this session. */
  sessionId: string | undefined;
}

/** What the card holds, and what it will hold once the session is saved. */
const CardBalance = ({ control, card, balance, sessionId }: CardBalanceProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const saved = useLedgerState(({ ledger }) => ledger.sessions.get(sessionId ?? ''));
  const typed = useTypedAmounts(control);
  const { gameType } = useWatch({ control, name: 'corner' });

  const wasOnCard = saved?.store?.id === card.storeId && cornerKey(saved) === card.cornerKey;
  const counted = wasOnCard ? saved.deposit - saved.investStored : 0;
  const after = typed ? balance - counted + typed.deposit - typed.investStored : balance;
  const units = [...new Set([balance, after])].map((amount) => formats.units(amount, gameType));

  return (
    <Text variant="figure" className="grow text-sm" testID="card-balance">
      {t('editor.onCard', { units: units.join(' → ') })}
    </Text>
  );
};

export default CardBalance;
