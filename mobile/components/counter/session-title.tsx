import type { Session } from '@pachinko-ledger/core/schemas/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

import { useSessionCaption } from '@/hooks/use-session-caption';

interface SessionTitleProps {
  session: Session;
  onPress: () => void;
}

const SessionTitle = ({ session, onPress }: SessionTitleProps): ReactElement => {
  const { t } = useTranslation();
  const captionOf = useSessionCaption();

  return (
    <Pressable
      role="button"
      accessibilityHint={t('counter.editSession')}
      onPress={onPress}
      testID="edit-counted-session"
      className="min-h-11 justify-center active:opacity-60">
      <View className="flex-row items-center gap-0.5">
        <Text variant="heading" numberOfLines={1} className="shrink leading-6">
          {session.machine?.name ?? t('counter.chooseMachine')}
        </Text>
        <Icon name="chevron-forward" size={14} color="muted-foreground" />
      </View>
      <Text variant="caption" numberOfLines={1}>
        {captionOf(session)}
      </Text>
    </Pressable>
  );
};

export default SessionTitle;
