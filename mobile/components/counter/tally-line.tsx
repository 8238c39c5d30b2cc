import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

interface TallyLineProps {
  name: string;
  value: string;
  rate?: string;
  /** A state's own line, a counted button, or a sum of buttons. */
  kind: 'games' | 'count' | 'combined';
  onPress?: () => void;
}

const TallyLine = ({ name, value, rate, kind, onPress }: TallyLineProps): ReactElement => {
  const Line = onPress ? Pressable : View;

  return (
    <Line
      {...(onPress && { role: 'button', onPress })}
      testID={`tally-${kind}`}
      className={cn(
        'flex-row items-center gap-3 px-3 py-1',
        onPress ? 'min-h-11 active:opacity-60' : 'min-h-9',
        kind === 'games' ? 'bg-muted' : 'border-t border-border'
      )}>
      <Text
        variant={kind === 'combined' ? 'note' : 'body'}
        className={cn('flex-1', kind === 'games' && 'font-semibold')}>
        {name}
      </Text>
      <Text variant="figure" className={cn(onPress && 'text-primary')}>
        {value}
      </Text>
      {kind !== 'games' && (
        <Text variant="figure" className="min-w-16 text-right text-sm text-muted-foreground">
          {rate ?? '–'}
        </Text>
      )}
    </Line>
  );
};

export default TallyLine;
