import { localClockTime, localDay } from '@pachinko-ledger/core/rules/calendar';
import type { FeedAmounts, FeedEntry } from '@pachinko-ledger/core/schemas/api/group-sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';

import { useFormats, type Formats } from '@/i18n/formats';

const AMOUNT_FORMATS = {
  investYen: 'yen',
  investStored: 'number',
  outUnits: 'number',
  returnYen: 'yen',
  balanceYen: 'signedYen',
} satisfies Record<keyof FeedAmounts, keyof Formats>;
const AMOUNTS = Object.keys(AMOUNT_FORMATS) as (keyof FeedAmounts)[];

const FeedRow = ({ entry, onPress }: { entry: FeedEntry; onPress?: () => void }): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();

  const { before, after } = entry;
  const editedAt = new Date(entry.editedAt);
  const changed = AMOUNTS.filter((name) => before[name] !== after[name]);

  const show = (name: keyof FeedAmounts, value: number | undefined): string =>
    value === undefined ? t('common.none') : formats[AMOUNT_FORMATS[name]](value);

  return (
    <ListRow
      title={`${formats.shortDate(entry.date)} ${entry.machineName ?? ''}`.trim()}
      subtitle={t('group.feed.entry', {
        editor: entry.editor?.displayName ?? t('group.feed.formerMember'),
      })}
      onPress={onPress}
      testID="feed-row">
      {changed.map((name) => (
        <Text key={name} className="text-sm">
          {`${t(`group.feed.${name}`)} ${show(name, before[name])} → ${show(name, after[name])}`}
        </Text>
      ))}
      {changed.length === 0 && <Text className="text-sm">{t('group.feed.otherDetails')}</Text>}
      <Text variant="caption">
        {`${entry.groupName} · ${formats.shortDate(localDay(editedAt))} ${localClockTime(editedAt)}`}
      </Text>
    </ListRow>
  );
};

export default FeedRow;
