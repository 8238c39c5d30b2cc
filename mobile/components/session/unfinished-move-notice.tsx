import { unfinishedMove } from '@pachinko-ledger/core/rules/session-start';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

import { useLedgerState } from '@/hooks/use-ledger';

import { useFormats } from '@/i18n/formats';

interface UnfinishedMoveNoticeProps {
  onContinue: (previousId: string) => void;
}

/** Offers the units of a move that was closed. Logged without them, they would be won twice. */
const UnfinishedMoveNotice = ({ onContinue }: UnfinishedMoveNoticeProps): ReactElement | null => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [previous] = useState(() => unfinishedMove(useLedgerState.getState().ledger, Date.now()));

  if (!previous) return null;
  const units = formats.units(previous.carriedOut, previous.gameType);

  return (
    <Notice message={t('editor.unfinishedMove', { units })}>
      <Button
        variant="outline"
        size="small"
        label={t('editor.continueMove')}
        onPress={() => onContinue(previous.id)}
        testID="continue-move"
      />
    </Notice>
  );
};

export default UnfinishedMoveNotice;
