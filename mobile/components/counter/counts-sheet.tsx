import { foldTally, valuesOfTally, withEveryButton } from '@pachinko-ledger/core/rules/tally';
import type { MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import type { Tally } from '@pachinko-ledger/core/schemas/tally';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TallySummary from '@/components/counter/tally-summary';
import { Button } from '@/components/ui/button';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import { setCells } from '@/hooks/count-actions';
import { useEveryValue } from '@/hooks/use-counts';

interface CountsSheetProps {
  saved: Tally | undefined;
  setup: MachineSetup;
  onEditButtons: () => void;
  onSwitchSession: () => void;
  onClose: () => void;
}

const CountsSheet = ({
  saved,
  setup,
  onEditButtons,
  onSwitchSession,
  onClose,
}: CountsSheetProps): ReactElement => {
  const { t } = useTranslation();
  const tally = withEveryButton(foldTally(saved, setup, useEveryValue()), setup);

  const actions = (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        size="small"
        label={t('counter.editButtons')}
        onPress={onEditButtons}
        className="flex-1"
        testID="edit-buttons"
      />
      <Button
        variant="outline"
        size="small"
        label={t('counter.switchSession')}
        onPress={onSwitchSession}
        className="flex-1"
        testID="switch-session"
      />
    </View>
  );

  return (
    <Sheet title={t('counter.allCounts')} onClose={onClose} footer={actions}>
      <ScrollBody>
        <Text variant="note">{t('counter.typeHint')}</Text>
        <TallySummary tally={tally} onChange={(edited) => setCells(valuesOfTally(edited))} />
      </ScrollBody>
    </Sheet>
  );
};

export default CountsSheet;
