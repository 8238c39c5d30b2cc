import { expect, type Page } from '@playwright/test';

import { openApp, pick, saveEditor, shown } from './support/app';
import { tapKey } from './support/counter';
import {
  dayOfLastMonth as on,
  enterRates,
  enterStoredUnits,
  fillEditor,
  moveToNextMachine,
  openCard,
  pickDate,
  setRates,
} from './support/editor';
import { chooseFile, download } from './support/files';
import { openGroup, openTab, test } from './support/groups';
import {
  entriesBy,
  rounded,
  signed,
  storedBy,
  unitsOf,
  yenOf,
  type Entry,
} from './support/hand-ledger';

const SLOT = { corner: '20スロ', lend: 46, exchange: 56 };
const NEW_SLOT = { ...SLOT, exchange: 52 };
const LOW = { corner: '5スロ', lend: 184, exchange: 224 };
const PACHINKO = { corner: '4パチ', lend: 250, exchange: 280 };
const [OPENING, CASHED_OUT] = [1000, 280];
const FIELDS = {
  cash: 'invest-yen',
  replay: 'invest-stored',
  out: 'out-units',
  deposit: 'deposit',
  received: 'return-yen',
} as const;

/** Types the amounts and checks the balance that the editor then shows. */
const amend = async (page: Page, entry: Entry, typed: Partial<Entry>, follows?: Partial<Entry>) => {
  for (const [name, testId] of Object.entries(FIELDS))
    if (name in typed) await fillEditor(page, { [testId]: typed[name as keyof Entry]! });
  Object.assign(entry, typed, follows);
  await expect(shown(page, 'session-balance')).toHaveText(signed(yenOf(entry)));
};

const openStore = async (page: Page) => {
  await openTab(page, 'settings');
  await shown(page, 'open-stores').tap();
  await shown(page, 'store-row').first().tap();
};

const expectBooks = async (page: Page, book: Entry[]) => {
  const corners = entriesBy(book, ({ corner }) => corner);

  await openTab(page, 'ledger');
  await expect(shown(page, 'ledger-total')).toHaveText(signed(yenOf(...book)));
  await shown(page, 'toggle-calendar').tap();
  for (const [, month] of entriesBy(book, ({ date }) => date.slice(0, 7)).reverse()) {
    await expect(shown(page, 'month-total')).toHaveText(signed(yenOf(...month)));
    await expectDays(page, month);
    await shown(page, 'calendar-previousMonth').tap();
  }
  await shown(page, 'toggle-calendar').tap();

  await openTab(page, 'analysis');
  await shown(page, 'axis').tap();
  await shown(page, 'axis-rateTier').tap();
  for (const [unit, totalOf, mark] of [
    ['units', unitsOf, ''],
    ['yen', yenOf, '¥'],
  ] as const) {
    await shown(page, `analysis-unit-${unit}`).tap();
    for (const [corner, entries] of corners) {
      const [count, total] = [BigInt(entries.length), totalOf(...entries)];
      const wins = BigInt(entries.filter((entry) => yenOf(entry) > 0n).length);
      const figures = `回数 ${count}, 収支 ${signed(total, mark)}, 平均 ${signed(rounded(total, count), mark)}, 勝率 ${rounded(100n * wins, count)}%`;

      await expect(shown(page, 'analysis-row').filter({ hasText: corner })).toHaveAccessibleName(
        new RegExp(`${figures.replaceAll('+', '\\+')}$`)
      );
    }
  }

  await openStore(page);
  for (const [corner, entries] of corners) {
    const manual = corner === SLOT.corner ? BigInt(OPENING - CASHED_OUT) : 0n;
    const section = page.getByTestId(/^corner-section/).filter({ hasText: corner });

    await expect(section.getByTestId('stored-balance')).toHaveText(
      new RegExp(`^${(manual + storedBy(...entries)).toLocaleString('ja')}[枚玉]$`)
    );
  }
};

const expectDays = async (page: Page, month: Entry[]) => {
  for (const [date, entries] of entriesBy(month, (entry) => entry.date)) {
    const label = () => shown(page, `day-${date}`).getAttribute('aria-label');

    await expect.poll(label).toContain(signed(yenOf(...entries)));
  }
};

test.use({ locale: 'ja-JP' });

