import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

const ROW = 'min-h-14 flex-row items-center gap-3 border-b border-border px-4 py-2';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Small facts under the subtitle. */
  children?: ReactNode;
  /** A value at the right. A row that can be pressed shows a chevron without one. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export const ListRow = ({
  title,
  subtitle,
  icon,
  children,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} color="muted-foreground" />,
  testID,
}: ListRowProps): ReactElement => {
  const content = (
    <>
      {icon && <IconTile name={icon} />}
      <View className="flex-1">
        <Text numberOfLines={1} className="font-medium">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="note" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      testID={testID}
      className={`${ROW} active:bg-muted`}>
      {content}
    </Pressable>
  ) : (
    <View testID={testID} className={ROW}>
      {content}
    </View>
  );
};
