import { cornerKey } from '@pachinko-ledger/core/rules/corner';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import CardBalance from '@/components/session/card-balance';
import UnitsField from '@/components/session/units-field';
import StoredEntryDialog from '@/components/store/stored-entry-dialog';
import { Button } from '@/components/ui/button';
import { Fold } from '@/components/ui/fold';
import { Text } from '@/components/ui/text';

import { useStore, useStoredBalance } from '@/hooks/use-store';

import type { SessionControl } from '@/forms/session-schema';

/** Whose card a session draws on: the player's, none (it was imported), or its author's. */
export type CardHolder = 'player' | 'none' | 'author';

interface StoredFieldsProps {
  control: SessionControl;
  holder: CardHolder;
  sessionId: string | undefined;
}

const StoredFields = ({ control, holder, sessionId }: StoredFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSettingBalance, setIsSettingBalance] = useState(false);
  const [storeRef, corner] = useWatch({ control, name: ['store', 'corner'] });
  const { errors, defaultValues } = useFormState({ control, name: ['investStored', 'deposit'] });
  const store = useStore(holder === 'player' ? storeRef?.id : undefined);
  const card = store && { storeId: store.id, cornerKey: cornerKey(corner) };
  const balance = useStoredBalance(card);

  const { gameType } = corner;
  const isInUse = balance !== 0 || Boolean(defaultValues?.investStored || defaultValues?.deposit);

  const handleClose = (): void => setIsSettingBalance(false);

  return (
    <Fold
      title={t(`editor.stored.${gameType}`)}
      isWanted={isInUse}
      hasError={Boolean(errors.investStored ?? errors.deposit)}
      testID="fold-stored">
      <View className="flex-row gap-2">
        <UnitsField control={control} name="investStored" label={t('editor.investStored')} />
        <UnitsField control={control} name="deposit" label={t(`editor.deposit.${gameType}`)} />
      </View>
      {holder === 'none' && <Text variant="caption">{t('editor.outsideStored')}</Text>}
      {card && (
        <View className="flex-row flex-wrap items-center gap-2">
          <CardBalance control={control} card={card} balance={balance} sessionId={sessionId} />
          <View className="flex-row gap-2">
            <Button
              variant="soft"
              size="small"
              label={t('store.setBalance')}
              onPress={() => setIsSettingBalance(true)}
              testID="set-balance"
            />
            <Button
              variant="soft"
              size="small"
              label={t('editor.storeHistory')}
              onPress={() => navigation.navigate('StoreDetail', { storeId: card.storeId })}
              testID="open-store"
            />
          </View>
        </View>
      )}
      {card && isSettingBalance && (
        <StoredEntryDialog
          card={card}
          action="setBalance"
          isBeforeEdit
          onSaved={handleClose}
          onClose={handleClose}
        />
      )}
    </Fold>
  );
};

export default StoredFields;
