export const KEY_GAP = 8;
const MIN_KEY_HEIGHT = 52;
const MAX_KEY_HEIGHT = 200;

export interface KeyGrid<Item> {
  rows: Item[][];
  keyHeight: number;
  /** Even at the smallest height the rows do not fit. */
  isScrolling: boolean;
}

/**
 * Shares a height among rows of keys, in as few columns as keeps them large. A short row comes
 * first, so that the first buttons, which are tapped most, are the widest.
 */
export const layOutKeys = <Item>(items: readonly Item[], height: number): KeyGrid<Item> => {
  const heightIn = (columns: number): number => {
    const rowCount = Math.max(1, Math.ceil(items.length / columns));

    return Math.floor((height - KEY_GAP * (rowCount - 1)) / rowCount);
  };
  const columns = items.length <= 2 ? 1 : heightIn(2) >= MIN_KEY_HEIGHT ? 2 : 3;
  const rows: Item[][] = [];

  for (let end = items.length; end > 0; end -= columns) {
    rows.unshift(items.slice(Math.max(0, end - columns), end));
  }
  return {
    rows,
    keyHeight: Math.min(Math.max(heightIn(columns), MIN_KEY_HEIGHT), MAX_KEY_HEIGHT),
    isScrolling: heightIn(columns) < MIN_KEY_HEIGHT,
  };
};
