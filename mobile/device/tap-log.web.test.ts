import type { TapLog } from '@/device/tap-log-types';

/** As in a browser, the keys are the object's own properties. */
class MemoryStorage {
  [key: string]: any;
  getItem(key: string) {
    return this[key] ?? null;
  }
  setItem(key: string, value: string) {
    this[key] = value;
  }
  removeItem(key: string) {
    delete this[key];
  }
}

const openTab = () => {
  let tab!: TapLog;

  jest.isolateModules(() => void (tab = jest.requireActual('@/device/tap-log.web').tapLog));
  return tab;
};

let clock: number;

beforeEach(() => {
  Object.assign(globalThis, { localStorage: new MemoryStorage() });
  clock = 1_800_000_000_000;
  jest.spyOn(Date, 'now').mockImplementation(() => (clock += 10));
});

afterEach(() => jest.restoreAllMocks());

test('two tabs that never read keep every entry in order, in values of bounded size', () => {
  const tabs = [openTab(), openTab()];
  const lines = Array.from({ length: 2000 }, (_, n) => `\nline ${n}\n`);

  tabs[0]!.seed('log', '');
  lines.forEach((line, n) => tabs[n % 3 === 0 ? 1 : 0]!.append('log', line));

  expect(openTab().read('log')).toBe(lines.join(''));
  expect(Math.max(...Object.values(localStorage).map((value) => value.length))).toBeLessThan(2100);
});

test('a clock that is put back does not reorder the log', () => {
  openTab().seed('log', '\nfirst\n');
  clock -= 86_400_000;
  const tab = openTab();

  tab.read('log');
  tab.append('log', '\nsecond\n');
  expect(tab.read('log')).toBe('\nfirst\n\nsecond\n');
});

test('a tap does not make a missing log', () => {
  const tab = openTab();

  tab.seed('log', '\nseed\n');
  tab.removeIdle(Infinity, []);
  expect(() => tab.append('log', '\ntap\n')).toThrow('missing');
});

test('removes only logs that are unnamed and idle, and no other key', () => {
  const tab = openTab();

  localStorage.setItem('other', 'kept');
  for (const logId of ['named', 'idle', 'busy']) tab.seed(logId, '\nold\n');
  const since = clock + 1;
  openTab().append('busy', '\nnew\n');
  tab.removeIdle(since, ['named']);

  expect(['named', 'idle', 'busy'].map(tab.read)).toEqual(['\nold\n', '', '\nold\n\nnew\n']);
  expect(localStorage.getItem('other')).toBe('kept');
});
