import { DEFAULT_CORNERS } from '@pachinko-ledger/core/rules/corner';
import { sampleId, sampleSession } from '@pachinko-ledger/core/testing/samples';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';

import { useLedgerState } from '@/state/ledger-state';

import { renderApp } from '@/testing/render-app';

const store = { id: 'hall', name: '駅前ホール' };
const nonPar = { ...DEFAULT_CORNERS.slot, exchange: { units: 56, yen: 1000 } };
const earlier = sampleSession({ store, machine: { id: 'm', name: '新ハナビ' } });

const sessions = () => [...useLedgerState.getState().ledger.sessions.values()];
const press = (testId: string) => act(async () => void fireEvent.press(screen.getByTestId(testId)));
const type = (testId: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByTestId(testId), text));
const answer = (label: string) =>
  act(async () =>
    jest.mocked(Alert.alert).mock.lastCall![2]!.find(({ text }) => text === label)!.onPress!()
  );

beforeEach(async () => {
  jest.spyOn(Alert, 'alert').mockReset().mockImplementation();
  await renderApp({
    sessions: [earlier],
    stores: [
      { ...store, prefecture: '', city: '', isPrivate: true, corners: [nonPar], updatedAt: 0 },
    ],
    storedEntries: [
      {
        id: sampleId(1),
        storeId: store.id,
        cornerKey: 'slot:20',
        kind: 'opening',
        units: 300,
        date: '2026-01-01',
        createdAt: 0,
      },
    ],
  });
  await press('add-session');
});

test('a repeat session starts at the last place, shows its figures while typing, and saves once', async () => {
  await press('invest-step-10000');
  await type('out-units', '５６０');
  expect(screen.getByTestId('session-balance')).toHaveTextContent('¥0');
  expect(screen.getByTestId('session-gap')).toHaveTextContent('Gap ¥1,200');
  expect(screen.getByTestId('session-net')).toHaveTextContent('Net +60 medals');

  const save = screen.getByTestId('save-session');

  await act(async () => [save, save].forEach((button) => fireEvent.press(button)));
  expect(sessions()).toHaveLength(2);
  expect(sessions()[1]).toMatchObject({
    store,
    machine: earlier.machine,
    ...nonPar,
    investYen: 10_000,
    outUnits: 560,
  });
  expect(screen.queryByTestId('save-session')).toBeNull();
  expect(Alert.alert).not.toHaveBeenCalled();
});

test.each([
  ['invest-yen', '-1', 'This cannot be negative.'],
  ['invest-yen', '10000001', 'The limit is 10,000,000.'],
  ['out-units', '1.5', 'Enter a whole number.'],
  ['out-units', 'many', 'Enter a number.'],
  ['invest-stored', '400', 'The stored balance is 100 short. Nothing was changed.'],
  ['deposit', '1', 'Deposited and carried units together cannot be more than the units out.'],
])('%s = %s is refused at the field and kept as typed', async (field, text, message) => {
  await type(field, text);
  await press('save-session');

  expect(screen.getByTestId('field-error')).toHaveTextContent(message);
  expect(screen.getByTestId(field)).toHaveDisplayValue(text);
  expect(sessions()).toEqual([earlier]);
});

test('a failed write says so, keeps the form, and can be tried again', async () => {
  await type('invest-yen', '3000');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));
  await press('save-session');
  expect(screen.getByTestId('save-failure')).toHaveTextContent(/Could not save/);
  expect(sessions()).toHaveLength(1);

  await press('save-session');
  expect(sessions()[1]).toMatchObject({ investYen: 3000 });
});

test('leaving with unsaved changes asks first', async () => {
  await type('invest-yen', '3000');
  await press('leave-screen');
  await answer('Keep editing');
  expect(screen.getByTestId('invest-yen')).toHaveDisplayValue('3000');

  await press('leave-screen');
  await answer('Discard');
  expect(screen.queryByTestId('invest-yen')).toBeNull();
  expect(sessions()).toHaveLength(1);
});

test('deleting asks first', async () => {
  await press('leave-screen');
  await press('session-row');
  await press('delete-session');
  await answer('Cancel');
  expect(sessions()).toHaveLength(1);

  await press('delete-session');
  await answer('Delete');
  expect(sessions()).toHaveLength(0);
});
