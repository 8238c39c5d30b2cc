import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import money from '../testing/fixtures/money.json';
import { jointShares, splitJointBalance } from './joint-split';

for (const { totalYen, people, splits } of money.splits) {
  test(`¥${totalYen} among ${people} is ${splits.join(' / ')}`, () => {
    assert.deepEqual(splitJointBalance(totalYen, people), splits);
  });
}

test('splits add up to the total, differences to nothing, and none is −0', () => {
  const balance = fc.oneof(fc.integer({ min: -9, max: 9 }), fc.integer({ min: -1e7, max: 1e7 }));

  fc.assert(
    fc.property(fc.array(balance, { minLength: 2, maxLength: 10 }), (balances) => {
      const { totalYen, shares } = jointShares(balances);
      const sumOf = (field: 'splitYen' | 'differenceYen') =>
        shares.reduce((sum, share) => sum + share[field], 0);

      assert.equal(sumOf('splitYen'), totalYen);
      assert.equal(sumOf('differenceYen'), 0);
      for (const { splitYen } of shares.slice(1)) {
        assert.equal(splitYen, Math.trunc(totalYen / balances.length) + 0);
      }
    }),
    { seed: 1 }
  );
});
