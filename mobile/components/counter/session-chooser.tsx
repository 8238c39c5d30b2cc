import { sessionToCount } from '@pachinko-ledger/core/rules/counted-session';
import { buttonsOf, setupFor } from '@pachinko-ledger/core/rules/machine-presets';
import { sessionsOf, type Timeline } from '@pachinko-ledger/core/rules/timeline';
import type { Session } from '@pachinko-ledger/core/schemas/session';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { ScrollBody } from '@/components/ui/scroll-body';
import { SectionBand } from '@/components/ui/section-band';
import { Text } from '@/components/ui/text';

import { useLedgerState } from '@/hooks/use-ledger';
import { useSessionCaption } from '@/hooks/use-session-caption';
import { useToday } from '@/hooks/use-today';

import { useFormats } from '@/i18n/formats';

import { usePalette } from '@/lib/use-palette';

const RECENT = 5;
const PREVIEWED_BUTTONS = 8;

const recentlyFinished = (timeline: Timeline): Session[] => {
  const found: Session[] = [];

  for (const session of sessionsOf(timeline)) {
    if (!session.isInProgress && found.push(session) === RECENT) break;
  }
  return found;
};

interface SessionChooserProps {
  inProgress: Session[];
  onChoose: (id: string) => void;
}

/** What Start would count, and the sessions that can be counted on instead. */
const SessionChooser = ({ inProgress, onChoose }: SessionChooserProps): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();
  const formats = useFormats();
  const today = useToday();
  const captionOf = useSessionCaption();
  const ledger = useLedgerState((state) => state.ledger);
  const timeline = useLedgerState((state) => state.timeline);

  const { machine, store, gameType, carriedIn } = useMemo(
    () => sessionToCount(ledger, '', Date.parse(`${today}T12:00`)),
    [ledger, today]
  );
  const setup = setupFor(ledger.machines, machine, gameType);
  const buttons = buttonsOf(setup, setup.states[0]?.key ?? '').slice(0, PREVIEWED_BUTTONS);

  const renderList = (title: string, sessions: Session[]): ReactElement | false =>
    sessions.length > 0 && (
      <>
        <SectionBand title={title} />
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            icon={session.isInProgress ? 'play' : 'time-outline'}
            title={session.machine?.name ?? t('counter.noMachine')}
            subtitle={captionOf(session)}
            onPress={() => onChoose(session.id)}
            testID="count-session"
          />
        ))}
      </>
    );

  return (
    <ScrollBody isFlush>
      <View className="mx-4 mb-4 mt-1 gap-3 rounded-xl border border-border bg-card p-4">
        <View>
          <Text variant="label">{t('counter.startsAt')}</Text>
          <Text variant="heading">{machine?.name ?? t(`common.gameType.${gameType}`)}</Text>
          {store && <Text variant="note">{store.name}</Text>}
          {carriedIn > 0 && (
            <Text variant="note">
              {t('editor.unfinishedMove', { units: formats.units(carriedIn, gameType) })}
            </Text>
          )}
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          {buttons.map(({ key, name, color }) => (
            <View
              key={key}
              className="rounded-md px-2.5 py-1"
              style={{ backgroundColor: palette[`counter-${color}`] }}>
              <Text className="text-sm font-semibold">{name}</Text>
            </View>
          ))}
        </View>
        <View className="gap-0.5 border-t border-border pt-3">
          <Text variant="strong">{t('counter.intro')}</Text>
          <Text variant="note">{t('counter.introDetail')}</Text>
        </View>
      </View>
      {renderList(t('counter.inProgress'), inProgress)}
      {renderList(t('counter.recent'), recentlyFinished(timeline))}
    </ScrollBody>
  );
};

export default SessionChooser;
