import { parseTimeCell } from '@pachinko-ledger/core/rules/csv/date-cell';
import { cornerOf } from '@pachinko-ledger/core/rules/corner';
import { LIMITS } from '@pachinko-ledger/core/rules/limits';
import { parseDecimal } from '@pachinko-ledger/core/rules/typed-number';
import type { PlaceRef } from '@pachinko-ledger/core/schemas/primitives';
import type { MemoValue, Play } from '@pachinko-ledger/core/schemas/session';
import type { Corner } from '@pachinko-ledger/core/schemas/store';
import type { Tally } from '@pachinko-ledger/core/schemas/tally';
import type { TFunction } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { amountField, optionalTextField, readText, typedField } from '@/forms/field-schemas';

export const AMOUNT_NAMES = [
  'investYen',
  'investStored',
  'carriedIn',
  'outUnits',
  'carriedOut',
  'deposit',
  'returnYen',
] as const;

type TypedName =
  (typeof AMOUNT_NAMES)[number] | 'startTime' | 'endTime' | 'games' | 'cabinet' | 'note';

// A form value is never undefined: the form library would read that as "use the default".
export interface SessionValues extends Record<TypedName, string> {
  date: string;
  store: PlaceRef | null;
  machine: PlaceRef | null;
  corner: Corner;
  /** `draft` is a tag typed but not yet added. Saving adds it. */
  tags: { chosen: string[]; draft: string };
  memo: MemoValue[];
  tally: Tally | null;
}

export type SessionControl = Control<SessionValues, unknown, Play>;

export const blankIfZero = (amount: number): string => (amount === 0 ? '' : String(amount));

export const valuesOf = (play: Play): SessionValues => ({
  date: play.date,
  store: play.store ?? null,
  machine: play.machine ?? null,
  corner: cornerOf(play),
  investYen: blankIfZero(play.investYen),
  investStored: blankIfZero(play.investStored),
  carriedIn: blankIfZero(play.carriedIn),
  outUnits: blankIfZero(play.outUnits),
  carriedOut: blankIfZero(play.carriedOut),
  deposit: blankIfZero(play.deposit),
  returnYen: String(play.returnYen ?? ''),
  startTime: play.startTime ?? '',
  endTime: play.endTime ?? '',
  games: String(play.games ?? ''),
  cabinet: play.cabinet ?? '',
  tags: { chosen: play.tags, draft: '' },
  note: play.note ?? '',
  memo: play.memo,
  tally: play.tally ?? null,
});

export const tagsWithDraft = ({ chosen, draft }: SessionValues['tags']): string[] => [
  ...new Set([
    ...chosen,
    ...draft
      .split(/[,、，]/)
      .map((tag) => tag.trim())
      .filter(Boolean),
  ]),
];

export const amountsShape = (
  t: TFunction
): {
  [Name in (typeof AMOUNT_NAMES)[number]]: z.ZodType<Play[Name], string>;
} => ({
  investYen: amountField(t, LIMITS.yen, 0),
  investStored: amountField(t, LIMITS.units, 0),
  carriedIn: amountField(t, LIMITS.units, 0),
  outUnits: amountField(t, LIMITS.units, 0),
  carriedOut: amountField(t, LIMITS.units, 0),
  deposit: amountField(t, LIMITS.units, 0),
  returnYen: amountField(t, LIMITS.yen, undefined),
});

// A number pad has no colon, so 930 and 1030 are times too.
const timeField = (t: TFunction): z.ZodType<string | undefined, string> =>
  typedField<string | undefined>((text) => {
    const value = parseTimeCell(text.normalize('NFKC').replace(/^(\d{1,2})(\d\d)$/, '$1:$2'));

    return text === '' || value ? { value } : t('editor.fault.time');
  });

const tagsField = (t: TFunction): z.ZodType<string[], SessionValues['tags']> =>
  z.custom<SessionValues['tags']>().transform((value, context) => {
    const tags = tagsWithDraft(value);
    const message =
      tags.length > LIMITS.tags
        ? t('editor.fault.tooManyTags', { limit: LIMITS.tags })
        : tags
            .map((tag) => readText(t, tag, LIMITS.tagLength))
            .find((read) => typeof read === 'string');

    if (message) context.addIssue({ code: 'custom', message });
    return tags;
  });

const memoField = (t: TFunction): z.ZodType<MemoValue[], MemoValue[]> =>
  z.custom<MemoValue[]>().transform((memo, context) => {
    const kept = memo.flatMap((entry, index) => {
      const value = entry.value.trim();
      const isBadNumber = value !== '' && entry.type === 'number' && !parseDecimal(value);
      const read = isBadNumber
        ? t('common.fault.notNumber')
        : readText(t, value, LIMITS.noteLength);

      if (typeof read === 'string')
        context.addIssue({ code: 'custom', message: read, path: [index, 'value'] });
      return value === '' ? [] : [{ ...entry, value }];
    });

    if (kept.length > LIMITS.keptMemoValues) {
      const message = t('editor.fault.tooManyMemos', { limit: LIMITS.keptMemoValues });

      context.addIssue({ code: 'custom', message, path: [memo.length - 1, 'value'] });
    }
    return kept;
  });

const chosen = <Value>(): z.ZodType<Value | undefined, Value | null> =>
  z.custom<Value | null>().transform((value) => value ?? undefined);

/** Every key of a play is in the result, so spreading it over a session clears what was emptied. */
export const sessionFormSchema = (t: TFunction): z.ZodType<Play, SessionValues> =>
  z
    .object({
      date: z.string(),
      store: chosen<PlaceRef>(),
      machine: chosen<PlaceRef>(),
      corner: z.custom<Corner>(),
      ...amountsShape(t),
      startTime: timeField(t),
      endTime: timeField(t),
      games: amountField(t, LIMITS.games, undefined),
      cabinet: optionalTextField(t, LIMITS.cabinetLength),
      tags: tagsField(t),
      note: optionalTextField(t, LIMITS.noteLength),
      memo: memoField(t),
      tally: chosen<Tally>(),
    })
    .transform(({ corner, ...play }, context) => {
      if (play.deposit + play.carriedOut > play.outUnits) {
        const path = [play.deposit > 0 ? 'deposit' : 'carriedOut'];

        context.addIssue({ code: 'custom', message: t('editor.fault.pastOut'), path });
      }
      return { ...play, ...corner };
    });
