import { importChange, validatePlan } from '@pachinko-ledger/core/rules/csv/import-change';
import {
  defaultChoices,
  planImport,
  type ImportChoices,
  type ImportPlan,
} from '@pachinko-ledger/core/rules/csv/import-plan';
import { readTable, type Table } from '@pachinko-ledger/core/rules/csv/table';
import { FILE_LIMITS } from '@pachinko-ledger/core/rules/file-refusal';
import { useState } from 'react';

import { useFileWork, type FileWork, type RunStep } from '@/hooks/use-file-work';

import { commitLedger, useLedgerState } from '@/state/ledger-state';

import { chooseFile } from '@/device/files';

import { loadMachineCatalog, loadStoreDirectory } from '@/lib/catalog';
import { newId } from '@/lib/ids';

export interface ImportPreview {
  fileName: string;
  table: Table;
  choices: ImportChoices;
  plan: ImportPlan;
}

export interface ImportOutcome {
  added: number;
  duplicates: number;
  /** Rows that were refused or held back. */
  leftOut: number;
}

interface CsvImport extends Omit<FileWork, 'start'> {
  preview?: ImportPreview;
  outcome?: ImportOutcome;
  choose: () => Promise<void>;
  change: (choices: Partial<ImportChoices>) => Promise<void>;
  confirm: () => Promise<void>;
}

const planOf = async (run: RunStep, table: Table, choices: ImportChoices): Promise<ImportPlan> => {
  const [catalog, directory] = await Promise.all([loadMachineCatalog(), loadStoreDirectory()]);
  const { ledger } = useLedgerState.getState();
  const context = { ledger, catalog, directory, now: Date.now(), newId };

  return run('checking', planImport(table, choices, context));
};

export const useCsvImport = (): CsvImport => {
  const { start, ...work } = useFileWork('csv');
  const [preview, setPreview] = useState<ImportPreview>();
  const [outcome, setOutcome] = useState<ImportOutcome>();

  const clear = (): void => {
    setPreview(undefined);
    setOutcome(undefined);
  };

  const choose = (): Promise<void> =>
    start('unreadable', async (run) => {
      // A refusal must not appear beside the last file's preview.
      const file = await chooseFile(FILE_LIMITS.csvBytes).catch((error: unknown) => {
        clear();
        throw error;
      });
      if (!file) return;

      clear();
      const table = await run('reading', readTable(await file.bytes()));
      const choices = defaultChoices(table);

      setPreview({ fileName: file.name, table, choices, plan: await planOf(run, table, choices) });
    });

  // The choices and their plan change together, so that the preview always shows what is confirmed.
  const change: CsvImport['change'] = (changed) =>
    start('unreadable', async (run) => {
      if (!preview) return;
      const choices = { ...preview.choices, ...changed };

      setPreview({ ...preview, choices, plan: await planOf(run, preview.table, choices) });
    });

  const confirm = (): Promise<void> =>
    start('unsaved', async (run) => {
      if (!preview) return;
      const { plan, choices } = preview;
      const heldBack = choices.disagreement === 'holdBack' ? plan.disagreements.length : 0;
      let added = 0;

      await run('saving', validatePlan(plan));
      await commitLedger((ledger) => {
        const ledgerChange = importChange(ledger, plan);

        added = ledgerChange.put?.sessions?.length ?? 0;
        return ledgerChange;
      });
      setPreview(undefined);
      setOutcome({
        added,
        duplicates: plan.duplicates + plan.sessions.length - added,
        leftOut: plan.refused.length + heldBack,
      });
    });

  return { ...work, preview, outcome, choose, change, confirm };
};
