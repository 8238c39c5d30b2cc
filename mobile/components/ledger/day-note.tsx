import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';

import { signedCompact } from '@/i18n/compact-number';

import { cn } from '@/lib/utils';

interface DayNoteProps {
  /** Absent on a day with only sessions in progress, or only other corners. */
  amount: number | undefined;
}

/** A played day's total, short enough for a calendar cell. */
const DayNote = ({ amount }: DayNoteProps): ReactElement => {
  const { i18n } = useTranslation();

  const sign = Math.sign(amount ?? 0);

  return (
    <Text
      variant="figure"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      className={cn(
        'text-[11px] leading-4 tracking-tighter',
        sign > 0 && 'text-gain',
        sign < 0 && 'text-loss'
      )}>
      {amount === undefined ? '•' : signedCompact(amount, i18n.language)}
    </Text>
  );
};

export default DayNote;
