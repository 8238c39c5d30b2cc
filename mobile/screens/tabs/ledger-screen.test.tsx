import { localDay } from '@pachinko-ledger/core/rules/calendar';
import { parCorner } from '@pachinko-ledger/core/rules/corner';
import { sampleId, sampleSession, sampleSessions } from '@pachinko-ledger/core/testing/samples';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/root-navigator';

import * as facts from '@/components/session/session-facts';

import { chooseUnit } from '@/hooks/use-display-unit';

import { commitLedger } from '@/state/ledger-state';

import { renderApp } from '@/testing/render-app';

const TODAY = localDay(new Date());
const WIN = sampleSession({
  date: TODAY,
  investYen: 10_000,
  outUnits: 600,
  machine: { id: 'm1', name: 'マイジャグラーV' },
  store: { id: 's1', name: 'Station Hall' },
});
const LOSS = sampleSession({ date: '2020-03-02', ...parCorner('slot', 5), investYen: 1000 });
const EVEN = sampleSession({
  date: '2020-03-01',
  exchange: { units: 56, yen: 1000 },
  investYen: 10_000,
  outUnits: 560,
  nextId: sampleId(7),
});

const press = (testId: string) => act(async () => fireEvent.press(screen.getByTestId(testId)));
const rows = () => screen.queryAllByTestId('session-row');
const total = () => screen.getByTestId('ledger-total');

beforeEach(() => chooseUnit('yen'));

test('an empty ledger shows both charts and offers Add', async () => {
  await renderApp();

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/balance chart: nothing to show yet/)).toHaveLength(2);
  await press('add-first-session');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { id: 'new' } });
});

test('rows show their figures and add up to the day, month and lifetime', async () => {
  await renderApp({ sessions: [WIN, LOSS, EVEN] });

  expect(total()).toHaveTextContent('+¥1,000');
  expect(screen.getByTestId('today-total')).toHaveTextContent('+¥2,000');
  expect(screen.getAllByTestId('month-total')[1]).toHaveTextContent('-¥1,000');
  expect(rows()[0]).toHaveTextContent(
    '¥20slotマイジャグラーV+¥2,000Station HallIn ¥10,000Out 600 medals'
  );
  expect(within(rows()[2]!).getByText('¥0')).toBeOnTheScreen();
  expect(within(rows()[2]!).getByText('Gap ¥1,200')).toBeOnTheScreen();
  expect(within(rows()[2]!).getByLabelText('Moved machines')).toBeOnTheScreen();
  await act(async () => fireEvent.press(rows()[0]!));
  expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { id: WIN.id } });
});

test('a session in progress is marked, stays out of the totals and opens the counter', async () => {
  const running = sampleSession({ date: '2020-01-01', investYen: 5000, isInProgress: true });
  const older = { ...running, id: sampleId(8), date: '2019-12-31', machine: WIN.machine };
  await renderApp({ sessions: [WIN, running, older] });

  expect(total()).toHaveTextContent('+¥2,000');
  expect(screen.getAllByLabelText(/balance chart, 1 point/)).toHaveLength(2);
  await act(async () => fireEvent.press(screen.getAllByText('In progress')[1]!));
  expect(await screen.findByTestId('edit-counted-session')).toHaveTextContent(/マイジャグラーV/);
});

test('units list each corner and chart the most played', async () => {
  await renderApp({ sessions: [WIN, LOSS, EVEN] });
  await press('unit-units');

  expect(total()).toHaveTextContent('+100 medals');
  expect(screen.getAllByTestId('month-total')[1]).toHaveTextContent(
    '¥5 slot-200 medals¥20 slot0 medals'
  );
  await press('corner-slot:5');
  expect(total()).toHaveTextContent('-200 medals');
  expect(screen.getByTestId('monthly-chart-reading')).toHaveTextContent('Mar 2020-200 medals');
});

test('the filter narrows rows and totals, and says when nothing matches', async () => {
  await renderApp({ sessions: [WIN, LOSS, EVEN] });
  await press('toggle-filter');
  await press('filter-store');
  await act(async () => fireEvent.press(screen.getAllByTestId('filter-option')[0]!));

  expect(rows()).toHaveLength(1);
  expect(total()).toHaveTextContent('+¥2,000');
  await act(async () => fireEvent.changeText(screen.getByTestId('filter-text'), '北斗'));
  expect(screen.getByText('No sessions match')).toBeOnTheScreen();
  await press('clear-filter');
  expect(rows()).toHaveLength(3);
});

test('the calendar lists a day and adds on it', async () => {
  const otherDay = `${TODAY.slice(0, 8)}${TODAY.endsWith('01') ? '02' : '01'}`;
  await renderApp({ sessions: [WIN, LOSS] });
  await press('toggle-calendar');

  expect(screen.getByTestId(`day-${TODAY}`)).toHaveTextContent(/\+2,000$/);
  expect(rows()).toHaveLength(1);
  await press(`day-${otherDay}`);
  expect(rows()).toHaveLength(0);
  await press('add-on-day');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { id: 'new', date: otherDay } });
});

test('a long ledger draws a few rows, and a save redraws only its own', async () => {
  const sessions = sampleSessions(2000);
  await renderApp({ sessions });
  const drawn = jest.spyOn(facts, 'describeInvest');
  const edited = { ...sessions.at(-1)!, investYen: 123_000 };

  expect(rows().length).toBeLessThan(10);
  await act(() => commitLedger(() => ({ put: { sessions: [edited] } })));
  expect(screen.getByText('In ¥123,000')).toBeOnTheScreen();
  expect(drawn.mock.calls.map(([, session]) => session)).toEqual([edited]);
});
