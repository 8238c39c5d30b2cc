import { sessionsLostTo, type Backup } from '@pachinko-ledger/core/rules/backup';
import { localClockTime, localDay } from '@pachinko-ledger/core/rules/calendar';
import { totalsOf } from '@pachinko-ledger/core/rules/totals';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FigureRow from '@/components/file/figure-row';
import SignedAmount from '@/components/money/signed-amount';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

import { useLedgerState } from '@/hooks/use-ledger';

import { useFormats } from '@/i18n/formats';

const COUNTED = ['sessions', 'stores', 'machines', 'storedEntries'] as const;
const CELL = 'min-w-[30%] text-right text-sm';

interface RestorePreviewProps {
  backup: Backup;
}

/** What the phone holds now beside what it would hold. */
const RestorePreview = ({ backup }: RestorePreviewProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedgerState((state) => state.ledger);
  const currentYen = useLedgerState((state) => state.timeline.totals.yen);

  const backupYen = useMemo(() => totalsOf(backup.ledger.sessions.values()).yen, [backup]);
  const lost = useMemo(() => sessionsLostTo(backup, ledger), [backup, ledger]);
  const madeAt = new Date(backup.createdAt);

  return (
    <View className="gap-3" testID="restore-preview">
      <Text variant="strong">
        {t('file.backup.madeOn', {
          date: formats.date(localDay(madeAt)),
          time: localClockTime(madeAt),
        })}
      </Text>
      {lost > 0 && (
        <Notice message={t('file.backup.lost', { count: lost })} testID="restore-lost" />
      )}
      <View>
        <FigureRow label="">
          <Text variant="label" className={CELL}>
            {t('file.backup.now')}
          </Text>
          <Text variant="label" className={CELL}>
            {t('file.backup.after')}
          </Text>
        </FigureRow>
        <FigureRow label={t('common.balance')}>
          <SignedAmount value={currentYen} className={CELL} />
          <SignedAmount value={backupYen} className={CELL} />
        </FigureRow>
        {COUNTED.map((name) => (
          <FigureRow key={name} label={t(`file.backup.${name}`)}>
            <Text variant="figure" className={CELL}>
              {formats.number(ledger[name].size)}
            </Text>
            <Text variant="figure" className={CELL}>
              {formats.number(backup.ledger[name].size)}
            </Text>
          </FigureRow>
        ))}
      </View>
    </View>
  );
};

export default RestorePreview;
