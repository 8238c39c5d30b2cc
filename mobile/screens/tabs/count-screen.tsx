import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CountingView from '@/components/counter/counting-view';
import SessionChooser from '@/components/counter/session-chooser';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';

import { useCountedSession } from '@/hooks/use-counted-session';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useCardEnding } from '@/hooks/use-live-card';

import type { TabProps } from '@/navigation/routes';

const CountScreen = ({ navigation, route }: TabProps<'Count'>): ReactElement => {
  const askedId = route.params?.sessionId;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { session, inProgress, isBusy, choose, leave, goBack } = useCountedSession();
  useCardEnding(isFocused && session !== undefined);

  // Used once, so that coming back to the tab never reopens a session that has been finished.
  useEffect(() => {
    if (!askedId) return;
    navigation.setParams({ sessionId: undefined });
    void choose(askedId);
  }, [askedId, choose, navigation]);

  if (session) {
    return (
      <CountingView
        key={session.id}
        session={session}
        isInFront={isFocused && isAppActive}
        onSwitchSession={leave}
      />
    );
  }

  const isSwitching = inProgress.length > 0;

  return (
    <Screen
      title={t('common.tabs.Count')}
      actions={
        isSwitching && <IconButton icon="close" label={t('common.close')} onPress={goBack} />
      }
      footer={
        <Button
          icon="play"
          label={t(isSwitching ? 'counter.startAnother' : 'counter.start')}
          onPress={choose}
          isBusy={isBusy}
          className="min-h-14"
          testID="start-counting"
        />
      }>
      <SessionChooser inProgress={inProgress} onChoose={choose} />
    </Screen>
  );
};

export default CountScreen;
