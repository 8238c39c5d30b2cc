import { NO_MACHINE_IDS, setupFor } from '@pachinko-ledger/core/rules/machine-presets';
import type { Session } from '@pachinko-ledger/core/schemas/session';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CountBoard from '@/components/counter/count-board';
import CountsSheet from '@/components/counter/counts-sheet';
import SessionTitle from '@/components/counter/session-title';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { EmptyState, LoadingState } from '@/components/ui/states';

import { abandonLog } from '@/hooks/counting-life';
import { useLedgerState } from '@/hooks/use-ledger';
import { useOpenLog } from '@/hooks/use-open-log';
import { useStayAwake } from '@/hooks/use-stay-awake';

interface CountingViewProps {
  session: Session;
  isInFront: boolean;
  onSwitchSession: () => void;
}

const CountingView = ({ session, isInFront, onSwitchSession }: CountingViewProps): ReactElement => {
  const { id, machine, gameType } = session;
  const [isListOpen, setIsListOpen] = useState(false);
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setup = useLedgerState(({ ledger }) => setupFor(ledger.machines, machine, gameType));
  const { status, retry, finish } = useOpenLog(session, setup, isInFront);
  useStayAwake(isInFront);

  const handleEditSession = (): void => navigation.navigate('SessionEditor', { id });
  const handleEditButtons = (): void => {
    setIsListOpen(false);
    navigation.navigate('MachineSetup', {
      machineId: machine?.id ?? NO_MACHINE_IDS[gameType],
      name: machine?.name ?? t(`common.gameType.${gameType}`),
      gameType,
    });
  };
  const handleFinish = async (): Promise<void> => {
    if (await finish()) navigation.navigate('SessionEditor', { id, isFinishing: true });
  };

  const actions = (
    <>
      <IconButton
        icon="list"
        label={t('counter.allCounts')}
        onPress={() => setIsListOpen(true)}
        testID="all-counts"
      />
      <Button
        size="small"
        label={t('counter.finish')}
        onPress={handleFinish}
        isDisabled={status === 'opening'}
        testID="finish-counting"
      />
    </>
  );

  return (
    <Screen
      title={<SessionTitle session={session} onPress={handleEditSession} />}
      actions={actions}>
      {status === 'opening' && <LoadingState />}
      {status === 'unreadable' && (
        <EmptyState message={t('counter.unreadable')}>
          <Button label={t('common.retry')} onPress={retry} testID="retry" />
          <Button variant="outline" label={t('counter.abandon')} onPress={() => abandonLog(id)} />
        </EmptyState>
      )}
      {status === 'open' && (
        <CountBoard
          session={session}
          setup={setup}
          isInFront={isInFront}
          onEditSession={handleEditSession}
          onEditButtons={handleEditButtons}
        />
      )}
      {isListOpen && (
        <CountsSheet
          saved={session.tally}
          setup={setup}
          onEditButtons={handleEditButtons}
          onSwitchSession={() => {
            setIsListOpen(false);
            onSwitchSession();
          }}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Screen>
  );
};

export default CountingView;
