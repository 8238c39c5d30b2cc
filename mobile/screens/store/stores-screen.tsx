import { parseCornerKey } from '@pachinko-ledger/core/rules/corner';
import { cardId, storedHistory } from '@pachinko-ledger/core/rules/stored-units';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import StorePicker from '@/components/picker/store-picker';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

import { useLedgerState } from '@/hooks/use-ledger';
import { useStoredMovements } from '@/hooks/use-store';

import { useFormats } from '@/i18n/formats';

import type { StackProps } from '@/navigation/routes';

const StoresScreen = ({ navigation }: StackProps<'Stores'>): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const stores = useLedgerState(({ ledger }) => ledger.stores);
  const movements = useStoredMovements();

  const rows = useMemo(() => {
    const latest = new Map(
      storedHistory(movements)
        .reverse()
        .map((movement) => [cardId(movement), movement])
    );
    const held = [...latest.values()].filter(({ balance }) => balance !== 0);

    return [...stores.values()]
      .map((store) => ({
        store,
        balances: held
          .filter(({ storeId }) => storeId === store.id)
          .map(
            ({ cornerKey, balance }) =>
              `${formats.corner(cornerKey)} ${formats.units(balance, parseCornerKey(cornerKey).gameType)}`
          )
          .join(' · '),
      }))
      .sort(
        (a, b) =>
          Number(b.balances !== '') - Number(a.balances !== '') ||
          b.store.updatedAt - a.store.updatedAt
      );
  }, [stores, movements, formats]);

  const handleOpen = (storeId: string): void => navigation.navigate('StoreDetail', { storeId });

  return (
    <Screen title={t('store.title')} leave="back">
      <View className="border-b border-border px-4 pb-3">
        <StorePicker
          label={t('store.find')}
          value={undefined}
          onChange={(store) => store && handleOpen(store.id)}
        />
      </View>
      <FlatList
        data={rows}
        keyExtractor={({ store }) => store.id}
        renderItem={({ item: { store, balances } }) => (
          <ListRow
            icon="storefront-outline"
            title={store.name}
            subtitle={balances || `${store.prefecture} ${store.city}`.trim()}
            onPress={() => handleOpen(store.id)}
            testID="store-row"
          />
        )}
        ListEmptyComponent={<EmptyState message={t('store.empty')} />}
      />
    </Screen>
  );
};

export default StoresScreen;
