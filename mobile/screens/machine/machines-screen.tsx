import { NO_MACHINE_IDS, setupFor } from '@pachinko-ledger/core/rules/machine-presets';
import type { Machine } from '@pachinko-ledger/core/schemas/machine';
import { gameTypeSchema } from '@pachinko-ledger/core/schemas/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SetupSummaryRow from '@/components/machine/setup-summary-row';
import MachinePicker from '@/components/picker/machine-picker';
import { Screen } from '@/components/ui/screen';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionBand } from '@/components/ui/section-band';
import { Text } from '@/components/ui/text';

import { useLedgerState } from '@/hooks/use-ledger';
import { useSetUpMachines } from '@/hooks/use-set-up-machines';

import type { StackProps } from '@/navigation/routes';

const MachinesScreen = ({ navigation }: StackProps<'Machines'>): ReactElement => {
  const { t } = useTranslation();
  const machines = useLedgerState(({ ledger }) => ledger.machines);
  const setUp = useSetUpMachines();

  const handleOpen = ({ id, name, gameType }: Pick<Machine, 'id' | 'name' | 'gameType'>): void =>
    navigation.navigate('MachineSetup', { machineId: id, name, gameType });

  return (
    <Screen title={t('machine.title')} leave="back">
      <ScrollBody isFlush>
        <View className="px-4 pb-4 pt-1">
          <MachinePicker
            label={t('machine.chooseLabel')}
            value={undefined}
            gameType="slot"
            onChange={(machine) => machine && handleOpen(machine)}
          />
        </View>
        <SectionBand title={t('machine.setUp')} />
        {setUp.length === 0 && (
          <Text variant="note" className="p-4">
            {t('machine.noneSetUp')}
          </Text>
        )}
        {setUp.map((machine) => (
          <SetupSummaryRow key={machine.id} {...machine} onPress={() => handleOpen(machine)} />
        ))}
        <SectionBand title={t('machine.withoutMachine')} />
        {gameTypeSchema.options.map((gameType) => {
          const name = t(`common.gameType.${gameType}`);

          return (
            <SetupSummaryRow
              key={gameType}
              name={name}
              gameType={gameType}
              setup={setupFor(machines, undefined, gameType)}
              onPress={() => handleOpen({ id: NO_MACHINE_IDS[gameType], name, gameType })}
            />
          );
        })}
      </ScrollBody>
    </Screen>
  );
};

export default MachinesScreen;
