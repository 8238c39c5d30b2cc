import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

interface PlaceRowProps {
  name: string;
  subtitle: string;
  icon: IconName;
  isFavourite: boolean;
  onChoose: () => void;
  onToggleFavourite: () => void;
  /** Given for a private entry. */
  onEdit?: () => void;
}

/** The name wraps, since the versions of a machine differ only at its end. */
const PlaceRow = ({
  name,
  subtitle,
  icon,
  isFavourite,
  onChoose,
  onToggleFavourite,
  onEdit,
}: PlaceRowProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center border-b border-border pr-1">
      <Pressable
        role="button"
        onPress={() => onChoose()}
        testID="search-result"
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-4 active:bg-muted">
        <IconTile name={icon} />
        <View className="flex-1">
          <Text numberOfLines={3} className="font-medium">
            {name}
          </Text>
          {subtitle ? (
            <Text variant="note" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {onEdit && (
        <IconButton
          variant="plain"
          icon="create-outline"
          label={t('picker.edit', { name })}
          onPress={onEdit}
          testID="search-edit"
        />
      )}
      <IconButton
        variant="plain"
        icon={isFavourite ? 'star' : 'star-outline'}
        label={t(isFavourite ? 'picker.unstar' : 'picker.star', { name })}
        onPress={onToggleFavourite}
        testID="search-star"
      />
    </View>
  );
};

export default PlaceRow;
