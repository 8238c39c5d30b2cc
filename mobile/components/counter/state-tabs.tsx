import type { MachineState } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/text';

import { useStateName } from '@/hooks/use-state-name';

import { cn } from '@/lib/utils';

interface StateTabsProps {
  states: MachineState[];
  value: string;
  onChange: (stateKey: string) => void;
}

const StateTabs = ({ states, value, onChange }: StateTabsProps): ReactElement => {
  const { t } = useTranslation();
  const stateName = useStateName();

  return (
    <View className="overflow-hidden rounded-lg bg-muted">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow">
        <View role="tablist" aria-label={t('counter.states')} className="grow flex-row">
          {states.map((state) => {
            const isSelected = state.key === value;

            return (
              <Pressable
                key={state.key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(state.key)}
                testID="state-tab"
                className={cn(
                  'min-h-11 min-w-20 grow items-center justify-center rounded-lg px-3 active:opacity-70',
                  isSelected && 'bg-foreground'
                )}>
                <Text variant="strong" className={cn(isSelected && 'text-background')}>
                  {stateName(state)}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
};

export default StateTabs;
