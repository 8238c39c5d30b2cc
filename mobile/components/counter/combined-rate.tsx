import { observedRate } from '@pachinko-ledger/core/rules/count-rate';
import type { CombinedRate as Combination } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { useCombinedCount, useGamesForRates } from '@/hooks/use-counts';

interface CombinedRateProps {
  stateKey: string;
  combination: Combination;
}

const CombinedRate = ({ stateKey, combination }: CombinedRateProps): ReactElement => {
  const count = useCombinedCount(stateKey, combination.buttonKeys);
  const rate = observedRate(useGamesForRates(stateKey), count);

  return (
    <View accessible className="grow flex-row items-baseline gap-3" testID="combined-rate">
      <Text variant="note" className="grow">
        {combination.name}
      </Text>
      <Text variant="figure" className="text-muted-foreground">
        {count}
      </Text>
      <Text variant="figure">{rate ?? '–'}</Text>
    </View>
  );
};

export default CombinedRate;
