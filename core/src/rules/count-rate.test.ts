import assert from 'node:assert/strict';
import { test } from 'node:test';

import money from '../testing/fixtures/money.json';
import { combinedCount, gamesForRates, observedRate, totalGames } from './count-rate';

test('shows the worked rates', () => {
  for (const { games, count, shown } of money.rates) {
    assert.equal(observedRate(games, count), shown ?? undefined);
  }
});

test('rounds exact halves up, and drops a decimal from 100', () => {
  assert.equal(observedRate(201, 200), '1/1.01');
  assert.equal(observedRate(9999, 100), '1/99.99');
  assert.equal(observedRate(99_996, 1000), '1/100.0');
  assert.equal(observedRate(2003, 20), '1/100.2');
  assert.equal(observedRate(1_000_000, 1), '1/1000000.0');
});

test('a state with no games uses the total, which leaves out start readings', () => {
  const values = new Map(Object.entries({ 'a/games': 900, 'a/start': 4000, 'b/games': 100 }));

  assert.equal(totalGames(values), 1000);
  assert.equal(gamesForRates(values, 'b'), 100);
  assert.equal(gamesForRates(values, 'c'), 1000);
});

test('a combined count adds each of its buttons once, within one state', () => {
  const values = new Map(Object.entries({ 'a/big': 4, 'a/reg': 3, 'b/big': 9 }));

  assert.equal(combinedCount(values, 'a', ['big', 'reg', 'big', 'gone']), 7);
});
