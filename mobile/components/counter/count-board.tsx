import type { MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import type { Session } from '@pachinko-ledger/core/schemas/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import CardBanner from '@/components/counter/card-banner';
import CountReadout from '@/components/counter/count-readout';
import KeyGrid from '@/components/counter/key-grid';
import QuickSteps from '@/components/counter/quick-steps';
import StateTabs from '@/components/counter/state-tabs';

import { showState } from '@/hooks/count-actions';
import { useShownState } from '@/hooks/use-counts';
import { useLiveCard } from '@/hooks/use-live-card';

import { cn } from '@/lib/utils';

const COMPACT_BELOW = 700;

interface CountBoardProps {
  session: Session;
  setup: MachineSetup;
  isInFront: boolean;
  onEditSession: () => void;
  onEditButtons: () => void;
}

const CountBoard = ({
  session,
  setup,
  isInFront,
  onEditSession,
  onEditButtons,
}: CountBoardProps): ReactElement => {
  const [isBannerClosed, setIsBannerClosed] = useState(false);
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_BELOW;
  const state = useShownState(setup);
  const machine = session.machine?.name ?? t(`common.gameType.${session.gameType}`);
  const isCardOff = useLiveCard({ logId: session.logId, machine, setup, state }, isInFront);

  return (
    <View className={cn('flex-1 px-4', isCompact ? 'gap-1.5 pb-2' : 'gap-2.5 pb-3')}>
      {isCardOff && !isBannerClosed && <CardBanner onClose={() => setIsBannerClosed(true)} />}
      <CountReadout
        setup={setup}
        state={state}
        investYen={session.investYen}
        isCompact={isCompact}
        onEditSession={onEditSession}
      />
      <QuickSteps sessionId={session.id} setup={setup} stateKey={state.key} />
      {setup.states.length > 1 && (
        <StateTabs states={setup.states} value={state.key} onChange={showState} />
      )}
      <KeyGrid setup={setup} stateKey={state.key} onEditButtons={onEditButtons} />
    </View>
  );
};

export default CountBoard;
