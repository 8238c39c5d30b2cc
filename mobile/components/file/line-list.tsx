import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

interface LineListProps<Item> {
  items: readonly Item[];
  /** What stands beside the line's number, and what is wrong with it. */
  describe: (item: Item) => { cell?: string; cause: string };
  testID: string;
}

/** Lines of a file, a few at a time, as every line of a long file may be listed. */
const LineList = <Item extends { line: number }>({
  items,
  describe,
  testID,
}: LineListProps<Item>): ReactElement => {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);

  return (
    <View>
      {items.slice(0, shown).map((item) => {
        const { cell, cause } = describe(item);

        return (
          <View key={item.line} className="border-b border-border py-2" testID={testID}>
            <View className="flex-row gap-2">
              <Text className="text-sm font-semibold">
                {t('file.import.line', { line: item.line })}
              </Text>
              <Text numberOfLines={1} className="flex-1 text-sm">
                {cell}
              </Text>
            </View>
            <Text variant="note">{cause}</Text>
          </View>
        );
      })}
      {items.length > shown && (
        <Button
          variant="plain"
          size="small"
          label={t('file.import.showMore', { left: items.length - shown })}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </View>
  );
};

export default LineList;
