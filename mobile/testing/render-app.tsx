import AsyncStorage from '@react-native-async-storage/async-storage';
import { preferencesOf } from '@pachinko-ledger/core/rules/ledger';
import type { LedgerChange } from '@pachinko-ledger/core/schemas/ledger';
import { act, render } from '@testing-library/react-native';

import '@/i18n/i18n';
import Root from '@/root';

import { laterCode } from '@/navigation/later-screen';

import { monthGridCode } from '@/components/ui/deferred-month-grid';

import { commitLedger, openLedger } from '@/state/ledger-state';

/** The whole app in English, past its first launch, on a ledger holding `put`. */
export const renderApp = async (put: LedgerChange['put'] = {}) => {
  // Jest has no dynamic import.
  laterCode.useModule.setState({ module: jest.requireActual('@/navigation/later-screens') });
  monthGridCode.useModule.setState({ module: jest.requireActual('@/components/ui/month-grid') });
  await AsyncStorage.clear();
  await openLedger();
  await commitLedger((ledger) => ({
    put: { preferences: [{ ...preferencesOf(ledger), welcome: 'done', language: 'en' }], ...put },
  }));
  render(<Root />);
  await act(async () => undefined);
};
