import type { GameType } from '@pachinko-ledger/core/schemas/primitives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { cn } from '@/lib/utils';

interface CornerTileProps {
  gameType: GameType;
  price: number;
}

/** The corner as players name it, 20 over スロ, in the place of a row's icon. */
const CornerTile = ({ gameType, price }: CornerTileProps): ReactElement => {
  const { t } = useTranslation();

  return (
    <View
      className={cn(
        'min-h-10 min-w-10 items-center justify-center rounded-lg px-1',
        gameType === 'slot' ? 'bg-primary-soft' : 'bg-accent-soft'
      )}>
      <Text variant="figure" className="text-sm leading-[18px]">
        {t('ledger.tile.price', { price })}
      </Text>
      <Text className="text-[11px] leading-[13px]">{t(`ledger.tile.${gameType}`)}</Text>
    </View>
  );
};

export default CornerTile;
