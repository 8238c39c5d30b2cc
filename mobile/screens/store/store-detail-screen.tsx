import {
  cornerKey,
  cornerOf,
  NOMINAL_PRICES,
  parCorner,
  DEFAULT_CORNERS,
} from '@pachinko-ledger/core/rules/corner';
import { removeCorner, saveCorner } from '@pachinko-ledger/core/rules/store-edits';
import { storedHistory } from '@pachinko-ledger/core/rules/stored-units';
import type { Corner } from '@pachinko-ledger/core/schemas/store';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import CornerSection from '@/components/store/corner-section';
import CornerSheet from '@/components/store/corner-sheet';
import MovementRow from '@/components/store/movement-row';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SectionBand } from '@/components/ui/section-band';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';

import { commitOrReport } from '@/hooks/use-ledger';
import { useStore, useStoredMovements } from '@/hooks/use-store';

import { useFormats } from '@/i18n/formats';

import type { StackProps } from '@/navigation/routes';

import { ask } from '@/lib/ask';

const StoreDetailScreen = ({ route }: StackProps<'StoreDetail'>): ReactElement => {
  const { storeId } = route.params;
  const { t } = useTranslation();
  const formats = useFormats();
  const [edited, setEdited] = useState<Corner>();
  const store = useStore(storeId);
  const movements = useStoredMovements();

  const history = useMemo(
    () => storedHistory(movements.filter((movement) => movement.storeId === storeId)),
    [movements, storeId]
  );

  const handleSave = async (corner: Corner): Promise<void> => {
    if (await commitOrReport((ledger) => saveCorner(ledger, storeId, corner, Date.now())))
      setEdited(undefined);
  };

  const handleRemove = async (corner: Corner): Promise<void> => {
    const card = { storeId, cornerKey: cornerKey(corner) };
    const answer = await ask({
      title: t('store.removeCornerTitle', { corner: formats.corner(card.cornerKey) }),
      message: t('store.removeCornerMessage'),
      choices: [{ answer: 'delete', label: t('common.delete'), isDestructive: true }],
      cancelLabel: t('common.cancel'),
    });

    if (answer && (await commitOrReport((ledger) => removeCorner(ledger, card, Date.now()))))
      setEdited(undefined);
  };

  if (!store) {
    return (
      <Screen title={t('common.store')} leave="back">
        <EmptyState message={t('store.gone')} />
      </Screen>
    );
  }

  // A session can store units at a corner that the store has no rates for, and they must show.
  const corners = new Map(store.corners.map((corner) => [cornerKey(corner), corner]));
  for (const { cornerKey: key, session } of history) {
    if (session && !corners.has(key)) corners.set(key, cornerOf(session));
  }
  const unusedCorner = NOMINAL_PRICES.slot
    .map((price) => parCorner('slot', price))
    .find((corner) => !corners.has(cornerKey(corner)));

  return (
    <Screen title={store.name} leave="back">
      <FlatList
        data={history}
        keyExtractor={(movement) => movement.id}
        renderItem={({ item }) => <MovementRow movement={item} />}
        ListHeaderComponent={
          <>
            {[...corners].map(([key, corner]) => (
              <CornerSection
                key={key}
                storeId={storeId}
                corner={corner}
                onEditRates={() => setEdited(corner)}
              />
            ))}
            <View className="px-4 pb-4">
              <Button
                variant="outline"
                icon="add"
                label={t('store.addCorner')}
                onPress={() => setEdited(unusedCorner ?? DEFAULT_CORNERS.slot)}
                testID="add-corner"
              />
            </View>
            <SectionBand title={t('store.history')} />
          </>
        }
        ListEmptyComponent={<EmptyState message={t('store.noHistory')} />}
        keyboardShouldPersistTaps="handled"
      />
      {edited && (
        <CornerSheet
          canChangeGameType
          value={edited}
          known={store.corners}
          onSave={handleSave}
          onClose={() => setEdited(undefined)}>
          <Text variant="note">{t('store.pastUnchanged')}</Text>
          {store.corners.length > 1 && store.corners.includes(edited) && (
            <Button
              variant="destructive"
              size="small"
              label={t('store.removeCorner', { corner: formats.corner(cornerKey(edited)) })}
              onPress={() => handleRemove(edited)}
              testID="remove-corner"
            />
          )}
        </CornerSheet>
      )}
    </Screen>
  );
};

export default StoreDetailScreen;
