import { entryKey, newestEntries } from '@pachinko-ledger/core/rules/timeline-entries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import SignedAmount from '@/components/money/signed-amount';
import SessionRow from '@/components/session/session-row';
import { Fab } from '@/components/ui/fab';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

import { useLedgerState } from '@/hooks/use-ledger';
import { useOpenSession } from '@/hooks/use-open-session';

import type { TabProps } from '@/navigation/routes';

const LedgerScreen = ({ navigation }: TabProps<'Ledger'>): ReactElement => {
  const { t } = useTranslation();
  const timeline = useLedgerState((state) => state.timeline);
  const openSession = useOpenSession();

  return (
    <Screen title={t('common.tabs.Ledger')}>
      <SignedAmount value={timeline.totals.yen} className="px-4 text-3xl" testID="ledger-total" />
      <FlatList
        data={newestEntries(timeline, 100)}
        keyExtractor={entryKey}
        ListEmptyComponent={<EmptyState message={t('ledger.empty')} />}
        renderItem={({ item }) =>
          'id' in item ? <SessionRow session={item} unit="yen" onPress={openSession} /> : null
        }
      />
      <Fab
        label={t('ledger.addSession')}
        onPress={() => navigation.navigate('SessionEditor', { id: 'new' })}
        testID="add-session"
      />
    </Screen>
  );
};

export default LedgerScreen;
