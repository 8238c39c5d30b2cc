import { LIMITS } from '@pachinko-ledger/core/rules/limits';
import {
  moveItem,
  type SetupItem,
  type SetupList,
} from '@pachinko-ledger/core/rules/machine-setup';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SetupRow, { type RowFace } from '@/components/machine/setup-row';
import type { ItemSheetProps, SetupEditor } from '@/components/machine/setup-sheet';
import { Button } from '@/components/ui/button';
import { SectionBand } from '@/components/ui/section-band';
import { Text } from '@/components/ui/text';

import { describeFailure } from '@/i18n/failure';

import { showToast } from '@/lib/toast';

interface SetupSectionProps<List extends SetupList> extends SetupEditor {
  list: List;
  faceOf: (item: SetupItem<List>) => RowFace;
  ItemSheet: ComponentType<ItemSheetProps<SetupItem<List>>>;
}

/** One list of a setup: its rows in order, and the sheet that adds or edits one. */
const SetupSection = <List extends SetupList>({
  list,
  faceOf,
  ItemSheet,
  ...editor
}: SetupSectionProps<List>): ReactElement => {
  const { t } = useTranslation();
  const [open, setOpen] = useState<{ item?: SetupItem<List> }>();

  const name: SetupList = list;
  const items: SetupItem<List>[] = editor.setup[list];
  const limit = LIMITS[name];
  const isFull = items.length >= limit;

  const handleMove = (key: string, step: 1 | -1): Promise<void> =>
    editor
      .onEdit(moveItem(list, key, step))
      .catch((error: unknown) => showToast(describeFailure(t, error), 'error'));

  return (
    <>
      <SectionBand title={t(`machine.${name}.title`)} />
      {items.map((item, index) => (
        <SetupRow
          key={item.key}
          {...faceOf(item)}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onPress={() => setOpen({ item })}
          onMove={(step) => handleMove(item.key, step)}
          testID={`setup-${list}`}
        />
      ))}
      <View className="items-start px-1 py-1">
        {isFull ? (
          <Text variant="note" className="p-3" testID="setup-full">
            {t('machine.full', { limit })}
          </Text>
        ) : (
          <Button
            variant="plain"
            size="small"
            icon="add"
            label={t(`machine.${name}.add`)}
            onPress={() => setOpen({})}
            testID={`setup-add-${list}`}
          />
        )}
      </View>
      {open && <ItemSheet {...editor} item={open.item} onClose={() => setOpen(undefined)} />}
    </>
  );
};

export default SetupSection;
