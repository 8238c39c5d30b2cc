import type { ImportPlan } from '@pachinko-ledger/core/rules/csv/import-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FigureRow from '@/components/file/figure-row';
import SignedAmount from '@/components/money/signed-amount';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

const SKIPPED_SHOWN = 30;

interface ImportSummaryProps {
  plan: ImportPlan;
}

const ImportSummary = ({ plan }: ImportSummaryProps): ReactElement => {
  const { t } = useTranslation();
  const { sessions, totalYen, duplicates, skippedLines, excess } = plan;
  const more = skippedLines.length > SKIPPED_SHOWN ? '…' : '';

  return (
    <View className="gap-2">
      <View>
        <FigureRow label={t('file.import.toAdd')}>
          <Text variant="figure" className="text-xl" testID="import-count">
            {t('file.sessions', { count: sessions.length })}
          </Text>
        </FigureRow>
        <FigureRow label={t('file.import.total')}>
          <SignedAmount value={totalYen} className="text-xl" testID="import-total" />
        </FigureRow>
        {duplicates > 0 && (
          <FigureRow label={t('file.import.duplicates')} testID="import-duplicates">
            <Text variant="figure">{t('file.sessions', { count: duplicates })}</Text>
          </FigureRow>
        )}
      </View>
      {excess > 0 && <Notice tone="error" message={t('file.import.excess', { excess })} />}
      <Text variant="caption">{t('file.import.private')}</Text>
      {skippedLines.length > 0 && (
        <Text variant="caption" testID="import-skipped">
          {t('file.import.skipped', {
            lines: skippedLines.slice(0, SKIPPED_SHOWN).join(', ') + more,
          })}
        </Text>
      )}
    </View>
  );
};

export default ImportSummary;
