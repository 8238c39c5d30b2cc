import { localDay } from '@pachinko-ledger/core/rules/calendar';
import { PRESETS } from '@pachinko-ledger/core/rules/machine-presets';
import exchange from '../../../core/src/testing/fixtures/lock-screen.json';
import { sampleId, sampleSession } from '@pachinko-ledger/core/testing/samples';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { native, resetNative } from '@/testing/fake-counter-module';
import { renderApp } from '@/testing/render-app';

import { navigationRef } from '@/navigation/root-navigator';

import KeyFace from '@/components/counter/key-face';

import { startCounterUpkeep } from '@/sync/counter-upkeep';
import { sessionsWithLiveCounts } from '@/sync/live-counts';

import { NO_COUNT, useCounterState } from '@/state/counter-state';
import { commitLedger, useLedgerState } from '@/state/ledger-state';

import { hideToast } from '@/lib/toast';

jest.mock('@/device/counter-module', () => jest.requireActual('@/testing/fake-counter-module'));
jest.mock('@/components/counter/key-face', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('@/components/counter/key-face').default),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const { logId } = exchange.layout;
const [GRAPE, CHERRY] = exchange.layout.keys.map(({ cell }) => cell) as [string, string];
const machine = { id: sampleId(7), name: exchange.layout.machine };
const session = sampleSession({ date: localDay(new Date()), machine, isInProgress: true, logId });
const saved = () => useLedgerState.getState().ledger.sessions.get(session.id)!;

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const moveAppTo = (state: AppStateStatus) =>
  act(async () => {
    AppState.currentState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  });

const counts = () => screen.getAllByTestId('counter-value').map((text) => +text.props.children);
const press = (testId: string) => act(async () => fireEvent.press(screen.getByTestId(testId)));
const gesture = (name: 'tap' | 'hold', cell: string, times = 1) =>
  act(async () => {
    for (let n = 0; n < times; n++) fireGestureHandler(getByGestureTestId(`${name} ${cell}`));
  });
const layOut = () =>
  act(async () => {
    const grid = screen.queryByTestId('key-grid');

    if (grid) fireEvent(grid, 'layout', { nativeEvent: { layout: { width: 358, height: 480 } } });
  });

let stopUpkeep: (() => void) | undefined;
afterEach(() => stopUpkeep?.());

const launch = async (language: 'en' | 'ja' = 'en') => {
  await renderApp({
    sessions: [session],
    preferences: [{ id: 'player', unit: 'yen', theme: 'light', welcome: 'done', language }],
  });
  await act(async () => void (stopUpkeep = startCounterUpkeep()));
  await layOut();
};

beforeEach(() => {
  jest.clearAllMocks();
  resetNative();
  hideToast();
  useCounterState.setState(NO_COUNT);
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

// The Swift tests start from this layout and `before`, and assert that three taps write `after`.
test('check 5: three lock-screen taps raise the count by 3, once', async () => {
  await launch('ja');
  await gesture('tap', GRAPE, 5);
  const anyColours = { fill: expect.any(Number), ink: expect.any(Number) };

  expect(native.logs.get(logId)).toBe(exchange.before);
  expect(native.card).toEqual({
    ...exchange.layout,
    keys: exchange.layout.keys.map((key) => ({ ...key, ...anyColours })),
  });

  await moveAppTo('background');
  expect(native.card).toBeDefined();
  native.logs.set(logId, exchange.after);

  for (const state of ['active', 'background', 'active', 'inactive', 'active'] as const) {
    await moveAppTo(state);
    expect(counts()).toEqual([8, 0, 0, 0, 0, 0]);
  }
  expect(native.logs.get(logId)).toBe(exchange.after);
});

test('taps made while the app was not running, or just as it woke, are there', async () => {
  native.logs.set(logId, exchange.before);
  await launch();
  expect(counts()[0]).toBe(5);

  native.logs.set(logId, exchange.after);
  await act(async () => native.tapListeners.forEach((listener) => listener()));
  expect(counts()[0]).toBe(8);
});

test('a launch in the background neither starts nor ends a card', async () => {
  const card = (native.card = { logId });
  AppState.currentState = 'background';
  await launch();

  expect(native.card).toBe(card);
  expect(native.removals).toEqual([[logId]]);
});

test('a launch ends the card of a session that is no longer counted', async () => {
  native.card = { logId: sampleId(999) };
  AppState.currentState = 'background';
  await launch();

  expect(native.card).toBeUndefined();
});

test('the card and the lit screen end on leaving, and return with the tab', async () => {
  await launch();
  expect(native.card?.state).toBe('Normal');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

  await press('tab-ledger');
  expect(native.card).toBeUndefined();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);

  await press('tab-count');
  expect(native.card?.logId).toBe(logId);
});

test('the card follows the state, with the buttons chosen for it', async () => {
  const [normal, at, bonus] = PRESETS.slot.states;
  const states = [normal!, { ...at!, cardButtonKeys: [PRESETS.slot.buttons[3]!.key] }, bonus!];
  const setup = { ...PRESETS.slot, states };

  await launch();
  await act(() =>
    commitLedger(() => ({
      put: { machines: [{ ...machine, gameType: 'slot', isPrivate: true, setup }] },
    }))
  );
  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'AT' })));

  expect(native.card).toMatchObject({ state: 'AT', keys: [{ name: 'スイカ' }] });
});

