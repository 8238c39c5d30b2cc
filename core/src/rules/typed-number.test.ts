import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseAmount, parseSignedAmount } from './typed-number';

test('amounts are read as a Japanese keyboard gives them', () => {
  for (const text of [
    '12000',
    '12,000',
    '１２，０００円',
    '¥12,000',
    '￥１２０００',
    ' 12 000 ',
    '12000.0',
    '+12000',
    '12、000',
  ]) {
    assert.equal(parseAmount(text, 1e7), 12_000, text);
  }
  assert.equal(parseSignedAmount('▲7,000', 1e7), -7000);
  assert.equal(parseSignedAmount('¥-7,000', 1e7), -7000);
  assert.equal(parseAmount('-0', 1e7), 0);
});

test('a bad amount names its cause', () => {
  const causes = {
    '-500': 'negative',
    ー５００: 'negative',
    '12.5': 'fraction',
    '10000001': 'tooLarge',
    ['9'.repeat(400)]: 'tooLarge',
    '1,23': 'notNumber',
    '1e3': 'notNumber',
    '0x10': 'notNumber',
    たくさん: 'notNumber',
    '': 'notNumber',
  };

  for (const [text, cause] of Object.entries(causes))
    assert.equal(parseAmount(text, 1e7), cause, text);
});

test('any text gives a cause, or a whole number made of the digits typed', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0019５,.-+¥円 e▲\0'), maxLength: 12 });

  fc.assert(
    fc.property(text, (typed) => {
      const amount = parseAmount(typed, 1e7);
      if (typeof amount === 'string') return;

      const [whole = ''] = typed.normalize('NFKC').split('.');

      assert.equal(amount, Number(whole.replace(/\D/g, '')));
    }),
    { seed: 13, numRuns: 20_000 }
  );
});
