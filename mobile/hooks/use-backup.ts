import {
  readBackup,
  restoreChange,
  writeBackup,
  type Backup,
} from '@pachinko-ledger/core/rules/backup';
import { localDay } from '@pachinko-ledger/core/rules/calendar';
import { FILE_LIMITS } from '@pachinko-ledger/core/rules/file-refusal';
import type { Task } from '@pachinko-ledger/core/rules/task';
import { useState } from 'react';

import { useFileWork, type FileWork } from '@/hooks/use-file-work';

import { sessionsWithLiveCounts } from '@/sync/live-counts';

import { commitLedger, useLedgerState } from '@/state/ledger-state';

import { chooseFile, offerFile } from '@/device/files';

interface BackupWork extends Omit<FileWork, 'start'> {
  /** Read and found sound, but not applied. */
  chosen?: Backup;
  isRestored: boolean;
  save: () => Promise<void>;
  choose: () => Promise<void>;
  restore: () => Promise<void>;
}

/** No work: it lets the screen name a step that cannot be sliced before that step begins. */
function* announce(): Task<void> {}

export const useBackup = (): BackupWork => {
  const { start, ...work } = useFileWork('backup');
  const [chosen, setChosen] = useState<Backup>();
  const [isRestored, setIsRestored] = useState(false);

  const save = (): Promise<void> =>
    start('unwritable', async (run) => {
      const now = new Date();
      const { ledger } = useLedgerState.getState();
      const counted = sessionsWithLiveCounts(ledger.sessions.values());
      const sessions = new Map(counted.map((session) => [session.id, session]));

      await offerFile({
        name: `pachinko-ledger-backup-${localDay(now)}.json`,
        mimeType: 'application/json',
        uti: 'public.json',
        pieces: await run('writing', writeBackup({ ...ledger, sessions }, now.getTime())),
        limit: FILE_LIMITS.backupBytes,
      });
    });

  const choose = (): Promise<void> =>
    start('unreadable', async (run) => {
      setChosen(undefined);
      setIsRestored(false);
      const file = await chooseFile(FILE_LIMITS.backupBytes);

      if (file) setChosen(await run('checking', readBackup(await file.text())));
    });

  const restore = (): Promise<void> =>
    start('unsaved', async (run) => {
      if (!chosen) return;

      await run('saving', announce());
      await commitLedger((ledger) => restoreChange(ledger, chosen));
      setChosen(undefined);
      setIsRestored(true);
    });

  return { ...work, chosen, isRestored, save, choose, restore };
};
