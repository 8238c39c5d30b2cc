import { FileRefusal } from '@pachinko-ledger/core/rules/file-refusal';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ChosenFile, OutgoingFile } from '@/lib/file-types';

/** Undefined when the player cancels. Any type may be chosen, as other apps label CSV in many ways. */
export const chooseFile = async (limit: number): Promise<ChosenFile | undefined> => {
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return undefined;

  const file = new File(asset.uri);
  if (file.size > limit) throw new FileRefusal('tooLarge');

  return { name: asset.name, bytes: () => file.bytes(), text: () => file.text() };
};

/** Opens the share sheet, which never tells whether the player kept the file. */
export const offerFile = async (outgoing: OutgoingFile): Promise<void> => {
  const { name, mimeType, uti, pieces, limit = Infinity } = outgoing;
  // The receiving app may read after the sheet has closed, so a file stays until the next one.
  const folder = new Directory(Paths.cache, 'outgoing');

  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, name);
  const encoder = new TextEncoder();

  file.create();
  const handle = file.open();
  try {
    // As bytes, so that no native string conversion can drop the byte order mark.
    for (const piece of pieces) handle.writeBytes(encoder.encode(piece));
  } finally {
    handle.close();
  }
  if (file.size > limit) throw new FileRefusal('tooLarge');
  await shareAsync(file.uri, { mimeType, UTI: uti });
};
