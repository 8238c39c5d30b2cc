import type { PlaceKind } from '@pachinko-ledger/core/rules/own-places';
import { search, type Searchable } from '@pachinko-ledger/core/rules/search';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView } from 'react-native';

import PlaceRow from '@/components/picker/place-row';
import SearchField from '@/components/picker/search-field';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ErrorState, LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';

import type { PlaceList } from '@/hooks/use-place-list';

interface PlaceSearchProps<Entry> {
  kind: PlaceKind;
  list: PlaceList<Entry>;
  text: string;
  onTextChange: (text: string) => void;
  /** Memoised: a new one runs the search again. */
  filter: ((entry: Entry) => boolean) | undefined;
  /** The chips that set `filter`. */
  filters: ReactNode;
  /** Shown under the results. */
  footer?: ReactNode;
  describe: (entry: Entry) => { icon: IconName; facts: (string | undefined)[] };
  onChoose: (entry: Entry) => void;
  onStar: (entry: Entry, isFavourite: boolean) => void;
  onEdit: (entry: Entry) => void;
  onAdd: (name: string) => void;
  /** Given while the field has a value. */
  onUnset?: () => void;
  onClose: () => void;
}

const PlaceSearch = <Entry extends Searchable>({
  kind,
  list: { entries, own, recentIds, pinnedIds, status, retry },
  text,
  onTextChange,
  filter,
  filters,
  footer,
  describe,
  onChoose,
  onStar,
  onEdit,
  onAdd,
  onUnset,
  onClose,
}: PlaceSearchProps<Entry>): ReactElement => {
  const { t } = useTranslation();
  const view = useRef<FlatList<Entry>>(null);

  const results = useMemo(
    () => search(entries, text, { pinnedIds, filter }),
    [entries, text, pinnedIds, filter]
  );
  const typed = text.trim();

  // Other results start from the top; starring a row leaves the list where it is.
  useEffect(
    () => view.current?.scrollToOffset({ offset: 0, animated: false }),
    [text, results.length]
  );

  const renderRow = ({ item }: { item: Entry }): ReactElement => {
    const { isPrivate = false, isFavourite = false } = own.get(item.id) ?? {};
    const { icon, facts } = describe(item);

    return (
      <PlaceRow
        name={item.name}
        subtitle={[isPrivate && t('picker.private'), ...facts].filter(Boolean).join(' · ')}
        icon={recentIds.includes(item.id) ? 'time-outline' : icon}
        isFavourite={isFavourite}
        onChoose={() => onChoose(item)}
        onToggleFavourite={() => onStar(item, !isFavourite)}
        onEdit={isPrivate ? () => onEdit(item) : undefined}
      />
    );
  };

  const header = onUnset && typed === '' && (
    <ListRow
      icon="remove-circle-outline"
      title={t(`picker.${kind}.unset`)}
      trailing={null}
      onPress={onUnset}
      testID="search-unset"
    />
  );

  const ending = (
    <>
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <ErrorState message={t('common.loadFailed')} onRetry={retry} />}
      {status === 'ready' && results.length === 0 && !footer && (
        <Text className="px-8 py-6 text-center text-muted-foreground">
          {t(filter ? 'picker.noResultsFiltered' : 'picker.noResults')}
        </Text>
      )}
      {status !== 'loading' && typed !== '' && (
        <ListRow
          icon="add"
          title={t('picker.addTyped', { name: typed })}
          subtitle={t(`picker.${kind}.addHint`)}
          onPress={() => onAdd(typed)}
          testID="search-add"
        />
      )}
      {status === 'ready' && footer}
    </>
  );

  return (
    <Screen
      leave="close"
      onLeave={onClose}
      title={
        <SearchField text={text} onChange={onTextChange} placeholder={t(`picker.${kind}.search`)} />
      }>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="shrink-0 grow-0 border-b border-border"
        contentContainerClassName="gap-2 px-4 pb-2">
        {filters}
      </ScrollView>
      <FlatList
        ref={view}
        data={results}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header || null}
        ListFooterComponent={ending}
      />
    </Screen>
  );
};

export default PlaceSearch;
