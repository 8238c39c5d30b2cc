import { PURCHASE_DAYS } from '@pachinko-ledger/core/rules/plans';
import { idSchema } from '@pachinko-ledger/core/schemas/api/common';
import { productSchema } from '@pachinko-ledger/core/schemas/api/plans';
import { z } from 'zod';

import { UsageError } from './lib/usage-error';
import { findAccountsNamed } from './services/account-service';
import type { Storage } from './services/deps';
import { endPlan, grantPlan, listEveryPlan } from './services/plan-service';
import { listHiddenTemplates, restoreTemplate } from './services/template-service';

/** Resolves with the rows to print. */
export type OperatorTask = (storage: Storage) => Promise<string[][]>;

interface Command {
  name: string;
  operands: string;
  summary: string;
  read: (operands: string[]) => OperatorTask;
}

const command = <Schema extends z.ZodType>(
  [name, operands, summary]: [string, string, string],
  schema: Schema,
  run: (storage: Storage, values: z.infer<Schema>) => ReturnType<OperatorTask>
): Command => ({
  name,
  operands,
  summary,
  read: (given) => {
    const parsed = schema.safeParse(given);
    if (parsed.success) return (storage) => run(storage, parsed.data);

    const fault = parsed.error.issues[0]?.message;
    throw new UsageError(`${fault}\nUsage: pachinko-ledger ${name} ${operands}`);
  },
});

/** Players' text is quoted, with no character left that could steer a terminal. */
const quote = (value: unknown): string => JSON.stringify(value).replace(/\p{Cc}/gu, '\uFFFD');

const planCommand = (name: string, summary: string, status: 'active' | 'grace'): Command =>
  command(
    [name, 'USER_ID PRODUCT [DAYS]', summary],
    z.tuple([idSchema, productSchema, z.coerce.number().int().min(1).max(36_500).optional()]),
    async (storage, [userId, product, days = PURCHASE_DAYS]) => {
      await grantPlan(storage, userId, product, days, status);
      return [[`${product} is ${status === 'grace' ? 'in grace' : status} for ${days} days.`]];
    }
  );

export const OPERATOR_COMMANDS: Command[] = [
  command(
    ['users find', 'NAME', 'List the accounts with this display name'],
    z.tuple([z.string()]),
    async (storage, [name]) =>
      (await findAccountsNamed(storage, name)).map((user) => [
        user.id,
        quote(user.displayName),
        user.createdAt.toISOString(),
      ])
  ),
  planCommand(
    'plans grant',
    `Grant a plan from now, for ${PURCHASE_DAYS} days by default`,
    'active'
  ),
  planCommand('plans grace', 'The same, shown as a grace period', 'grace'),
  command(
    ['plans end', 'USER_ID PRODUCT', 'End a plan now'],
    z.tuple([idSchema, productSchema]),
    async (storage, [userId, product]) => {
      if (await endPlan(storage, userId, product)) return [[`${product} has ended.`]];
      throw new UsageError(`That account has no ${product} plan running.`);
    }
  ),
  command(['plans list', '', 'List every account’s plans'], z.tuple([]), async (storage) =>
    (await listEveryPlan(storage)).map((plan) => [
      plan.userId,
      quote(plan.displayName),
      plan.product,
      plan.status,
      plan.expiresAt,
    ])
  ),
  command(
    ['memos hidden', '', 'List the memos that reports have hidden'],
    z.tuple([]),
    async (storage) =>
      (await listHiddenTemplates(storage)).map((memo) => [
        memo.id,
        memo.machineId,
        quote(memo.content),
      ])
  ),
  command(
    ['memos restore', 'MEMO_ID', 'Show a hidden memo again and clear its reports'],
    z.tuple([idSchema]),
    async (storage, [id]) => {
      await restoreTemplate(storage, id);
      return [['The memo is visible again.']];
    }
  ),
];

export const readOperatorTask = (words: string[]): OperatorTask | undefined =>
  OPERATOR_COMMANDS.find(({ name }) => name === words.slice(0, 2).join(' '))?.read(words.slice(2));
