import { cornerKey } from '@pachinko-ledger/core/rules/corner';
import type { GroupSession } from '@pachinko-ledger/core/schemas/api/group-sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TallySummary from '@/components/counter/tally-summary';
import BalanceSummary from '@/components/session/balance-summary';
import { Notice } from '@/components/ui/notice';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

type Fact = [label: string, value: string | undefined];

/** All that a session records, for a member who may not edit it. */
const RecordView = ({ record, why }: { record: GroupSession; why: string }): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();

  const { play, lastEditor } = record;
  const { gameType, lend, exchange } = play;

  const unitsIfAny = (units: number): string | undefined =>
    units > 0 ? formats.units(units, gameType) : undefined;
  const rateOf = ({ units, yen }: typeof lend): string =>
    `${formats.units(units, gameType)} = ${formats.yen(yen)}`;

  const facts: Fact[] = [
    [t('common.date'), formats.date(play.date)],
    [t('common.store'), play.store?.name],
    [t('common.machine'), play.machine?.name],
    [t('group.record.corner'), formats.corner(cornerKey(play))],
    [t('group.record.lend'), rateOf(lend)],
    [t('group.record.exchange'), rateOf(exchange)],
    [t('editor.investYen'), formats.yen(play.investYen)],
    [t('editor.investStored'), unitsIfAny(play.investStored)],
    [t('editor.carriedIn'), unitsIfAny(play.carriedIn)],
    [t('editor.outUnits'), formats.units(play.outUnits, gameType)],
    [t('editor.carriedOut'), unitsIfAny(play.carriedOut)],
    [t(`editor.deposit.${gameType}`), unitsIfAny(play.deposit)],
    [t('editor.returnYen'), play.returnYen === undefined ? undefined : formats.yen(play.returnYen)],
    [t('editor.startTime'), play.startTime],
    [t('editor.endTime'), play.endTime],
    [t(`editor.games.${gameType}`), play.games ? formats.number(play.games) : undefined],
    [t('editor.cabinet'), play.cabinet],
    [t('editor.tags'), play.tags.join(', ')],
    ...play.memo.map(({ label, value }): Fact => [label, value]),
    [t('editor.note'), play.note],
    [t('group.record.lastEditor'), lastEditor?.displayName],
  ];

  const renderFact = ([label, value]: Fact, index: number): ReactElement => (
    <View key={index} className="flex-row gap-3 border-b border-border py-2">
      <Text variant="label" className="max-w-[50%] pt-0.5">
        {label}
      </Text>
      <Text selectable className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );

  return (
    <ScrollBody>
      <Notice message={why} testID="record-read-only" />
      <BalanceSummary amounts={play} />
      <View>{facts.filter(([, value]) => value).map(renderFact)}</View>
      {play.tally && <TallySummary tally={play.tally} />}
    </ScrollBody>
  );
};

export default RecordView;
