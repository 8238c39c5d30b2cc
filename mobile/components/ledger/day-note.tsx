import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';
import { signedCompact, signedNumber } from '@/i18n/signed-figures';

import { cn } from '@/lib/utils';

// A cell is 44 pt wide on a small phone, which holds five digits in full.
const COMPACT_FROM = 100_000;

interface DayNoteProps {
  /** Absent on a day with only sessions in progress, or only other corners. */
  amount: number | undefined;
}

/** A played day's total, short enough for a calendar cell. */
const DayNote = ({ amount }: DayNoteProps): ReactElement => {
  const { i18n } = useTranslation();
  const formats = useFormats();

  const sign = Math.sign(amount ?? 0);

  const describe = (value: number): string =>
    Math.abs(value) < COMPACT_FROM
      ? signedNumber(formats, value)
      : signedCompact(value, i18n.language);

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
      {amount === undefined ? '•' : describe(amount)}
    </Text>
  );
};

export default DayNote;
