import { and, desc, eq, inArray, isNotNull, not, or, sql } from 'drizzle-orm';

import type { Db } from '../lib/database';
import { templateMarks, templates } from './tables/templates';

export type TemplateRow = typeof templates.$inferSelect;
type Mark = typeof templateMarks.$inferInsert;

export const lockTemplate = async (tx: Db, id: string): Promise<TemplateRow | undefined> =>
  (await tx.select().from(templates).where(eq(templates.id, id)).for('no key update'))[0];

/** The viewer's own comes first, even when it is hidden. */
export const findPublishedTemplates = (
  db: Db,
  machineId: string,
  viewerId: string | undefined,
  { offset, limit }: { offset: number; limit: number }
): Promise<TemplateRow[]> => {
  const isOwn = sql`${templates.publisherId} is not distinct from ${viewerId ?? null}::uuid`;

  return db
    .select()
    .from(templates)
    .where(
      and(
        eq(templates.machineId, machineId),
        isNotNull(templates.content),
        or(not(templates.isHidden), isOwn)
      )
    )
    .orderBy(desc(isOwn), desc(templates.downloads), desc(templates.publishedAt), templates.id)
    .offset(offset)
    .limit(limit);
};

export const findHiddenTemplates = (db: Db): Promise<TemplateRow[]> =>
  db.select().from(templates).where(eq(templates.isHidden, true)).orderBy(templates.publishedAt);

export const countTemplatesBy = (db: Db, publisherId: string): Promise<number> =>
  db.$count(templates, eq(templates.publisherId, publisherId));

export const upsertTemplate = async (
  tx: Db,
  template: typeof templates.$inferInsert
): Promise<TemplateRow> => {
  const [saved] = await tx
    .insert(templates)
    .values(template)
    .onConflictDoUpdate({ target: [templates.publisherId, templates.machineId], set: template })
    .returning();

  return saved!;
};

export const updateTemplate = async (
  tx: Db,
  id: string,
  fields: Partial<TemplateRow>
): Promise<void> => {
  await tx.update(templates).set(fields).where(eq(templates.id, id));
};

/** False when the account has made this mark before. */
export const insertMark = async (tx: Db, mark: Mark): Promise<boolean> =>
  (await tx.insert(templateMarks).values(mark).onConflictDoNothing().returning()).length > 0;

const isReport = eq(templateMarks.kind, 'report');

export const countReports = (db: Db, id: string): Promise<number> =>
  db.$count(templateMarks, and(isReport, eq(templateMarks.templateId, id)));

export const deleteReports = async (tx: Db, id: string): Promise<void> => {
  await tx.delete(templateMarks).where(and(isReport, eq(templateMarks.templateId, id)));
};

export const findReportedIds = async (db: Db, userId: string, ids: string[]): Promise<string[]> => {
  const marks = await db
    .select()
    .from(templateMarks)
    .where(and(isReport, eq(templateMarks.userId, userId), inArray(templateMarks.templateId, ids)));

  return marks.map(({ templateId }) => templateId);
};
