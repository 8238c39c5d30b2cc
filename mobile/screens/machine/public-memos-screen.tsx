import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import MemoBrowser from '@/components/memo/memo-browser';
import MemoMachineGate from '@/components/memo/memo-machine-gate';

import type { StackProps } from '@/navigation/routes';

const PublicMemosScreen = ({ route, navigation }: StackProps<'PublicMemos'>): ReactElement => {
  const { t } = useTranslation();

  return (
    <MemoMachineGate title={t('memo.browseTitle')} params={route.params}>
      {(machine) => (
        <MemoBrowser
          machine={machine}
          onPublish={() => navigation.navigate('MemoPublish', route.params)}
          onImported={() => navigation.popTo('MachineSetup', route.params)}
        />
      )}
    </MemoMachineGate>
  );
};

export default PublicMemosScreen;
