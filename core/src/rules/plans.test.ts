import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { Entitlement } from '../schemas/api/plans';
import { entitlementsAt, planFeatures } from './plans';

const expiresAt = '2026-06-01T00:00:00.000Z';
const FREE = { groupLimit: 2, hasPermissionedGroups: false, isAdFree: false };

test('each plan gives its own feature, and `all` gives every one', () => {
  const featuresOf = (product: Entitlement['product']) =>
    planFeatures([{ product, status: 'active', expiresAt }]);

  assert.deepEqual(planFeatures([]), FREE);
  assert.deepEqual(featuresOf('groupUp'), { ...FREE, groupLimit: 10 });
  assert.deepEqual(featuresOf('permGroup'), { ...FREE, hasPermissionedGroups: true });
  assert.deepEqual(featuresOf('adOff'), { ...FREE, isAdFree: true });
  assert.deepEqual(featuresOf('all'), {
    groupLimit: 10,
    hasPermissionedGroups: true,
    isAdFree: true,
  });
});

test('grace counts as active until the moment of expiry', () => {
  const held: Entitlement[] = [{ product: 'groupUp', status: 'grace', expiresAt }];

  assert.equal(planFeatures(entitlementsAt(held, Date.parse(expiresAt) - 1)).groupLimit, 10);
  assert.deepEqual(planFeatures(entitlementsAt(held, Date.parse(expiresAt))), FREE);
});
