import { cornersByPlay, type Totals } from '@pachinko-ledger/core/rules/totals';
import type { DisplayUnit } from '@pachinko-ledger/core/schemas/preferences';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { unitsOfCorner } from '@/components/ledger/corner-units';
import SignedAmount from '@/components/money/signed-amount';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

import { cn } from '@/lib/utils';

interface TotalsAmountProps {
  totals: Totals | undefined;
  unit: DisplayUnit;
  /** For the figures. */
  className?: string;
  testID?: string;
}

/** A total in yen, or a line for each corner in units. A dash where nothing was finished. */
const TotalsAmount = ({ totals, unit, className, testID }: TotalsAmountProps): ReactElement => {
  const formats = useFormats();

  if (!totals?.sessions) {
    return (
      <Text variant="figure" className={cn('text-muted-foreground', className)} testID={testID}>
        –
      </Text>
    );
  }
  if (unit === 'yen') {
    return <SignedAmount value={totals.yen} className={className} testID={testID} />;
  }
  return (
    <View className="items-end" testID={testID}>
      {cornersByPlay(totals).map((corner) => (
        <View key={corner} className="flex-row flex-wrap items-center justify-end gap-x-1.5">
          <Text variant="caption">{formats.corner(corner)}</Text>
          <SignedAmount
            value={totals.corners[corner]?.units ?? 0}
            unitsOf={unitsOfCorner(corner)}
            className="text-sm"
          />
        </View>
      ))}
    </View>
  );
};

export default TotalsAmount;
