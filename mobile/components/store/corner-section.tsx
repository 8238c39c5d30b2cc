import { unitsToYen } from '@pachinko-ledger/core/rules/balance';
import { cornerKey } from '@pachinko-ledger/core/rules/corner';
import { sessionsAtOtherRates } from '@pachinko-ledger/core/rules/rate-correction';
import type { Corner } from '@pachinko-ledger/core/schemas/store';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import RateCorrectionSheet from '@/components/store/rate-correction-sheet';
import StoredEntryDialog, { type StoredAction } from '@/components/store/stored-entry-dialog';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { SectionBand } from '@/components/ui/section-band';
import { Text } from '@/components/ui/text';

import { useLedgerState } from '@/hooks/use-ledger';
import { useStoredBalance } from '@/hooks/use-store';

import { useFormats } from '@/i18n/formats';
import { describeRates } from '@/i18n/rates';

import { cn } from '@/lib/utils';

interface CornerSectionProps {
  storeId: string;
  corner: Corner;
  onEditRates: () => void;
}

/** A corner's rates and stored balance, with what can be done to them. */
const CornerSection = ({ storeId, corner, onEditRates }: CornerSectionProps): ReactElement => {
  const { t, i18n } = useTranslation();
  const formats = useFormats();
  const [open, setOpen] = useState<StoredAction | 'correct'>();
  const ledger = useLedgerState((state) => state.ledger);
  const card = { storeId, cornerKey: cornerKey(corner) };
  const balance = useStoredBalance(card);

  const canCorrect = useMemo(
    () => sessionsAtOtherRates(ledger, storeId, corner).length > 0,
    [ledger, storeId, corner]
  );
  const actions = [
    'setBalance' as const,
    ...(balance > 0 ? ['cashOut' as const] : []),
    ...(canCorrect ? ['correct' as const] : []),
  ];

  const handleClose = (): void => setOpen(undefined);

  return (
    <View testID={`corner-section-${card.cornerKey}`}>
      <SectionBand title={formats.corner(card.cornerKey)} />
      <ListRow
        title={t('store.rates')}
        subtitle={describeRates(t, corner, i18n.language)}
        onPress={onEditRates}
        testID="edit-rates"
      />
      <ListRow
        title={t(`store.stored.${corner.gameType}`)}
        subtitle={
          balance < 0
            ? t('store.short')
            : t('store.worth', { yen: formats.yen(unitsToYen(balance, corner.exchange)) })
        }
        trailing={
          <Text
            variant="figure"
            className={cn('text-xl', balance < 0 && 'text-loss')}
            testID="stored-balance">
            {formats.units(balance, corner.gameType)}
          </Text>
        }
      />
      <View className="flex-row flex-wrap gap-2 px-4 py-3">
        {actions.map((action) => (
          <Button
            key={action}
            variant="soft"
            size="small"
            label={t(`store.${action}`)}
            onPress={() => setOpen(action)}
            testID={`corner-${action}`}
          />
        ))}
      </View>
      {open === 'correct' ? (
        <RateCorrectionSheet storeId={storeId} corner={corner} onClose={handleClose} />
      ) : (
        open && (
          <StoredEntryDialog
            card={card}
            action={open}
            onSaved={handleClose}
            onClose={handleClose}
          />
        )
      )}
    </View>
  );
};

export default CornerSection;
