import { parseAmount } from '@pachinko-ledger/core/rules/typed-number';
import { textSchema } from '@pachinko-ledger/core/schemas/primitives';
import type { TFunction } from 'i18next';
import { z } from 'zod';

/** What was typed, read as `Value`; a string from `read` is the message for the field. */
export const typedField = <Value>(
  read: (text: string) => { value: Value } | string
): z.ZodType<Value, string> =>
  z.string().transform((text, context) => {
    const result = read(text.trim());
    if (typeof result !== 'string') return result.value;

    context.addIssue({ code: 'custom', message: result });
    return z.NEVER;
  });

const readAmount = (t: TFunction, text: string, limit: number): { value: number } | string => {
  const value = parseAmount(text, limit);

  return typeof value === 'number' ? { value } : t(`common.fault.${value}`, { limit });
};

/** A whole number up to `limit`, or `blank` where nothing was typed. */
export const amountField = <Blank extends number | undefined>(
  t: TFunction,
  limit: number,
  blank: Blank
): z.ZodType<number | Blank, string> =>
  typedField<number | Blank>((text) =>
    text === '' ? { value: blank } : readAmount(t, text, limit)
  );

export const requiredAmountField = (t: TFunction, limit: number): z.ZodType<number, string> =>
  typedField((text) => (text === '' ? t('common.fault.required') : readAmount(t, text, limit)));

export const readText = (t: TFunction, text: string, limit: number): { value: string } | string => {
  const issue = textSchema(0, limit).safeParse(text).error?.issues[0];

  if (!issue) return { value: text };
  return issue.code === 'too_big'
    ? t('common.fault.tooLong', { limit })
    : t('common.fault.badCharacter');
};

/** Trimmed text of 1 to `limit` characters. */
export const nameField = (t: TFunction, limit: number): z.ZodType<string, string> =>
  typedField((text) => (text === '' ? t('common.fault.required') : readText(t, text, limit)));

export const optionalTextField = (
  t: TFunction,
  limit: number
): z.ZodType<string | undefined, string> =>
  typedField<string | undefined>((text) =>
    text === '' ? { value: undefined } : readText(t, text, limit)
  );
