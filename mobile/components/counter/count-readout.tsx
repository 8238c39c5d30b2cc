import { buttonsOf } from '@pachinko-ledger/core/rules/machine-presets';
import { gamesCell, startCell } from '@pachinko-ledger/core/rules/tap-replay';
import type { MachineSetup, MachineState } from '@pachinko-ledger/core/schemas/machine';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import CombinedRate from '@/components/counter/combined-rate';
import GamesDialog from '@/components/counter/games-dialog';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { setCells } from '@/hooks/count-actions';
import { useCellValue, useTotalGames } from '@/hooks/use-counts';

import { useFormats } from '@/i18n/formats';

import { cn } from '@/lib/utils';

interface CountReadoutProps {
  setup: MachineSetup;
  state: MachineState;
  investYen: number;
  isCompact: boolean;
  onEditSession: () => void;
}

/** The board above the keys: this state's games, the cash put in, and the combined rates. */
const CountReadout = ({
  setup,
  state,
  investYen,
  isCompact,
  onEditSession,
}: CountReadoutProps): ReactElement => {
  const [isTyping, setIsTyping] = useState(false);
  const { t } = useTranslation();
  const formats = useFormats();
  const games = useCellValue(gamesCell(state.key));
  const startReading = useCellValue(startCell(state.key));
  const total = useTotalGames();

  const buttons = buttonsOf(setup, state.key);
  const combinations = setup.combinedRates.filter(({ buttonKeys }) =>
    buttons.some(({ key }) => buttonKeys.includes(key))
  );
  const caption = [
    total === games
      ? t('counter.games.label')
      : t('counter.games.total', { games: formats.number(total) }),
    ...(startReading ? [t('counter.games.from', { reading: formats.number(startReading) })] : []),
  ].join(' · ');
  const half = cn('justify-between px-4 active:opacity-70', isCompact ? 'py-1.5' : 'py-3');
  const ink = 'text-primary-foreground dark:text-foreground';

  return (
    <View className="overflow-hidden rounded-xl border border-border bg-card">
      <View className="flex-row bg-primary dark:bg-primary-soft">
        <Pressable
          role="button"
          onPress={() => setIsTyping(true)}
          testID="edit-games"
          className={cn(half, 'flex-1 pr-0')}>
          <Text numberOfLines={1} maxFontSizeMultiplier={1.3} className={cn('text-xs', ink)}>
            {caption}
          </Text>
          <View className="flex-row items-baseline gap-1.5">
            <Text
              variant="figure"
              maxFontSizeMultiplier={1.1}
              className={cn(
                isCompact ? 'text-[26px] leading-8' : 'text-[44px] leading-[52px]',
                ink
              )}
              testID="games-value">
              {formats.number(games)}
            </Text>
            <Text variant="figure" className={ink}>
              {t('counter.games.unit')}
            </Text>
            <Icon name="create-outline" size={16} color="accent" />
          </View>
        </Pressable>
        <Pressable role="button" onPress={onEditSession} className={cn(half, 'items-end pl-2')}>
          <Text maxFontSizeMultiplier={1.3} className={cn('text-xs', ink)}>
            {t('counter.invested')}
          </Text>
          <Text
            variant="figure"
            maxFontSizeMultiplier={1.1}
            className={cn(isCompact ? 'text-xl' : 'text-2xl leading-10', ink)}
            testID="cash-value">
            {formats.yen(investYen)}
          </Text>
        </Pressable>
      </View>
      {combinations.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName={cn('grow gap-6 px-4', isCompact ? 'py-0.5' : 'py-2')}>
          {combinations.map((combination) => (
            <CombinedRate key={combination.key} stateKey={state.key} combination={combination} />
          ))}
        </ScrollView>
      )}
      {isTyping && (
        <GamesDialog
          state={state}
          value={{ games, startReading }}
          onSave={(changed) => setCells(changed) && setIsTyping(false)}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
};

export default CountReadout;
