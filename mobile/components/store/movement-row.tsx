import { parseCornerKey } from '@pachinko-ledger/core/rules/corner';
import type { StoredMovement } from '@pachinko-ledger/core/rules/stored-units';
import { useNavigation, StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SignedAmount from '@/components/money/signed-amount';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

interface MovementRowProps {
  movement: StoredMovement & { balance: number };
}

const MovementRow = ({ movement }: MovementRowProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();

  const { kind, date, cornerKey, units, balance, session } = movement;
  const { gameType } = parseCornerKey(cornerKey);

  return (
    <ListRow
      title={`${t(`store.movement.${kind}`)} · ${formats.corner(cornerKey)}`}
      subtitle={[formats.date(date), session?.machine?.name].filter(Boolean).join('\n')}
      onPress={
        session &&
        (() => navigation.dispatch(StackActions.push('SessionEditor', { id: session.id })))
      }
      trailing={
        <View className="items-end">
          <SignedAmount value={units} unitsOf={gameType} />
          <Text variant="caption">
            {t('store.balanceAfter', { units: formats.number(balance) })}
          </Text>
        </View>
      }
      testID="stored-movement"
    />
  );
};

export default MovementRow;
