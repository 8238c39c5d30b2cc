import { importMemo, type ImportMode } from '@pachinko-ledger/core/rules/public-memo';
import type { Template, TemplateContent } from '@pachinko-ledger/core/schemas/api/templates';
import type { Machine } from '@pachinko-ledger/core/schemas/machine';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { queryClient } from '@/hooks/query-client';
import { useAccountId } from '@/hooks/use-account';
import { commitOrReport } from '@/hooks/use-ledger';
import { planSetupEdit } from '@/hooks/use-machine-setup';

import {
  deleteTemplate,
  fetchTemplates,
  postDownload,
  postReport,
  postTemplate,
} from '@/api/templates';

import { newId } from '@/lib/ids';

export type MemoMachine = Pick<Machine, 'id' | 'name' | 'gameType'>;

const MEMOS_KEY = 'templates';

/** A machine's public memos: the player's own first, then the most downloaded. */
export const usePublicMemos = (machineId: string): UseInfiniteQueryResult<Template[]> =>
  useInfiniteQuery({
    queryKey: [MEMOS_KEY, machineId, useAccountId()],
    queryFn: ({ pageParam }) => fetchTemplates(machineId, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    // Downloads reorder the list between pages, so a memo can arrive twice.
    select: ({ pages }) => [
      ...new Map(
        pages.flatMap(({ templates }) => templates).map((memo) => [memo.id, memo])
      ).values(),
    ],
  });

const refetchMemos = (): Promise<void> => queryClient.invalidateQueries({ queryKey: [MEMOS_KEY] });

/** A failure also refetches, as the memo may be gone or only the answer lost, but does not wait. */
const thenRefetch = async (call: Promise<unknown>): Promise<void> => {
  await call.catch((error: unknown) => {
    void refetchMemos();
    throw error;
  });
  await refetchMemos();
};

export const publishMemo = (machineId: string, content: TemplateContent): Promise<void> =>
  thenRefetch(postTemplate({ machineId, ...content }));

export const unpublishMemo = (id: string): Promise<void> => thenRefetch(deleteTemplate(id));

export const reportMemo = (id: string): Promise<void> => thenRefetch(postReport(id));

/** Saves the memo as it was previewed, with no signal too. Resolves to whether it was saved. */
export const saveMemo = async (
  machine: MemoMachine,
  memo: Template,
  mode: ImportMode
): Promise<boolean> => {
  const isSaved = await commitOrReport(
    planSetupEdit(machine, machine.gameType, (own) => importMemo(own, memo, mode, newId).setup)
  );

  // An uncounted download costs the player nothing.
  if (isSaved) postDownload(memo.id).then(refetchMemos, () => undefined);
  return isSaved;
};
