import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { cn } from '@/lib/utils';

// The display face has one weight; on the web, Japanese needs the weight to pick its own bold.
const textVariants = cva('text-foreground', {
  variants: {
    variant: {
      title: 'font-display text-2xl web:font-semibold',
      heading: 'font-display text-lg web:font-semibold',
      strong: 'text-base font-semibold',
      body: 'text-base',
      label: 'text-sm font-medium text-muted-foreground',
      note: 'text-sm text-muted-foreground',
      caption: 'text-xs text-muted-foreground',
      figure: 'font-display text-base web:font-semibold',
    },
  },
  defaultVariants: { variant: 'body' },
});

const TABULAR: NativeTextProps['style'] = { fontVariant: ['tabular-nums'] };

export type TextProps = NativeTextProps & VariantProps<typeof textVariants>;

export const Text = ({ variant, className, style, ...props }: TextProps): ReactElement => (
  <NativeText
    maxFontSizeMultiplier={1.6}
    className={cn(textVariants({ variant }), className)}
    style={variant === 'figure' ? [TABULAR, style] : style}
    {...props}
  />
);
