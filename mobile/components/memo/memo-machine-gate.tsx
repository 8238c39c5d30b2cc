import { isPrivateId } from '@pachinko-ledger/core/rules/catalog';
import { isNoMachineId } from '@pachinko-ledger/core/rules/machine-presets';
import { machineSchema } from '@pachinko-ledger/core/schemas/machine';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

import { useLedgerState } from '@/hooks/use-ledger';
import type { MemoMachine } from '@/hooks/use-public-memos';

const linkSchema = machineSchema.pick({ id: true, name: true, gameType: true });

interface MemoMachineGateProps {
  title: string;
  /** On the web these come from the URL, which may hold anything. */
  params: { machineId: string };
  children: (machine: MemoMachine) => ReactElement;
}

/** Lets through a catalog machine: no other has an id that two players share. */
const MemoMachineGate = ({ title, params, children }: MemoMachineGateProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useLedgerState(({ ledger }) => ledger.machines.get(params.machineId));

  const machine = linkSchema.safeParse(saved ?? { ...params, id: params.machineId }).data;

  if (machine && !isPrivateId(machine.id) && !isNoMachineId(machine.id)) return children(machine);

  return (
    <Screen title={title} leave="back">
      <EmptyState message={t(machine ? 'memo.catalogOnly' : 'machine.notFound')}>
        <Button
          label={t('picker.machine.choose')}
          onPress={() => navigation.navigate('Machines')}
        />
      </EmptyState>
    </Screen>
  );
};

export default MemoMachineGate;
