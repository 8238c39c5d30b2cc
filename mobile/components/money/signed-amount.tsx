import type { GameType } from '@pachinko-ledger/core/schemas/primitives';
import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

import { cn } from '@/lib/utils';

interface SignedAmountProps extends Omit<TextProps, 'children'> {
  value: number;
  /** Medals or balls. Without it the value is yen. */
  unitsOf?: GameType;
}

/** A gain or a loss, told by its sign as well as its colour. */
const SignedAmount = ({ value, unitsOf, className, ...text }: SignedAmountProps): ReactElement => {
  const formats = useFormats();

  return (
    <Text
      variant="figure"
      className={cn(value > 0 && 'text-gain', value < 0 && 'text-loss', className)}
      {...text}>
      {unitsOf ? formats.signedUnits(value, unitsOf) : formats.signedYen(value)}
    </Text>
  );
};

export default SignedAmount;
