import { cornersByPlay, type Totals } from '@pachinko-ledger/core/rules/totals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { unitsOfCorner } from '@/components/ledger/corner-units';
import SignedAmount from '@/components/money/signed-amount';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

import { cn } from '@/lib/utils';

interface CornerChoiceProps {
  totals: Totals;
  value: string;
  onChange: (corner: string) => void;
}

/** Every corner's total in its own units. The chosen one is charted. */
const CornerChoice = ({ totals, value, onChange }: CornerChoiceProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="grow-0">
      <View role="radiogroup" aria-label={t('ledger.corner')} className="flex-row gap-2 px-4 pb-2">
        {cornersByPlay(totals).map((corner) => (
          <Pressable
            key={corner}
            role="radio"
            aria-checked={corner === value}
            onPress={() => onChange(corner)}
            testID={`corner-${corner}`}
            className={cn(
              'min-h-11 justify-center rounded-lg border px-3 py-1 active:opacity-70',
              corner === value ? 'border-primary bg-primary-soft' : 'border-border bg-card'
            )}>
            <Text variant="caption">{formats.corner(corner)}</Text>
            <SignedAmount
              value={totals.corners[corner]?.units ?? 0}
              unitsOf={unitsOfCorner(corner)}
              className="text-sm"
            />
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
};

export default CornerChoice;
