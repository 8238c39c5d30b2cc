import { disk } from '@/storage/disk';
import { versionedValue } from '@/storage/versioned-value';

const names = versionedValue<string[]>('names', 1, Array.isArray);

beforeEach(async () => disk.remove(await disk.keys()));

test('a read sees the last write asked for', async () => {
  expect(await names.read()).toBeUndefined();
  void names.write(['first']);
  void names.write(['second']);
  expect(await names.read()).toEqual(['second']);
});

test.each(['{"version":2,"value":[]}', '{"version":1,"value":7}', '{"vers', 'null'])(
  '%s is set aside and outlasts the next write',
  async (text) => {
    await disk.write('names', text);
    expect(await names.read()).toBeUndefined();
    await names.write(['new']);

    expect(await disk.readEach(await disk.keys())).toContain(text);
  }
);
