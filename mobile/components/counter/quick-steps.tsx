import { gamesCell, keysOfCell, type Step } from '@pachinko-ledger/core/rules/tap-replay';
import type { MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

import { addCash, CASH_STEP_YEN, stepCell, undoLast } from '@/hooks/count-actions';
import { useCanUndo } from '@/hooks/use-counts';

import { useFormats } from '@/i18n/formats';

import { showToast } from '@/lib/toast';
import { cn } from '@/lib/utils';

const GAME_STEPS = [1, 10, 100];
const STEP = 'min-h-11 min-w-11 grow items-center justify-center active:opacity-60';

interface QuickStepsProps {
  sessionId: string;
  setup: MachineSetup;
  stateKey: string;
}

const QuickSteps = ({ sessionId, setup, stateKey }: QuickStepsProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const canUndo = useCanUndo();

  const describe = (undone: Step | 'cash'): { what: string; change: string } => {
    if (undone === 'cash') {
      return { what: t('counter.invested'), change: formats.signedYen(CASH_STEP_YEN) };
    }
    const { buttonKey } = keysOfCell(undone.cell);
    const name = setup.buttons.find(({ key }) => key === buttonKey)?.name ?? t('counter.count');

    return {
      what: buttonKey ? name : t('counter.games.label'),
      change: `${undone.change > 0 ? '+' : ''}${formats.number(undone.change)}`,
    };
  };

  const handleUndo = async (): Promise<void> => {
    const undone = await undoLast(sessionId);

    if (undone) showToast(t('counter.undone', describe(undone)));
  };

  return (
    <View className="flex-row gap-2">
      <View className="grow-[3] flex-row overflow-hidden rounded-lg bg-primary-soft">
        {GAME_STEPS.map((games, index) => (
          <Pressable
            key={games}
            role="button"
            aria-label={t('counter.games.add', { games })}
            onPress={() => stepCell(gamesCell(stateKey), games)}
            testID={`add-games-${games}`}
            className={cn(STEP, index > 0 && 'border-l-2 border-background')}>
            <Text variant="figure" maxFontSizeMultiplier={1.1} className="text-sm text-primary">
              +{games}
              {t('counter.games.unit')}
            </Text>
          </Pressable>
        ))}
      </View>
      <Pressable
        role="button"
        aria-label={t('counter.addCash', { yen: formats.yen(CASH_STEP_YEN) })}
        onPress={() => addCash(sessionId)}
        testID="add-cash"
        className={cn(STEP, 'rounded-lg bg-accent-soft px-1')}>
        <Text variant="figure" maxFontSizeMultiplier={1.1} className="text-sm">
          {formats.signedYen(CASH_STEP_YEN)}
        </Text>
      </Pressable>
      <IconButton
        icon="arrow-undo"
        label={t('counter.undo')}
        onPress={handleUndo}
        isDisabled={!canUndo}
        testID="undo"
      />
    </View>
  );
};

export default QuickSteps;
