import type { Invite } from '@pachinko-ledger/core/schemas/api/groups';
import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';

import { showToast } from '@/lib/toast';

interface InviteDialogProps {
  groupName: string;
  invite: Invite;
  onClose: () => void;
}

const clockFace = (seconds: number): string =>
  [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');

const InviteDialog = ({ groupName, invite, onClose }: InviteDialogProps): ReactElement => {
  const { t } = useTranslation();
  // Counted from when it was shown, since the phone's clock may be wrong.
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const shownAt = Date.now();
    const timer = setInterval(() => setElapsedMs(Date.now() - shownAt), 1000);

    return () => clearInterval(timer);
  }, []);

  const lifeMs = Date.parse(invite.expiresAt) - Date.parse(invite.issuedAt);
  const seconds = Math.round((lifeMs - elapsedMs) / 1000);
  const message = t('group.invite.message', { name: groupName, code: invite.code });

  const copy = async (text: string): Promise<void> => {
    if (await setStringAsync(text)) showToast(t('group.invite.copied'));
  };

  // Not every browser has a share sheet.
  const handleShare = (): Promise<unknown> =>
    Share.share({ message }).catch((error: Error) =>
      error.name === 'AbortError' ? undefined : copy(message)
    );

  return (
    <Dialog title={t('group.code')} onClose={onClose}>
      <Text
        selectable
        variant="figure"
        className="text-center text-3xl tracking-widest"
        testID="invite-code">
        {invite.code}
      </Text>
      <Text className="text-center" testID="invite-countdown">
        {seconds > 0
          ? t('group.invite.remaining', { time: clockFace(seconds) })
          : t('account.failure.code_expired')}
      </Text>
      <Text variant="caption">{t('group.invite.note')}</Text>
      <View className="flex-row gap-2">
        <Button
          variant="outline"
          icon="copy-outline"
          label={t('group.invite.copy')}
          onPress={() => copy(invite.code)}
          className="flex-1"
        />
        <Button
          icon="share-outline"
          label={t('group.invite.share')}
          onPress={handleShare}
          className="flex-1"
        />
      </View>
      <Button variant="plain" label={t('common.close')} onPress={onClose} testID="close-invite" />
    </Dialog>
  );
};

export default InviteDialog;
