import Papa from 'papaparse';

import { textSchema, type GameType } from '../../schemas/primitives';
import { parseSignedAmount, type NumberFault } from '../typed-number';
import { plainForm } from './text';

export type AmountFault = NumberFault | 'ambiguousNumber' | 'wrongUnit';
export type AmountUnit = 'yen' | 'units' | 'games';

const DIGITS = /^-?\d{1,15}$/;
// An accounting format shows zero as a dash, and a loss in brackets.
const DASH = /^[¥\\]?[-−‐ー―—–]?$/;
const BRACKETED = /^[¥\\]?\((.+)\)$/;
// 12.000 is twelve in Japan and twelve thousand in much of Europe.
const POINT_OR_THOUSANDS = /(?:^|[^\d,])[1-9]\d{0,2}\.\d{3}(?!\d)/;
const OTHER_UNIT = { yen: /[枚玉]/, units: /[円¥\\]/, games: /[枚玉円¥\\]/ };
const UNIT_WORD = { yen: /^jpy|(?:jpy|yen)$/, units: /[個発]$/, games: /(?:g|回転?)$/ };

/** A whole number of either sign, or undefined for a cell that is left empty. */
export const parseAmountCell = (
  text: string,
  unit: AmountUnit,
  limit: number
): number | AmountFault | undefined => {
  if (text === '') return undefined;
  if (DIGITS.test(text)) return Math.abs(+text) > limit ? 'tooLarge' : +text + 0;

  const spelling = plainForm(text);
  if (DASH.test(spelling)) return undefined;
  if (OTHER_UNIT[unit].test(spelling)) return 'wrongUnit';
  if (POINT_OR_THOUSANDS.test(spelling)) return 'ambiguousNumber';

  const plain = spelling
    .replace(UNIT_WORD[unit], '')
    .replace(BRACKETED, '-$1')
    .replace(/^±(?=[¥\\]?0円?$)/, '');

  return parseSignedAmount(plain, limit);
};

export const parseGameTypeCell = (text: string): GameType | 'notGameType' => {
  const spelling = plainForm(text);

  // パチスロ and pachislot name slots, so they are looked for first.
  if (/スロ|すろ|slo|^s$/.test(spelling)) return 'slot';
  return /パチ|ぱち|pachi|^p$/.test(spelling) ? 'pachinko' : 'notGameType';
};

export const parseTagsCell = (text: string, isOwnExport: boolean): string[] => {
  const tags = isOwnExport
    ? Papa.parse<string[]>(text, { delimiter: ',', newline: '\n' }).data.flat()
    : text.split(/[,、，]/).map((tag) => tag.trim());

  return [...new Set(tags.filter((tag) => tag !== ''))];
};

const UNUSUAL = /[\0\uD800-\uDFFF]/;
const storableSchema = textSchema(0, Infinity);

export const textFault = (text: string, limit: number): 'tooLong' | 'badText' | undefined => {
  if (text.length > 2 * limit || (text.length > limit && [...text].length > limit)) {
    return 'tooLong';
  }
  return UNUSUAL.test(text) && !storableSchema.safeParse(text).success ? 'badText' : undefined;
};
