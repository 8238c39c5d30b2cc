import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { chooseFile, offerFile } from '@/device/files';

// The file system is Expo's own in-memory stand-in.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const outgoing = { name: 'a.csv', mimeType: 'text/csv', uti: 'public.text' };

afterEach(() => jest.resetAllMocks());

test('the share sheet gets every piece, in place of the last file', async () => {
  await offerFile({ ...outgoing, pieces: ['an older and longer file'] });
  await offerFile({ ...outgoing, pieces: ['\uFEFF髙', '😀'] });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;

  expect(Buffer.from(await new File(uri).bytes())).toEqual(Buffer.from('\uFEFF髙😀'));
  expect(options).toEqual({ mimeType: 'text/csv', UTI: 'public.text' });
});

test('a file over its limit is not offered', async () => {
  await expect(offerFile({ ...outgoing, pieces: ['髙'], limit: 2 })).rejects.toThrow('tooLarge');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a chosen file is read only within the limit, and cancelling is no failure', async () => {
  const file = new File(Paths.cache, 'chosen.csv');
  const assets = [{ uri: file.uri, name: 'ledger.csv', lastModified: 0 }];

  file.create();
  file.write('1234');
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  expect(await (await chooseFile(4))?.text()).toBe('1234');
  await expect(chooseFile(3)).rejects.toThrow('tooLarge');

  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await chooseFile(4)).toBeUndefined();
});
