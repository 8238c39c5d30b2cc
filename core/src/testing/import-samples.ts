import { writeCsv } from '../rules/csv/export';
import { importChange, validatePlan } from '../rules/csv/import-change';
import { defaultChoices, planImport, type ImportChoices } from '../rules/csv/import-plan';
import type { ImportContext } from '../rules/csv/places';
import { readTable } from '../rules/csv/table';
import { applyChange, EMPTY_LEDGER } from '../rules/ledger';
import { runAtOnce } from '../rules/task';
import { buildTimeline } from '../rules/timeline';
import type { Session } from '../schemas/session';
import { sampleId } from './samples';

let made = 0;

export const csvOf = (sessions: Iterable<Session>) =>
  runAtOnce(writeCsv(buildTimeline(sessions))).join('');

export const importContext = (fields: Partial<ImportContext> = {}): ImportContext => ({
  ledger: EMPTY_LEDGER,
  directory: [],
  catalog: [],
  now: 1_800_000_000_000,
  newId: () => sampleId(800_000_000 + ++made),
  ...fields,
});

/** Every step of an import, with the preview left as it starts unless `choices` says otherwise. */
export const importFile = (
  file: string | Uint8Array,
  { choices, ...fields }: Partial<ImportContext> & { choices?: Partial<ImportChoices> } = {}
) => {
  const context = importContext(fields);
  const table = runAtOnce(readTable(typeof file === 'string' ? Buffer.from(file) : file));
  const plan = runAtOnce(planImport(table, { ...defaultChoices(table), ...choices }, context));

  runAtOnce(validatePlan(plan));
  return { table, plan, ledger: applyChange(context.ledger, importChange(context.ledger, plan)) };
};
