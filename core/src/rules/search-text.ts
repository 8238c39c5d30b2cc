import { toHiragana } from 'wanakana';

import { foldText } from './fold-text';

// prettier-ignore
const SAME_SOUND: Record<string, string> = {
  ー: '', ゔぁ: 'ば', ゔぃ: 'び', ゔぇ: 'べ', ゔぉ: 'ぼ', ゔ: 'ぶ', ぢ: 'じ', づ: 'ず', を: 'お',
  ゑ: 'え', ゐ: 'い', ぁ: 'あ', ぃ: 'い', ぅ: 'う', ぇ: 'え', ぉ: 'お', ゖ: 'け', ゕ: 'か',
};
const SAME_SOUND_KANA = new RegExp(Object.keys(SAME_SOUND).join('|'), 'g');

/** Folds further than `foldText`: kana that sound alike are one, and ー is dropped. */
export const searchForm = (text: string): string =>
  foldText(text).replace(SAME_SOUND_KANA, (kana) => SAME_SOUND[kana]!);

const LONG_VOWEL =
  /([あかがさざただなはばぱまやゃらわ])あ+|([いきぎしじちにひびぴみり])い+|([うくぐすずつぬふぶぷむゆゅる])う+|([えけげせぜてでねへべぺめれ])え+|([おこごそぞとどのほぼぽもよょろ])[うお]+/g;
const SYLLABLE_AFTER_N = /ん([あいうえおやゆよ])/g;
// prettier-ignore
const JOINED_TO_N: Record<string, string> = {
  あ: 'な', い: 'に', う: 'ぬ', え: 'ね', お: 'の', や: 'にゃ', ゆ: 'にゅ', よ: 'にょ',
};

/** A search form as everyday romaji spells it: tokyo for とうきょう, sanyo for さんよう. */
export const asRomajiSounds = (form: string): string =>
  form
    .replace(SYLLABLE_AFTER_N, (_, kana: string) => JOINED_TO_N[kana]!)
    .replace(LONG_VOWEL, (run) => run[0]!);

/** Lower-case romaji as a search form. Letters that spell no kana stay as they are. */
export const romajiToForm = (romaji: string): string =>
  searchForm(toHiragana(romaji.replace(/m(?=[bp])/g, 'n')));

const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

/** The value of a lower-case Roman numeral from I to XX, as digits. */
export const romanToDigits = (word: string): string | undefined => {
  const rest = word.replace(/^x{1,2}/, '');
  const units = ROMAN_UNITS.indexOf(rest);

  return word && units >= 0 ? String((word.length - rest.length) * 10 + units) : undefined;
};

/** Runs of digits, of Latin letters and of other letters, in order, as search forms. */
export const splitRuns = (text: string): string[] =>
  (
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/\d+|[a-z]+|[^\da-z\s]+/g) ?? []
  )
    .map(searchForm)
    .filter(Boolean);

export const isDigits = (run: string): boolean => /^\d+$/.test(run);
export const isLatin = (run: string): boolean => /^[a-z]+$/.test(run);
