import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readInviteCode } from './invite-code';

test('a code is read in any case or width', () => {
  for (const typed of [
    'ABCD2345',
    'abcd2345',
    'ａｂｃｄ２３４５',
    ' ABCD-2345\n',
    'ＡＢＣＤー2345　',
  ]) {
    assert.equal(readInviteCode(typed), 'ABCD2345');
  }
});

test('anything else is no code', () => {
  for (const typed of ['', 'ABCD234', 'ABCD23456', 'ABCD2340', 'あいうえおかきく']) {
    assert.equal(readInviteCode(typed), undefined);
  }
});
