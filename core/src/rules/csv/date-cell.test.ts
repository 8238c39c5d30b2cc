import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { clockTimeSchema } from '../../schemas/primitives';
import { dayFromNumber, isCalendarDay } from '../calendar';
import { parseDateCell, parseTimeCell } from './date-cell';

test('year-first spellings give the day', () => {
  for (const text of [
    '2025/3/2',
    '2025-03-02',
    '2025.3.2',
    '20250302',
    '2025年3月2日',
    '2025年 3月 2日',
    '２０２５／３／２',
    '2025/3/2(日)',
    '2025年3月2日（日・祝）',
    '2025年3月2日日曜日',
    '2025/3/2 日',
    '2025-03-02 (Sun)',
    'Sunday, 2025-03-02',
    '令和7年3月2日',
    'R7.3.2',
    '2025/03/02 0:00:00',
    '2025-03-02T00:00:00.000Z',
  ]) {
    assert.deepEqual(parseDateCell(text), { date: '2025-03-02' }, text);
  }
});

test('a time after the day is kept', () => {
  for (const text of [
    '2025/3/2 21:05',
    '2025-03-02T21:05:33+09:00',
    '2025年3月2日21時05分',
    '2025/3/2(日) 21:05',
    '2025/3/2 9:05:00 PM',
    '2025/03/02 午後9:05',
  ]) {
    assert.deepEqual(parseDateCell(text), { date: '2025-03-02', time: '21:05' }, text);
  }
  assert.deepEqual(['9:05', '24:30', '12:10 AM', '9:60', '905'].map(parseTimeCell), [
    '09:05',
    '00:30',
    '00:10',
    undefined,
    undefined,
  ]);
});

test('a day that is unclear or does not exist is never guessed', () => {
  for (const [fault, texts] of Object.entries({
    ambiguousDate: ['1/2/2025', '25/1/2', '31.12.2024', '2025-03-02T15:00:00Z'],
    noYear: ['4/3', '4月3日(木)'],
    noSuchDay: ['2025/2/29', '2025/13/1', '2025/0/1', '2025/1/0', '2025/1/99', '1900/1/1'],
    notDate: ['', '45658', '2025/3', '昨日', '2025/3/2 31:00', '2025/3/2-2025/3/4'],
  })) {
    for (const text of texts) assert.equal(parseDateCell(text), fault, text);
  }
});

test('every day reads back from its short Japanese spelling', () => {
  fc.assert(
    fc.property(fc.integer({ min: -7305, max: 47_481 }).map(dayFromNumber), (date) => {
      const [year, month, day] = date.split('-').map(Number);

      assert.deepEqual(parseDateCell(`${year}年${month}月${day}日(月)`), { date });
    }),
    { seed: 3, numRuns: 500 }
  );
});

test('no text throws, or gives a day or time that does not exist', () => {
  const piece = fc.constantFrom(
    ...'0123456789/-.: 年月日時()TZ+',
    '2025/',
    '12/',
    '31',
    ' 23:',
    'pm',
    '令和'
  );
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: piece }));

  fc.assert(
    fc.property(fc.constantFrom('', '2024/', '2024/2/2', '2024/2/29 '), text, (start, rest) => {
      const read = parseDateCell(start + rest);

      if (typeof read === 'string') return;
      assert.ok(isCalendarDay(read.date));
      clockTimeSchema.optional().parse(read.time);
    }),
    { seed: 4, numRuns: 5000 }
  );
});
