import type { GroupSession } from '@pachinko-ledger/core/schemas/api/group-sessions';
import type { GroupDetail } from '@pachinko-ledger/core/schemas/api/groups';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import DayJointPlays from '@/components/group/day-joint-plays';
import QueryGate from '@/components/group/query-gate';
import SignedAmount from '@/components/money/signed-amount';
import { describeInvest, describeOut } from '@/components/session/session-facts';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { SectionBand } from '@/components/ui/section-band';
import { Text } from '@/components/ui/text';

import { useDayRecords } from '@/hooks/use-group-records';
import { useLedgerState } from '@/hooks/use-ledger';

import { useFormats } from '@/i18n/formats';

interface DayRecordsProps {
  group: GroupDetail;
  day: string;
  /** The day's balance by member. */
  totals: ReadonlyMap<string, number>;
}

/** A day's records under each member's total, then its joint plays. */
const DayRecords = ({ group, day, totals }: DayRecordsProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const records = useDayRecords(group.id, day);

  const handleOpen = ({ id, ownId }: GroupSession): void => {
    const isInLedger = ownId !== undefined && useLedgerState.getState().ledger.sessions.has(ownId);

    if (isInLedger) navigation.navigate('SessionEditor', { id: ownId });
    else navigation.navigate('GroupRecord', { groupId: group.id, sessionId: id });
  };

  const renderRecord = (record: GroupSession): ReactElement => {
    const { play } = record;

    return (
      <ListRow
        key={record.id}
        title={play.machine?.name ?? t(`common.gameType.${play.gameType}`)}
        subtitle={play.store?.name}
        trailing={<SignedAmount value={record.balanceYen} />}
        onPress={() => handleOpen(record)}
        testID="group-record">
        <Text variant="caption">
          {t('group.record.amounts', {
            invest: describeInvest(formats, play),
            out: describeOut(formats, play),
          })}
        </Text>
      </ListRow>
    );
  };

  const renderAuthors = (all: GroupSession[]): ReactElement[] =>
    [...new Map(all.map(({ author }) => [author.id, author.displayName]))].map(([id, name]) => {
      const total = totals.get(id);

      return (
        <Fragment key={id}>
          <SectionBand
            title={name}
            trailing={total !== undefined && <SignedAmount value={total} testID="day-total" />}
          />
          {all.filter(({ author }) => author.id === id).map(renderRecord)}
        </Fragment>
      );
    });

  return (
    <>
      <Text role="heading" variant="strong" className="px-4 py-2">
        {formats.shortDate(day)}
      </Text>
      <QueryGate query={records}>
        {(all) => (
          <>
            {all.length === 0 && (
              <Text variant="note" className="px-4 pb-4">
                {t('group.noRecords')}
              </Text>
            )}
            {renderAuthors(all)}
            {records.hasNextPage && (
              <Button
                variant="plain"
                label={t('group.more')}
                isBusy={records.isFetchingNextPage}
                onPress={records.fetchNextPage}
              />
            )}
            <DayJointPlays groupId={group.id} day={day} />
          </>
        )}
      </QueryGate>
    </>
  );
};

export default DayRecords;