test('a tap and a hold feel different, and draw only their own key again', async () => {
  await launch();
  const { ledger } = useLedgerState.getState();
  jest.mocked(KeyFace).mockClear();

  await gesture('tap', CHERRY);
  expect([impactAsync, notificationAsync].map((f) => jest.mocked(f).mock.calls.length)).toEqual([
    1, 0,
  ]);
  await gesture('hold', CHERRY);
  expect(notificationAsync).toHaveBeenCalledWith('warning');

  expect(jest.mocked(KeyFace).mock.calls.map(([{ name, count }]) => [name, count])).toEqual([
    ['チェリー', 1],
    ['チェリー', 0],
  ]);
  expect(useLedgerState.getState().ledger).toBe(ledger);
});

test('a screen reader raises and lowers a count', async () => {
  await launch();
  const key = () => screen.getByRole('adjustable', { name: 'ぶどう' });

  for (const actionName of ['increment', 'activate', 'increment', 'decrement']) {
    fireEvent(key(), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  await press('add-games-10');
  expect(key()).toHaveAccessibilityValue({ text: '2, 1/5.00' });
});

test('with Live Activities off, a banner leads to Settings and counting works', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  native.isEnabled = false;
  native.isCardBroken = true;
  await launch();

  await gesture('tap', GRAPE);
  fireEvent.press(screen.getByText('Open Settings'));
  expect(counts()[0]).toBe(1);
  expect(openSettings).toHaveBeenCalled();

  await moveAppTo('background');
  native.isEnabled = true;
  await moveAppTo('active');
  expect(screen.queryByTestId('card-banner')).toBeNull();
});

test('a tap that cannot be written is reported and not counted', async () => {
  await launch();
  await gesture('tap', GRAPE);
  native.isFull = true;
  await gesture('tap', GRAPE);

  expect(counts()[0]).toBe(1);
  expect(screen.getByTestId('toast')).toHaveTextContent(/not counted/);
});

test('a tap that the card could not write is reported in the app', async () => {
  native.hasMissedTap = true;
  await launch();

  expect(screen.getByTestId('toast')).toHaveTextContent(/lock screen could not be saved/);
});

test('a log that goes missing zeroes nothing, while counting or between launches', async () => {
  await launch();
  await gesture('tap', GRAPE, 4);
  native.logs.clear();
  await gesture('tap', GRAPE, 2);
  await moveAppTo('background');
  await moveAppTo('active');
  expect(counts()[0]).toBe(5);

  await moveAppTo('background');
  native.logs.set(logId, '\0\0\0\0');
  await act(async () => useCounterState.setState({ replay: NO_COUNT.replay }));
  await moveAppTo('active');
  expect(counts()[0]).toBe(5);
});

test('an unreadable log is reported, and counting can go on without it', async () => {
  await launch();
  await gesture('tap', GRAPE, 4);
  await moveAppTo('background');
  native.isUnreadable = true;
  await moveAppTo('active');
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();

  native.isUnreadable = false;
  await act(async () => fireEvent.press(screen.getByText('Go on from the last saved counts')));
  await layOut();
  expect(saved().logId).not.toBe(logId);
  expect(counts()[0]).toBe(4);
});

test('a backup takes the counts of a running log, and not its id', async () => {
  await launch();
  await gesture('tap', GRAPE, 2);
  await press('add-games-100');
  const [copy] = sessionsWithLiveCounts([saved()]);

  expect(copy).toMatchObject({ logId: undefined, games: 100, tally: { counts: [{ value: 2 }] } });
  expect(saved().logId).toBe(logId);
});

test('Finish folds in taps that the screen has not seen, and ends the card', async () => {
  await launch();
  native.logs.set(logId, exchange.after);
  await press('finish-counting');

  expect(saved()).toMatchObject({ isInProgress: true, tally: { counts: [{ value: 8 }] } });
  expect(saved().logId).toBeUndefined();
  expect(saved().endTime).toMatch(/^\d\d:\d\d$/);
  expect(native.card).toBeUndefined();
});

test('a card ends with its log while the phone is locked, and the next log brings a new one', async () => {
  await launch();
  await gesture('tap', GRAPE, 2);
  await moveAppTo('background');
  await act(() => commitLedger(() => ({ put: { sessions: [{ ...saved(), logId: undefined }] } })));
  expect(native.card).toBeUndefined();

  await moveAppTo('active');
  expect(saved().logId).not.toBe(logId);
  expect(native.card?.logId).toBe(saved().logId);
  expect(counts()[0]).toBe(2);
});

test('a card from an earlier run ends with its log, although Count was never opened', async () => {
  const later = [1, 2].map((n) => sampleSession({ id: sampleId(50 + n), date: `2026-06-0${n}` }));
  native.card = { logId };
  await renderApp({ sessions: [{ ...session, date: '2026-05-01' }, ...later] });
  await act(async () => void (stopUpkeep = startCounterUpkeep()));
  expect(native.card).toEqual({ logId });

  await act(() => commitLedger(() => ({ put: { sessions: [{ ...saved(), logId: undefined }] } })));
  expect(native.card).toBeUndefined();
});

test('the screen stays lit when another session takes the place of the counted one', async () => {
  const held = new Set<string | undefined>();
  const other = sampleSession({ id: sampleId(50) });
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void held.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void held.delete(tag));
  await launch();

  await act(() => commitLedger(() => ({ put: { sessions: [other] } })));
  await act(async () =>
    navigationRef.navigate('Tabs', { screen: 'Count', params: { sessionId: other.id } })
  );
  expect(useCounterState.getState().sessionId).toBe(other.id);
  expect(held.size).toBe(1);
});
