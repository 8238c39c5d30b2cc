import { combinedCount, gamesForRates, observedRate } from '@pachinko-ledger/core/rules/count-rate';
import { valuesOfTally } from '@pachinko-ledger/core/rules/tally';
import { countCell } from '@pachinko-ledger/core/rules/tap-replay';
import type { Tally } from '@pachinko-ledger/core/schemas/tally';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TallyLine from '@/components/counter/tally-line';

import { useStateName } from '@/hooks/use-state-name';

import { useFormats } from '@/i18n/formats';

export interface TallyEntry {
  state: Tally['states'][number];
  /** Absent for the state's games. */
  button?: Tally['buttons'][number];
}

interface TallyStateProps {
  tally: Tally;
  state: Tally['states'][number];
  onEdit?: (entry: TallyEntry) => void;
}

const TallyState = ({ tally, state, onEdit }: TallyStateProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const stateName = useStateName();

  const values = valuesOfTally(tally);
  const isListed = (buttonKey: string): boolean => values.has(countCell(state.key, buttonKey));
  const figuresOf = (buttonKeys: string[]): { value: string; rate?: string } => {
    const count = combinedCount(values, state.key, buttonKeys);

    return {
      value: formats.number(count),
      rate: observedRate(gamesForRates(values, state.key), count),
    };
  };

  return (
    <View className="overflow-hidden rounded-lg border border-border bg-card">
      <TallyLine
        kind="games"
        name={stateName(state)}
        value={`${formats.number(state.games)} ${t('counter.games.unit')}`}
        onPress={onEdit && (() => onEdit({ state }))}
      />
      {tally.buttons
        .filter(({ key }) => isListed(key))
        .map((button) => (
          <TallyLine
            key={button.key}
            kind="count"
            name={button.name}
            {...figuresOf([button.key])}
            onPress={onEdit && (() => onEdit({ state, button }))}
          />
        ))}
      {tally.combinedRates
        ?.filter(({ buttonKeys }) => buttonKeys.some(isListed))
        .map(({ key, name, buttonKeys }) => (
          <TallyLine key={key} kind="combined" name={name} {...figuresOf(buttonKeys)} />
        ))}
    </View>
  );
};

export default TallyState;
