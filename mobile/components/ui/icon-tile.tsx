import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';

/** The rounded square that leads a row. */
export const IconTile = ({ name }: { name: IconName }): ReactElement => (
  <View className="h-10 w-10 items-center justify-center rounded-lg bg-muted">
    <Icon name={name} color="primary" />
  </View>
);
