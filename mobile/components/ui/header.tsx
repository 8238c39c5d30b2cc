import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

export interface HeaderProps {
  /** A title, or a search field in its place. */
  title: string | ReactElement;
  /** A chevron for a pushed screen, a cross for a form. A tab has neither. */
  leave?: 'back' | 'close';
  onLeave?: () => void;
  actions?: ReactNode;
}

export const Header = ({ title, leave, onLeave, actions }: HeaderProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View
      className={cn('min-h-14 flex-row items-center gap-2 py-1.5 pr-4', leave ? 'pl-1' : 'pl-4')}>
      {leave && onLeave && (
        <IconButton
          variant="plain"
          icon={leave === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${leave}`)}
          onPress={onLeave}
          testID="leave-screen"
        />
      )}
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text role="heading" variant={leave ? 'heading' : 'title'} numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
};
