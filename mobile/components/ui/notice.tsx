import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

interface NoticeProps {
  message: string;
  tone?: 'info' | 'error';
  /** Actions under the message. */
  children?: ReactNode;
  className?: string;
  testID?: string;
}

export const Notice = ({
  message,
  tone = 'info',
  children,
  className,
  testID,
}: NoticeProps): ReactElement => {
  const isError = tone === 'error';

  return (
    <View
      testID={testID}
      className={cn(
        'gap-2 rounded-lg p-3',
        isError ? 'border border-destructive bg-card' : 'bg-accent-soft',
        className
      )}>
      <View className="flex-row gap-2">
        <Icon
          name={isError ? 'alert-circle' : 'information-circle-outline'}
          color={isError ? 'destructive' : 'foreground'}
        />
        <Text role={isError ? 'alert' : undefined} className="flex-1 text-sm">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
};
