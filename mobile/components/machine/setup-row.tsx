import type { ButtonColor } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

import { usePalette } from '@/lib/use-palette';

export interface RowFace {
  name: string;
  subtitle: string;
  color?: ButtonColor;
}

interface SetupRowProps extends RowFace {
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  onMove: (step: 1 | -1) => void;
  testID: string;
}

const SetupRow = ({
  name,
  subtitle,
  color,
  isFirst,
  isLast,
  onPress,
  onMove,
  testID,
}: SetupRowProps): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();

  const canMove = !(isFirst && isLast);

  return (
    <View className="flex-row items-center border-b border-border pr-1">
      <Pressable
        role="button"
        onPress={() => onPress()}
        testID={testID}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-4 pr-3 active:bg-muted">
        {color && (
          <View
            className="h-10 w-10 rounded-lg"
            style={{ backgroundColor: palette[`counter-${color}`] }}
          />
        )}
        <View className="flex-1">
          <Text className="font-medium">{name}</Text>
          <Text variant="note" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        {!canMove && <Icon name="chevron-forward" size={18} color="muted-foreground" />}
      </Pressable>
      {canMove && (
        <>
          <IconButton
            variant="plain"
            icon="arrow-up"
            label={t('machine.moveUp', { name })}
            isDisabled={isFirst}
            onPress={() => onMove(-1)}
          />
          <IconButton
            variant="plain"
            icon="arrow-down"
            label={t('machine.moveDown', { name })}
            isDisabled={isLast}
            onPress={() => onMove(1)}
          />
        </>
      )}
    </View>
  );
};

export default SetupRow;
