import { tapLog } from '@/device/tap-log';

// With no Swift module, as on Android, the log is a file in the app's documents.
jest.mock('@/device/counter-module', () => ({ counterModule: null }));

test('appends to a seeded file, and refuses a missing one', () => {
  expect(tapLog.read('log')).toBe('');
  expect(() => tapLog.append('log', '\ntap\n')).toThrow('missing');

  tapLog.seed('log', '\nseed\n');
  tapLog.append('log', '\ntap\n');
  tapLog.seed('log', '\nseed\n');
  expect(tapLog.read('log')).toBe('\nseed\n\ntap\n\nseed\n');
});

test('removes only logs that are unnamed and idle', () => {
  for (const logId of ['named', 'other']) tapLog.seed(logId, '\nseed\n');

  tapLog.removeIdle(0, ['named']);
  expect(tapLog.read('other')).toBe('\nseed\n');

  tapLog.removeIdle(Infinity, ['named']);
  expect(['named', 'other'].map(tapLog.read)).toEqual(['\nseed\n', '']);
});
