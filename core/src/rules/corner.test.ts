import assert from 'node:assert/strict';
import { test } from 'node:test';

import { cornerKey, judgeExchange } from './corner';

const per1000 = (units: number) => ({ units, yen: 1000 });

test('a lend price with tax stays in the corner that players name it by', () => {
  const slots = [50, 47, 46, 100, 89, 200, 184, 178, 160, 500, 460];
  const balls = [250, 232, 500, 1000, 890, 800, 2000];

  assert.deepEqual(
    slots.map((units) => cornerKey({ gameType: 'slot', lend: per1000(units) })),
    [20, 20, 20, 10, 10, 5, 5, 5, 6.25, 2, 2].map((price) => `slot:${price}`)
  );
  assert.deepEqual(
    balls.map((units) => cornerKey({ gameType: 'pachinko', lend: per1000(units) })),
    [4, 4, 2, 1, 1, 1.25, 0.5].map((price) => `pachinko:${price}`)
  );
});

test('an exchange value above the lend price is unusual, and above twice it a slip', () => {
  assert.deepEqual(
    [56, 50, 49, 25, 24].map((units) =>
      judgeExchange({ lend: per1000(50), exchange: per1000(units) })
    ),
    ['usual', 'usual', 'aboveLend', 'aboveLend', 'slip']
  );
  assert.deepEqual(
    [150, 151].map((units) => judgeExchange({ lend: per1000(50), exchange: per1000(units) })),
    ['usual', 'farBelowLend']
  );
});
