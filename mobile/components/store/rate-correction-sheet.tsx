import { cornerKey } from '@pachinko-ledger/core/rules/corner';
import {
  correctRates,
  previewCorrection,
  suggestedRange,
} from '@pachinko-ledger/core/rules/rate-correction';
import { localDay } from '@pachinko-ledger/core/rules/calendar';
import { totalsOf } from '@pachinko-ledger/core/rules/totals';
import type { Corner } from '@pachinko-ledger/core/schemas/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import DatePicker from '@/components/calendar/date-picker';
import SignedAmount from '@/components/money/signed-amount';
import { Button } from '@/components/ui/button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { commitOrReport, useLedgerState } from '@/hooks/use-ledger';

import { useFormats } from '@/i18n/formats';
import { describeRates } from '@/i18n/rates';

import { showToast } from '@/lib/toast';

interface RateCorrectionSheetProps {
  storeId: string;
  corner: Corner;
  onClose: () => void;
}

const RateCorrectionSheet = ({
  storeId,
  corner,
  onClose,
}: RateCorrectionSheetProps): ReactElement => {
  const { t, i18n } = useTranslation();
  const formats = useFormats();
  const ledger = useLedgerState((state) => state.ledger);
  const [range, setRange] = useState(() => {
    const today = localDay(new Date());

    return suggestedRange(ledger, storeId, corner) ?? { from: today, to: today };
  });

  const correction = { storeId, corner, ...range };
  const { before, after } = previewCorrection(ledger, correction);
  const totals = [
    ['correctBefore', before],
    ['correctAfter', after],
  ] as const;

  const handleApply = async (): Promise<void> => {
    if (!(await commitOrReport((latest) => correctRates(latest, correction, Date.now())))) return;
    showToast(t('common.saved'));
    onClose();
  };

  return (
    <Sheet
      title={t('store.correct')}
      onClose={onClose}
      footer={
        <Button
          label={t('store.correctApply')}
          isDisabled={before.length === 0}
          onPress={handleApply}
          testID="apply-correction"
        />
      }>
      <ScrollBody>
        <Text variant="note">
          {t('store.correctIntro', {
            corner: formats.corner(cornerKey(corner)),
            rates: describeRates(t, corner, i18n.language),
          })}
        </Text>
        <DatePicker
          label={t('store.correctFrom')}
          value={range.from}
          onChange={(from) => setRange({ ...range, from })}
          testID="correct-from"
        />
        <DatePicker
          label={t('store.correctTo')}
          value={range.to}
          onChange={(to) => setRange({ ...range, to })}
          testID="correct-to"
        />
        <View className="gap-1 rounded-lg bg-muted p-3" testID="correction-preview">
          <Text variant="strong">{t('store.correctCount', { sessions: before.length })}</Text>
          {totals.map(([label, sessions]) => (
            <View key={label} className="flex-row items-center justify-between">
              <Text variant="note">{t(`store.${label}`)}</Text>
              <SignedAmount value={totalsOf(sessions).yen} />
            </View>
          ))}
        </View>
      </ScrollBody>
    </Sheet>
  );
};

export default RateCorrectionSheet;
