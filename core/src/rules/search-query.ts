import { FORM_MARK, NUMBER_MARK } from './search-keys';
import {
  asRomajiSounds,
  isDigits,
  isLatin,
  romajiToForm,
  romanToDigits,
  searchForm,
  splitRuns,
} from './search-text';

/** One way to read a typed word, with the cost of having read it so. */
export interface Spelling {
  text: string;
  cost: number;
  /** Whether it may be found in pieces, as the shortened title ゴージャグ is. */
  canSplit: boolean;
}

export interface Term {
  spellings: Spelling[];
  /** A consonant after kana is a syllable that the keyboard has not finished. */
  isOptional: boolean;
}

export interface Query {
  /** All that was typed, without gaps, in each way that it can be read. */
  wholes: string[];
  terms: Term[];
  /** The digits of a number that follows a title. */
  lastNumber?: string;
}

const whole = (text: string, cost: number): Spelling => ({ text, cost, canSplit: false });
const splittable = (text: string, cost: number): Spelling => ({ text, cost, canSplit: true });
const exactNumber = (digits: string): Spelling => whole(NUMBER_MARK + digits + FORM_MARK, 0);

/** The kana that romaji may stand for, most literal first. */
const kanaReadings = (romaji: string, isLast: boolean): string[] => {
  // "nn" is ん on a keyboard, and ん before a な-row syllable in print.
  const forms = [romaji, romaji.replace(/nn/g, "n'")].map(romajiToForm);
  const finished = isLast ? forms.map((form) => form.replace(/[a-z]{1,2}$/, '')) : forms;
  const unfinishedN = isLast && /[^n]n$/.test(romaji) ? [forms[0]!.slice(0, -1)] : [];

  return [...finished, ...finished.map(asRomajiSounds), ...unfinishedN].filter(
    (form) => form !== '' && !/[a-z]/.test(form)
  );
};

const spellingsOf = (run: string, isLast: boolean): Spelling[] => {
  if (isDigits(run)) {
    // 12 may be on its way to 123, and 250 may be 2:50 typed without its colon.
    return [exactNumber(run), whole(NUMBER_MARK + run, 6), ...(run[2] ? [whole(run, 6)] : [])];
  }
  if (!isLatin(run)) return [splittable(run, 0)];
  const digits = romanToDigits(run);
  const kana = [...new Set(kanaReadings(run, isLast))];

  return [
    ...(digits ? [exactNumber(digits)] : []),
    whole(run, digits ? 2 : 0),
    ...kana.map((form, rank) => splittable(form, run[1] ? Math.min(rank, 2) : 3)),
  ];
};

export const parseQuery = (text: string): Query => {
  const runs = splitRuns(text);
  const terms = runs.map((run, index): Term => {
    const isLast = index === runs.length - 1;
    const followsKana = /[ぁ-ん]$/.test(runs[index - 1] ?? '');

    return {
      spellings: spellingsOf(run, isLast),
      isOptional: isLast && followsKana && /^[b-df-hj-np-tv-z]{1,2}$/.test(run),
    };
  });
  const numbered = runs.map((run) => romanToDigits(run) ?? run);
  const spoken = numbered.map((run) => (isLatin(run) && kanaReadings(run, false)[0]) || run);

  return {
    terms,
    wholes: [...new Set([searchForm(text), numbered.join(''), spoken.join('')])],
    lastNumber: numbered.slice(1).slice(-1).find(isDigits),
  };
};
