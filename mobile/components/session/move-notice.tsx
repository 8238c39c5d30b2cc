import { balanceYen } from '@pachinko-ledger/core/rules/balance';
import { sessionsBefore } from '@pachinko-ledger/core/rules/session-links';
import { totalsOf } from '@pachinko-ledger/core/rules/totals';
import type { Session } from '@pachinko-ledger/core/schemas/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

import { useLedgerState } from '@/hooks/use-ledger';

import type { SessionControl } from '@/forms/session-schema';
import { useTypedAmounts } from '@/forms/use-typed-amounts';

import { useFormats } from '@/i18n/formats';

interface MoveNoticeProps {
  control: SessionControl;
  /** The unsaved session at the next machine. */
  session: Session;
}

/** Says why this machine starts below zero, and where the machines stand together. */
const MoveNotice = ({ control, session }: MoveNoticeProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const typed = useTypedAmounts(control);
  const [before] = useState(() =>
    sessionsBefore(useLedgerState.getState().ledger.sessions, session)
  );

  const { carriedIn, gameType } = session;
  const message =
    carriedIn > 0
      ? t('editor.movedWith', { units: formats.units(carriedIn, gameType) })
      : t('editor.moved');

  return (
    <Notice message={message} testID="move-notice">
      <View className="flex-row items-center justify-between gap-2">
        <Text className="shrink text-sm">
          {t('editor.moveTotal', { machines: before.length + 1 })}
        </Text>
        {typed?.carriedIn === carriedIn ? (
          <Text variant="figure" testID="move-total">
            {formats.signedYen(totalsOf(before).yen + balanceYen(typed))}
          </Text>
        ) : (
          <Text variant="figure">—</Text>
        )}
      </View>
    </Notice>
  );
};

export default MoveNotice;
