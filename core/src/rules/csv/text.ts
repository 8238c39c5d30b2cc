// Spreadsheets run a cell that starts with one of these signs, also after white space. Leading
// apostrophes are part of the pattern, so that text which looks escaped survives a round trip.
const FORMULA = /^'*[\s=+\-@＝＋－＠]/;

export const escapeFormula = (text: string): string => (FORMULA.test(text) ? `'${text}` : text);

export const unescapeFormula = (text: string): string =>
  text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text;

/** Equal for two spellings that differ only in width, case, spaces or the form of a wave dash. */
export const plainForm = (text: string): string =>
  text.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(/〜/g, '~');

/** A ledger repeats its days, names and amounts, so each distinct cell is worked out once. */
export const remembering = <Value>(read: (text: string) => Value): ((text: string) => Value) => {
  const known = new Map<string, Value>();

  return (text) => {
    let value = known.get(text);

    if (value === undefined) known.set(text, (value = read(text)));
    return value;
  };
};
