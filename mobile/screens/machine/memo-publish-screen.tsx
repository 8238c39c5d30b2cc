import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import MemoMachineGate from '@/components/memo/memo-machine-gate';
import MemoPublisher from '@/components/memo/memo-publisher';

import type { StackProps } from '@/navigation/routes';

const MemoPublishScreen = ({ route }: StackProps<'MemoPublish'>): ReactElement => {
  const { t } = useTranslation();

  return (
    <MemoMachineGate title={t('machine.publishMemo')} params={route.params}>
      {(machine) => <MemoPublisher machine={machine} />}
    </MemoMachineGate>
  );
};

export default MemoPublishScreen;
