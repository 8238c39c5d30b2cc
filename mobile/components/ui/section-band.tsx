import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface SectionBandProps {
  title: string;
  trailing?: ReactNode;
}

export const SectionBand = ({ title, trailing }: SectionBandProps): ReactElement => (
  <View className="min-h-8 flex-row items-center justify-between gap-3 bg-muted px-4 py-1">
    <Text role="heading" variant="label" className="shrink">
      {title}
    </Text>
    {trailing}
  </View>
);