test('a month of play, half of it offline, adds up everywhere', async ({
  player,
  browser,
  server,
}) => {
  test.setTimeout(600_000);
  const [{ page, api, name }, friend] = [await player('秋'), await player('勉')];
  const { id } = await api.ok('POST /groups', { name: '朝一組', mode: 'standard' });
  const { code } = await api.ok(`POST /groups/${id}/codes`);
  const book: Entry[] = [];

  const start = async (day?: number) => {
    await openTab(page, 'ledger');
    await shown(page, 'add-session').tap();
    if (day) await pickDate(page, on(day));
  };
  const enter = async (place: Entry, typed: Partial<Entry>, follows?: Partial<Entry>) => {
    await amend(page, place, typed, follows);
    book.push(place);
    return place;
  };
  const at = (day: number, rates: Omit<Entry, 'date'>) => ({ date: on(day), ...rates });
  const reopen = async (entry: Entry) => {
    await openTab(page, 'ledger');
    await shown(page, 'session-row')
      .filter({ hasText: signed(yenOf(entry)) })
      .tap();
  };

  await friend.api.ok('POST /groups/join', { code });
  await expect(shown(page, 'group-row')).toContainText('2人');

  // Three machines in a row, the first corrected afterwards.
  await start(2);
  await pick(page, 'store', '有楽町UNO');
  await pick(page, 'machine', 'マイジャグラーV');
  await setRates(page, { lend: '４６', exchange: '5.6' });
  await openCard(page, OPENING);
  const first = await enter(
    at(2, SLOT),
    { cash: 5000, replay: 460, out: 803 },
    { carriedOut: 803 }
  );
  await expect(shown(page, 'card-balance')).toHaveText('残高 1,000枚 → 540枚');
  await moveToNextMachine(page);
  const second = await enter(at(2, SLOT), { out: 311 }, { carriedIn: 803, carriedOut: 311 });
  await moveToNextMachine(page);
  await enter(at(2, SLOT), { cash: 3000, out: 1507, deposit: 1507 }, { carriedIn: 311 });
  await expect(shown(page, 'move-total')).toHaveText(signed(yenOf(...book)));
  await saveEditor(page);
  await reopen(first);
  await amend(page, first, { out: 830 }, { carriedOut: 830 });
  await shown(page, 'save-session').tap();
  await expect(shown(page, 'dialog')).toContainText('2台目');
  await shown(page, 'answer-follow').tap();
  second.carriedIn = 830;
  await expect(shown(page, 'ledger-total')).toHaveText(signed(yenOf(...book)));

  // A move that is given up for cash, then the low-rate corner and pachinko.
  await start(5);
  const abandoned = await enter(at(5, SLOT), { cash: 12_000, out: 421 });
  await moveToNextMachine(page);
  await shown(page, 'leave-screen').tap();
  await reopen(abandoned);
  await amend(page, abandoned, { received: 7500 });
  await saveEditor(page);
  await start(6);
  await setRates(page, { corner: 'slot:5', lend: '184', exchange: '22.4' });
  await enter(at(6, LOW), { cash: 4000, out: 1333, deposit: 1333 });
  await saveEditor(page);

  await page.context().setOffline(true);
  await start(9);
  await shown(page, 'game-type-pachinko').tap();
  await setRates(page, { exchange: '28' });
  await enter(at(9, PACHINKO), { cash: 18_500, out: 7777, deposit: 777, received: 25_000 });
  await saveEditor(page);
  await start(10);
  const mistake = await enter(at(10, PACHINKO), { replay: 500 });
  await saveEditor(page);
  await reopen(mistake);
  await shown(page, 'delete-session').tap();
  await shown(page, 'answer-delete').tap();
  book.pop();
  await expect(shown(page, 'save-session')).toBeHidden();

  // The store moves to 5.2, which is typed as 6.2 and corrected two sessions later.
  await start(15);
  await shown(page, 'game-type-slot').tap();
  await setRates(page, { corner: 'slot:20', exchange: '6.2' });
  const mistyped = [await enter(at(15, { ...SLOT, exchange: 62 }), { replay: 920, out: 2001 })];
  await saveEditor(page);
  await start(16);
  mistyped.push(await enter(at(16, { ...SLOT, exchange: 62 }), { cash: 21_000, out: 97 }));
  await saveEditor(page);
  await openStore(page);
  await shown(page, 'edit-rates').first().tap();
  await enterRates(page, { exchange: '5.2' });
  await shown(page, 'corner-correct').tap();
  await shown(page, 'apply-correction').tap();
  for (const entry of mistyped) Object.assign(entry, NEW_SLOT);
  await shown(page, 'corner-cashOut').first().tap();
  await enterStoredUnits(page, CASHED_OUT);

  // A forgotten day from before the change, which must not bring the old rate back.
  await start(12);
  await setRates(page, { exchange: '5.6' });
  await enter(at(12, SLOT), { cash: 9000, out: 649 });
  await saveEditor(page);
  await start(21);
  await enter(at(21, NEW_SLOT), { cash: 7000, out: 1201 });
  await shown(page, 'joint-start').tap();
  await shown(page, 'joint-participant').filter({ hasText: friend.name }).tap();
  await saveEditor(page);
  const joint = book.at(-1)!;

  // Today: count, move, and count on.
  const today = {
    ...NEW_SLOT,
    date: new Date(Date.now() + 9 * 3_600_000).toISOString().slice(0, 10),
  };
  await openTab(page, 'count');
  await shown(page, 'start-counting').tap();
  await tapKey(page, 0, 5);
  await shown(page, 'add-cash').tap();
  await expect(shown(page, 'cash-value')).toContainText('1,000');
  await shown(page, 'finish-counting').tap();
  await enter({ ...today, cash: 1000 }, { out: 255 }, { carriedOut: 255 });
  await moveToNextMachine(page);
  await shown(page, 'count-again').tap();
  await tapKey(page, 1, 2);
  await expect(shown(page, 'counter-value').first()).toHaveText('0');
  await shown(page, 'finish-counting').tap();
  await enter({ ...today, carriedIn: 255 }, { out: 640, deposit: 640 });
  await saveEditor(page);

  await page.context().setOffline(false);
  await expectBooks(page, book);

  // The joint play was a day earlier than entered.
  await reopen(joint);
  await expect(shown(page, 'split-table')).toBeVisible();
  await pickDate(page, (joint.date = on(20)));
  await saveEditor(page);

  // The friend logs it weeks late, and sees the split before saving.
  const theirs = { ...at(20, SLOT), lend: 50, exchange: 50 };
  await openTab(friend.page, 'ledger');
  await shown(friend.page, 'add-session').tap();
  await pickDate(friend.page, on(20));
  await friend.page.getByRole('radio', { name: `${name}とノリ打ち` }).tap();
  await amend(friend.page, theirs, { cash: 10_001, out: 100 });
  const total = yenOf(joint, theirs);
  const splits = [total - total / 2n, total / 2n].map((yen) => signed(yen));
  await expect(shown(friend.page, 'split-amount')).toHaveText(splits);
  await saveEditor(friend.page);
  await openGroup(friend.page, '朝一組');
  await expectDays(friend.page, book.slice(-2));
  await shown(friend.page, 'calendar-previousMonth').tap();
  await expectDays(friend.page, [...book.slice(0, -2), theirs]);
  await shown(friend.page, `day-${on(20)}`).tap();
  await expect(shown(friend.page, 'split-amount')).toHaveText(splits);

  await openTab(page, 'analysis');
  const rows = (await download(page, 'export-csv')).trim().split('\r\n').slice(1);
  expect(
    rows
      .map((row) => row.split(','))
      .map((cells) => [cells[0], ...cells.slice(3, 6)].join())
      .sort()
  ).toEqual(
    book.map((entry) => [entry.date, entry.cash ?? 0, entry.out, yenOf(entry)].join()).sort()
  );

  await page.goto('/settings/backup');
  const backup = await download(page, 'backup-save');
  const newPhone = await browser.newPage({ baseURL: server.url });

  await openApp(newPhone, '/settings/backup');
  await chooseFile(newPhone, 'restore-choose', backup);
  await shown(newPhone, 'restore-confirm').tap();
  await shown(newPhone, 'answer-replace').tap();
  await expect(shown(newPhone, 'restore-done')).toBeVisible();
  await newPhone.reload();
  await expectBooks(newPhone, book);
  await newPhone.close();
});
