import { retryShare, shareFailureOf, shareStatus } from '@pachinko-ledger/core/rules/share-status';
import type { Session } from '@pachinko-ledger/core/schemas/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { useAccountId, useAccountState } from '@/hooks/use-account';
import { commitOrReport } from '@/hooks/use-ledger';

import { describeFailureCode } from '@/i18n/api-failure';

const ICONS = {
  sent: 'people-outline',
  queued: 'cloud-upload-outline',
  paused: 'cloud-offline-outline',
} as const;

/** A row's small fact about sharing, with the reason and Retry once it has failed. */
const ShareMark = ({ session }: { session: Session }): ReactElement | null => {
  const { t } = useTranslation();
  const isOwnAccount = useAccountId() === session.sharing?.accountId;

  const status = shareStatus(session);

  const handleRetry = (): Promise<boolean> => {
    const joinedIds = useAccountState.getState().groups.map(({ id }) => id);

    return commitOrReport((ledger) => retryShare(ledger.sessions.get(session.id), joinedIds));
  };

  if (status === 'private') return null;
  if (status === 'failed' && isOwnAccount) {
    return (
      <View className="w-full items-start gap-1 py-1" testID="share-failed">
        <Text variant="caption" className="text-destructive">
          {`${t('account.share.failed')}: ${describeFailureCode(t, shareFailureOf(session)?.code)}`}
        </Text>
        <Button
          variant="outline"
          size="small"
          icon="refresh"
          label={t('common.retry')}
          accessibilityLabel={t('account.share.retry')}
          onPress={handleRetry}
          testID="share-retry"
        />
      </View>
    );
  }
  const shown = status === 'sent' ? status : isOwnAccount ? 'queued' : 'paused';

  return (
    <View className="flex-row items-center gap-1" testID={`share-${shown}`}>
      <Icon name={ICONS[shown]} size={14} color="muted-foreground" />
      <Text variant="caption">{t(`account.share.${shown}`)}</Text>
    </View>
  );
};

export default ShareMark;
