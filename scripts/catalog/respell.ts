import { fileURLToPath } from 'node:url';

import type { Spellings } from '@pachinko-ledger/core/schemas/catalog';
import { TokenizerBuilder } from '@patdx/kuromoji';
import NodeDictionaryLoader from '@patdx/kuromoji/node';

/** A text, followed by the other ways in which a player may type it. */
export type Respell = (text: string, reading?: string) => string[];

const KANJI = /\p{Script=Han}/u;

export const createRespell = async (spellings: Spellings): Promise<Respell> => {
  const dictionary = fileURLToPath(new URL('../dict/', import.meta.resolve('@patdx/kuromoji')));
  const loader = new NodeDictionaryLoader({ dic_path: dictionary });
  const tokenizer = await new TokenizerBuilder({ loader }).build();
  const words = Object.entries(spellings).sort(([a], [b]) => b.length - a.length);

  const read = (text: string): string =>
    tokenizer
      .tokenize(text)
      .map(({ surface_form: written, reading }) => (KANJI.test(written) && reading) || written)
      .join('');

  // Spaces around a replacement keep the analyser from reading it together with its neighbours.
  const substitute = (text: string, found: typeof words, choice: number): string =>
    found.reduce(
      (result, [word, others]) => result.replaceAll(word, ` ${others[choice] ?? others[0]} `),
      text.toUpperCase()
    );

  return (text, reading) => {
    const found = words.filter(([word]) => text.toUpperCase().includes(word));
    const choices = Math.max(0, ...found.map(([, others]) => others.length));
    const respelled = Array.from({ length: choices }, (_, n) => substitute(text, found, n));
    const kanjiWords = found.filter(([word]) => KANJI.test(word));

    return [text, reading ?? read(substitute(text, kanjiWords, 0)), ...respelled];
  };
};
