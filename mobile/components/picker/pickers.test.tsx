import { DEFAULT_CORNERS } from '@pachinko-ledger/core/rules/corner';
import { sampleId, sampleSession } from '@pachinko-ledger/core/testing/samples';
import type { LedgerChange } from '@pachinko-ledger/core/schemas/ledger';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import MachinePicker from '@/components/picker/machine-picker';
import StorePicker from '@/components/picker/store-picker';

import { commitLedger, openLedger, useLedgerState } from '@/state/ledger-state';

import '@/i18n/i18n';

import { loadStoreDirectory } from '@/lib/catalog';

// Jest has no dynamic import.
jest.mock('@/lib/catalog', () => ({
  loadMachineCatalog: async () => jest.requireActual('@/assets/data/machines.json'),
  loadStoreDirectory: jest.fn(async () =>
    jest
      .requireActual('@pachinko-ledger/core/rules/catalog')
      .unpackStores(jest.requireActual('@/assets/data/stores.json'))
  ),
}));

const ledger = () => useLedgerState.getState().ledger;
const press = (element: Parameters<typeof fireEvent.press>[0]) =>
  act(async () => fireEvent.press(element));
const type = (testId: string, text: string) =>
  fireEvent.changeText(screen.getByTestId(testId), text);
const firstResult = () => screen.getAllByTestId('search-result')[0]!;

const open = async (picker: ReactElement, put: LedgerChange['put'] = {}) => {
  await AsyncStorage.clear();
  await openLedger();
  await commitLedger(() => ({ put }));
  render(<NavigationContainer>{picker}</NavigationContainer>);
  await press(screen.getByTestId(/^pick-/));
};

const ownStore = {
  id: sampleId(1),
  name: 'えきまえ',
  prefecture: '',
  city: '',
  isPrivate: true,
  corners: [{ ...DEFAULT_CORNERS.slot, exchange: { units: 56, yen: 1000 } }],
  updatedAt: 1,
};

test('a chosen store is in the ledger, with both default corners, before it is reported', async () => {
  const onChange = jest.fn((store) => ledger().stores.get(store.id));

  await open(<StorePicker value={undefined} onChange={onChange} />);
  type('search-input', 'まるはん しんじゅく');
  await press(firstResult());

  await waitFor(() => expect(onChange).toHaveBeenCalledTimes(1));
  expect(onChange.mock.results[0]!.value).toMatchObject({
    name: 'マルハン新宿東宝ビル店',
    isPrivate: false,
    corners: [DEFAULT_CORNERS.slot, DEFAULT_CORNERS.pachinko],
  });
});

test('a store that could not be saved is not chosen, and the failure is shown', async () => {
  const onChange = jest.fn();

  await open(<StorePicker value={undefined} onChange={onChange} />);
  type('search-input', 'マルハン');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('full'));
  await press(firstResult());

  expect(await screen.findByTestId('toast')).toHaveTextContent(/Could not save/);
  expect(onChange).not.toHaveBeenCalled();
});

test('renaming a private store keeps its rates and renames its sessions', async () => {
  const session = sampleSession({ store: { id: ownStore.id, name: ownStore.name } });

  await open(<StorePicker value={undefined} onChange={jest.fn()} />, {
    stores: [ownStore],
    sessions: [session],
  });
  await press(screen.getByTestId('search-edit'));
  type('place-name', ' ');
  await press(screen.getByTestId('place-save'));
  expect(screen.getByTestId('field-error')).toHaveTextContent('Fill this in.');
  type('place-name', '駅前');
  await press(screen.getByTestId('place-save'));

  await waitFor(() => expect(firstResult()).toHaveTextContent(/駅前/));
  expect(ledger().stores.get(ownStore.id)).toMatchObject({
    name: '駅前',
    corners: ownStore.corners,
  });
  expect(ledger().sessions.get(session.id)).toEqual({
    ...session,
    store: { id: ownStore.id, name: '駅前' },
  });
});

test("a list that fails to load leaves the player's own stores, and Retry brings the rest", async () => {
  jest.mocked(loadStoreDirectory).mockRejectedValueOnce(new Error('offline'));
  await open(<StorePicker value={undefined} onChange={jest.fn()} />, { stores: [ownStore] });
  type('search-input', 'えきまえ');
  expect(screen.getAllByTestId('search-result')).toHaveLength(1);

  await press(screen.getByTestId('retry'));
  expect(screen.getAllByTestId('search-result').length).toBeGreaterThan(1);
});

test('a machine that an update dropped is still offered, and a renamed one takes its new name', async () => {
  const [listed] = jest.requireActual('@/assets/data/machines.json');
  const machines = [
    { id: 'm0000000', name: '撤去された台', gameType: 'pachinko' as const, isPrivate: false },
    { id: listed.id, name: '旧名', gameType: listed.gameType, isPrivate: false },
  ];
  const session = sampleSession({ machine: { id: listed.id, name: '旧名' } });
  const onChange = jest.fn();

  await open(<MachinePicker value={undefined} gameType="slot" onChange={onChange} />, {
    machines,
    sessions: [session],
  });
  expect(screen.getAllByTestId('search-result')[1]).toHaveTextContent(/撤去された台/);
  await press(firstResult());

  await waitFor(() => expect(onChange).toHaveBeenCalledWith({ ...machines[1], name: listed.name }));
  expect(ledger().sessions.get(session.id)).toEqual(session);
});
