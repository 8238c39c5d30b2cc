import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface FigureRowProps {
  label: string;
  children: ReactNode;
  testID?: string;
}

const FigureRow = ({ label, children, testID }: FigureRowProps): ReactElement => (
  <View
    className="min-h-11 flex-row items-center gap-3 border-b border-border py-1"
    testID={testID}>
    <Text variant="note" className="flex-1">
      {label}
    </Text>
    {children}
  </View>
);

export default FigureRow;
