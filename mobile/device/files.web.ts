import { FileRefusal } from '@pachinko-ledger/core/rules/file-refusal';
import { getDocumentAsync } from 'expo-document-picker';

import type { ChosenFile, OutgoingFile } from '@/lib/file-types';

// A browser goes on reading from the address after the click.
const DOWNLOAD_LIFETIME_MS = 60_000;

export const chooseFile = async (limit: number): Promise<ChosenFile | undefined> => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;

  if (!file) return undefined;
  if (file.size > limit) throw new FileRefusal('tooLarge');
  return {
    name: file.name,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    text: () => file.text(),
  };
};

export const offerFile = async (outgoing: OutgoingFile): Promise<void> => {
  const { name, mimeType, pieces, limit = Infinity } = outgoing;
  const blob = new Blob(pieces, { type: mimeType });

  if (blob.size > limit) throw new FileRefusal('tooLarge');
  const link = document.createElement('a');

  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
};
