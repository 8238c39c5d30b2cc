import { machineSchema } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SetupBody from '@/components/machine/setup-body';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

import { useLedgerState } from '@/hooks/use-ledger';

import type { StackProps } from '@/navigation/routes';

const linkSchema = machineSchema.pick({ id: true, name: true, gameType: true });

const MachineSetupScreen = ({ route, navigation }: StackProps<'MachineSetup'>): ReactElement => {
  const { t } = useTranslation();
  const saved = useLedgerState(({ ledger }) => ledger.machines.get(route.params.machineId));

  // On the web the parameters come from the URL, which may hold anything.
  const machine =
    saved ?? linkSchema.safeParse({ ...route.params, id: route.params.machineId }).data;
  const params = machine && {
    machineId: machine.id,
    name: machine.name,
    gameType: machine.gameType,
  };

  return (
    <Screen title={t('machine.setupTitle')} leave="back">
      {machine && params ? (
        <SetupBody
          machine={machine}
          gameType={machine.gameType}
          onPublish={() => navigation.navigate('MemoPublish', params)}
          onBrowse={() => navigation.navigate('PublicMemos', params)}
        />
      ) : (
        <EmptyState message={t('machine.notFound')}>
          <Button
            label={t('picker.machine.choose')}
            onPress={() => navigation.replace('Machines')}
          />
        </EmptyState>
      )}
    </Screen>
  );
};

export default MachineSetupScreen;
