import type { MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import type { GameType } from '@pachinko-ledger/core/schemas/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';

import { MACHINE_ICONS } from '@/lib/machine-icons';

interface SetupSummaryRowProps {
  name: string;
  gameType: GameType;
  setup: MachineSetup;
  onPress: () => void;
}

const SetupSummaryRow = ({
  name,
  gameType,
  setup,
  onPress,
}: SetupSummaryRowProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={MACHINE_ICONS[gameType]}
      title={name}
      subtitle={t('machine.summary', {
        buttons: setup.buttons.length,
        fields: setup.memoFields.length,
      })}
      onPress={onPress}
      testID="setup-summary"
    />
  );
};

export default SetupSummaryRow;
