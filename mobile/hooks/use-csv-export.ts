import { localDay } from '@pachinko-ledger/core/rules/calendar';
import { writeCsv } from '@pachinko-ledger/core/rules/csv/export';

import { useFileWork, type FileWork } from '@/hooks/use-file-work';

import { useLedgerState } from '@/state/ledger-state';

import { offerFile } from '@/device/files';

interface CsvExport extends Omit<FileWork, 'start'> {
  exportCsv: () => Promise<void>;
}

export const useCsvExport = (): CsvExport => {
  const { start, ...work } = useFileWork('csv');

  const exportCsv = (): Promise<void> =>
    start('unwritable', async (run) =>
      offerFile({
        name: `pachinko-ledger-${localDay(new Date())}.csv`,
        mimeType: 'text/csv',
        uti: 'public.comma-separated-values-text',
        pieces: await run('writing', writeCsv(useLedgerState.getState().timeline)),
      })
    );

  return { ...work, exportCsv };
};
