import {
  asRomajiSounds,
  isDigits,
  isLatin,
  romajiToForm,
  romanToDigits,
  searchForm,
  splitRuns,
} from './search-text';

// An entry's keys are one string, so that a keystroke costs one `indexOf` per entry:
//   |name|other form|#number|;context;context
// Folding removes all three marks from names and queries alike.
export const FORM_MARK = '|';
export const NUMBER_MARK = '#';
export const CONTEXT_MARK = ';';

const withArabicNumerals = (runs: string[]): string[] =>
  runs.map((run) => romanToDigits(run) ?? run);

/** SAKURA is also found as さくら. */
const spokenRun = (run: string): string => {
  const spoken = isLatin(run) && run.length > 2 ? romajiToForm(run) : run;

  return /[a-z]/.test(spoken) ? run : spoken;
};

const formsOf = (text: string): string[] => {
  const runs = splitRuns(text);
  const spoken = withArabicNumerals(runs).map(spokenRun).join('');

  return [searchForm(text), withArabicNumerals(runs).join(''), spoken];
};

const distinctForms = (texts: readonly string[]): string[] => {
  const forms = texts.flatMap(formsOf);
  // Romaji can only spell what is written without kanji.
  const sounds = forms.filter((form) => !/[一-鿿]/.test(form)).map(asRomajiSounds);

  return [...new Set([...forms, ...sounds])];
};

/** The keys of an entry's name, which comes first, and of its readings and nicknames. */
export const nameKeys = (names: readonly string[]): string => {
  const numbers = names.flatMap((name) => withArabicNumerals(splitRuns(name)).filter(isDigits));
  const keys = [...distinctForms(names), ...[...new Set(numbers)].map((n) => NUMBER_MARK + n)];

  return FORM_MARK + keys.join(FORM_MARK) + FORM_MARK;
};

/** The keys of what surrounds an entry, such as its maker or city. They follow its name keys. */
export const contextKeys = (texts: readonly string[]): string =>
  CONTEXT_MARK + distinctForms(texts).filter(Boolean).join(CONTEXT_MARK);
