import type { Store } from '@pachinko-ledger/core/schemas/store';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import FilterChip from '@/components/picker/filter-chip';
import PlaceSearch from '@/components/picker/place-search';
import PrivateStoreForm from '@/components/picker/private-store-form';
import { Chip } from '@/components/ui/chip';
import { SectionBand } from '@/components/ui/section-band';

import { keepStore } from '@/hooks/keep-place';
import { usePlaceActions, type PlacePickerEvents } from '@/hooks/use-place-actions';
import { useStoreList } from '@/hooks/use-place-list';
import { usePrefectureOptions } from '@/hooks/use-prefecture-options';

import type { StoreValues } from '@/forms/place-form-schemas';

import type { DirectoryStore } from '@/lib/catalog';

const StoreSearch = (events: PlacePickerEvents<Store>): ReactElement => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [prefecture, setPrefecture] = useState('');
  const list = useStoreList();
  const prefectures = usePrefectureOptions();
  const { draft, form, search, startAdding } = usePlaceActions<StoreValues, Store>(
    keepStore,
    events
  );

  // Until something is asked for, the player's own stores are all that is worth listing.
  const isBlank = text.trim() === '' && prefecture === '';
  const { own } = list;
  const filter = useMemo(() => {
    if (isBlank) return (store: DirectoryStore) => own.has(store.id);
    return prefecture ? (store: DirectoryStore) => store.prefecture === prefecture : undefined;
  }, [isBlank, own, prefecture]);

  const handleBrowse = (value: string): void => {
    Keyboard.dismiss();
    setPrefecture(value);
  };

  if (draft) return <PrivateStoreForm values={draft.values} isNew={draft.isNew} {...form} />;
  return (
    <PlaceSearch<DirectoryStore>
      {...search}
      kind="store"
      list={list}
      text={text}
      onTextChange={setText}
      filter={filter}
      describe={(store) => ({ icon: 'storefront-outline', facts: [store.prefecture + store.city] })}
      onAdd={(name) => startAdding({ name, prefecture, city: '' })}
      filters={
        <FilterChip
          label={t('picker.store.prefecture')}
          options={prefectures}
          value={prefecture}
          onChange={setPrefecture}
          testID="filter-prefecture"
        />
      }
      footer={
        isBlank && (
          <>
            <SectionBand title={t('picker.store.browse')} />
            <View className="flex-row flex-wrap gap-2 p-4">
              {prefectures.map(({ value, label }) => (
                <Chip
                  key={value}
                  label={label}
                  onPress={() => handleBrowse(value)}
                  className="grow basis-[30%] px-1"
                />
              ))}
            </View>
          </>
        )
      }
    />
  );
};

export default StoreSearch;
