import { balanceUnits, balanceYen } from '@pachinko-ledger/core/rules/balance';
import { cornerPrice } from '@pachinko-ledger/core/rules/corner';
import { shareStatus } from '@pachinko-ledger/core/rules/share-status';
import type { DisplayUnit } from '@pachinko-ledger/core/schemas/preferences';
import type { Session } from '@pachinko-ledger/core/schemas/session';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import SignedAmount from '@/components/money/signed-amount';
import CornerTile from '@/components/session/corner-tile';
import { describeGap, describeInvest, describeOut } from '@/components/session/session-facts';
import ShareMark from '@/components/share/share-mark';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { useFormats } from '@/i18n/formats';

interface SessionRowProps {
  session: Session;
  unit: DisplayUnit;
  onPress: (session: Session) => void;
}

const SessionRow = ({ session, unit, onPress }: SessionRowProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();

  const { gameType, isInProgress } = session;
  const gap = describeGap(formats, session, unit);

  const renderMark = (icon: IconName, label: string): ReactElement => (
    <View role="img" aria-label={label}>
      <Icon name={icon} size={14} color="muted-foreground" />
    </View>
  );

  return (
    <View className="border-b border-border">
      <Pressable
        role="button"
        onPress={() => onPress(session)}
        testID="session-row"
        className="flex-row items-center gap-3 px-4 py-2 active:bg-muted">
        <CornerTile gameType={gameType} price={cornerPrice(session)} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text numberOfLines={1} className="flex-1 font-medium">
              {session.machine?.name ?? t(`common.gameType.${gameType}`)}
            </Text>
            {isInProgress ? (
              <View className="rounded-full bg-accent-soft px-2 py-0.5">
                <Text className="text-xs font-semibold">{t('ledger.row.inProgress')}</Text>
              </View>
            ) : unit === 'yen' ? (
              <SignedAmount value={balanceYen(session)} />
            ) : (
              <SignedAmount value={balanceUnits(session)} unitsOf={gameType} />
            )}
          </View>
          <View className="flex-row items-center gap-1.5">
            {session.store && (
              <Text variant="note" numberOfLines={1} className="shrink">
                {session.store.name}
              </Text>
            )}
            {(session.previousId ?? session.nextId) && renderMark('link', t('ledger.row.linked'))}
            {session.tally?.counts.some(({ value }) => value > 0) &&
              renderMark('grid-outline', t('ledger.row.counted'))}
          </View>
          {!isInProgress && (
            <View className="flex-row flex-wrap gap-x-2.5">
              <Text variant="caption">
                {t('ledger.row.invest', { amount: describeInvest(formats, session) })}
              </Text>
              <Text variant="caption" className="grow">
                {t('ledger.row.out', { amount: describeOut(formats, session) })}
              </Text>
              {gap && <Text variant="caption">{t('ledger.row.gap', { amount: gap })}</Text>}
            </View>
          )}
        </View>
      </Pressable>
      {/* Outside the row's button, since a failed share has a button of its own. */}
      {shareStatus(session) !== 'private' && (
        <View className="-mt-1.5 pb-2 pl-[68px] pr-4">
          <ShareMark session={session} />
        </View>
      )}
    </View>
  );
};

export default memo(SessionRow);
