import { forecastsIn } from '@pachinko-ledger/core/rules/public-memo';
import { SERVER_LIMITS } from '@pachinko-ledger/core/rules/server-limits';
import type {
  PublishRequest,
  Template,
  TemplateList,
} from '@pachinko-ledger/core/schemas/api/templates';

import { cutPage } from '../lib/paging';
import { Refusal } from '../lib/refusal';
import {
  countReports,
  countTemplatesBy,
  deleteReports,
  findHiddenTemplates,
  findPublishedTemplates,
  findReportedIds,
  insertMark,
  lockTemplate,
  type TemplateRow,
  updateTemplate,
  upsertTemplate,
} from '../repositories/template-repository';
import { lockCaller } from './access';
import { read, type Reading, type Storage, write, type Writing } from './deps';

const PAGE_SIZE = 20;
const TEMPLATES_PER_ACCOUNT = 2000;

const describeTemplates = async (
  { db }: Reading,
  viewerId: string | undefined,
  rows: TemplateRow[]
): Promise<Template[]> => {
  const ids = rows.map(({ id }) => id);
  const reportedIds = viewerId ? await findReportedIds(db, viewerId, ids) : [];

  return rows.map(({ id, machineId, content, downloads, isHidden, publishedAt, publisherId }) => ({
    id,
    machineId,
    ...content!,
    downloads,
    publishedAt: publishedAt.toISOString(),
    isMine: publisherId === viewerId,
    isReported: reportedIds.includes(id),
    isHidden,
  }));
};

const lockVisible = async (
  writing: Writing,
  viewerId: string | undefined,
  id: string
): Promise<TemplateRow> => {
  if (viewerId) await lockCaller(writing, viewerId);

  const row = await lockTemplate(writing.db, id);
  if (!row?.content || (row.isHidden && row.publisherId !== viewerId)) {
    throw new Refusal('template_not_found');
  }
  return row;
};

export const listTemplates = (
  storage: Storage,
  viewerId: string | undefined,
  { machine, offset }: { machine: string; offset: number }
): Promise<TemplateList> =>
  read(storage, async (reading) => {
    const range = { offset, limit: PAGE_SIZE + 1 };
    const rows = await findPublishedTemplates(reading.db, machine, viewerId, range);
    const { page, hasMore } = cutPage(rows, PAGE_SIZE);

    return {
      templates: await describeTemplates(reading, viewerId, page),
      nextOffset: hasMore ? offset + PAGE_SIZE : undefined,
    };
  });

export const publishTemplate = (
  storage: Storage,
  publisherId: string,
  { machineId, ...content }: PublishRequest
): Promise<Template> =>
  write(storage, async (writing) => {
    const { db, now } = writing;
    if (forecastsIn(content).length > 0) throw new Refusal('not_record_only');
    await lockCaller(writing, publisherId);

    const row = await upsertTemplate(db, { publisherId, machineId, content, publishedAt: now });
    if ((await countTemplatesBy(db, publisherId)) > TEMPLATES_PER_ACCOUNT) {
      throw new Refusal('storage_full');
    }
    return (await describeTemplates(writing, publisherId, [row]))[0]!;
  });

export const unpublishTemplate = (storage: Storage, callerId: string, id: string): Promise<void> =>
  write(storage, async ({ db }) => {
    if ((await lockTemplate(db, id))?.publisherId !== callerId) {
      throw new Refusal('template_not_found');
    }
    await updateTemplate(db, id, { content: null });
  });

export const downloadTemplate = (
  storage: Storage,
  userId: string | undefined,
  id: string
): Promise<Template> =>
  write(storage, async (writing) => {
    const { db } = writing;
    const row = await lockVisible(writing, userId, id);

    const isCounted =
      userId !== undefined &&
      userId !== row.publisherId &&
      (await insertMark(db, { templateId: id, kind: 'download', userId }));
    const downloads = row.downloads + Number(isCounted);
    if (isCounted) await updateTemplate(db, id, { downloads });

    return (await describeTemplates(writing, userId, [{ ...row, downloads }]))[0]!;
  });

export const reportTemplate = (storage: Storage, userId: string, id: string): Promise<void> =>
  write(storage, async (writing) => {
    const { db } = writing;
    const { publisherId } = await lockVisible(writing, userId, id);
    if (publisherId === userId) throw new Refusal('forbidden');

    await insertMark(db, { templateId: id, kind: 'report', userId });
    if ((await countReports(db, id)) >= SERVER_LIMITS.reportsToHide) {
      await updateTemplate(db, id, { isHidden: true });
    }
  });

export const listHiddenTemplates = (storage: Storage): Promise<TemplateRow[]> =>
  read(storage, ({ db }) => findHiddenTemplates(db));

/** Shows the memo again, and forgets its reports. */
export const restoreTemplate = (storage: Storage, id: string): Promise<void> =>
  write(storage, async ({ db }) => {
    if (!(await lockTemplate(db, id))) throw new Refusal('template_not_found');

    await deleteReports(db, id);
    await updateTemplate(db, id, { isHidden: false });
  });
