const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = 0x60;
// Spaces, ASCII and CJK punctuation, shapes and the katakana middle dot; 々, 〆 and 〇 are letters.
const IGNORED = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u00d7\u2000-\u2bff、-〄〈-〠〰゠・\ufe0f]/g;

/**
 * The form in which names and typed text are compared: one width, one case, hiragana for
 * katakana, and no spaces or punctuation. Text of nothing but those folds to ''.
 */
export const foldText = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));
