import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

import { usePalette } from '@/lib/use-palette';

const CENTRED = 'grow items-center justify-center gap-4 px-8 py-10';

export const LoadingState = (): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className={CENTRED}>
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().primary} />
    </View>
  );
};

interface EmptyStateProps {
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export const EmptyState = ({ message, children }: EmptyStateProps): ReactElement => (
  <View className={CENTRED}>
    <Text className="text-center text-muted-foreground">{message}</Text>
    {children}
  </View>
);

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export const ErrorState = ({ message, onRetry }: ErrorStateProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <EmptyState message={message}>
      <Button variant="outline" label={t('common.retry')} onPress={onRetry} testID="retry" />
    </EmptyState>
  );
};
