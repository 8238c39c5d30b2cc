import { KEY_GAP, layOutKeys } from '@/lib/key-grid';

const keys = (count: number) => Array.from({ length: count }, (_, n) => n);

test('keeps the order, with the widest keys first', () => {
  expect(layOutKeys(keys(5), 480).rows).toEqual([[0], [1, 2], [3, 4]]);
});

test('every key is tall enough for a thumb, and fits unless the grid scrolls', () => {
  for (const height of [150, 260, 500]) {
    for (let count = 1; count <= 24; count++) {
      const { rows, keyHeight, isScrolling } = layOutKeys(keys(count), height);

      expect(rows.flat()).toEqual(keys(count));
      expect(keyHeight).toBeGreaterThanOrEqual(44);
      expect(rows.length * (keyHeight + KEY_GAP) - KEY_GAP > height).toBe(isScrolling);
    }
  }
});
