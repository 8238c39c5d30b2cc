import type { MemoField } from '../../schemas/machine';
import { LIMITS } from '../limits';
import { plainForm } from './text';

/** The export's header, in order. An import reads every file into these same columns. */
export const COLUMNS = [
  'date',
  'store',
  'machine',
  'invest',
  'out',
  'balance',
  'game_type',
  'invest_stored',
  'carried_in',
  'carried_out',
  'deposit',
  'return_yen',
  'lend_units',
  'lend_yen',
  'exchange_units',
  'exchange_yen',
  'start_time',
  'end_time',
  'games',
  'cabinet',
  'tags',
  'note',
  'id',
  'store_id',
  'machine_id',
] as const;
export type Column = (typeof COLUMNS)[number];

/** What each column of a file holds. Only `memo` may appear more than once. */
export type ColumnRole = Column | 'memo' | 'unused';

const OTHER_HEADERS: Partial<Record<ColumnRole, string>> = {
  date: '日付 日にち 年月日 日時 稼働日 稼動日 遊技日 実戦日 実践日 playdate',
  store: '店舗 店舗名 店 店名 お店 ホール ホール名 hall hallname storename shop parlor parlour',
  machine: '機種 機種名 台名 machinename',
  invest: '投資 投資額 投資金額 現金投資 investment invested investyen in',
  return_yen: '回収 回収額 回収金額 換金 換金額 return returned returns recovery recovered',
  out: '回収枚数 回収玉数 獲得枚数 回収(枚) 回収(玉) outunits',
  balance: '収支 収支額 収支金額 損益 profit',
  game_type: '種別 種類 遊技種別 type',
  start_time: '開始 開始時刻 開始時間 start',
  end_time: '終了 終了時刻 終了時間 end',
  games: '回転数 総回転数 ゲーム数 総ゲーム数 g数 spins',
  cabinet: '台番号 台番',
  tags: 'タグ tag',
  note: 'メモ 備考 コメント memo notes comment comments',
  memo: '大当り 大当たり 稼働時間',
};

const foldHeader = (header: string): string =>
  plainForm(header)
    .replace(/[([](?:円|¥|\\|yen|jpy)[)\]]$/, '')
    .replace(/[_\-"]/g, '');

const ROLES = new Map<string, ColumnRole>([
  ...COLUMNS.map((column) => [foldHeader(column), column] as const),
  ...Object.entries(OTHER_HEADERS).flatMap(([role, headers]) =>
    headers.split(' ').map((header) => [header, role as ColumnRole] as const)
  ),
]);

const OUT_IN_YEN = /^out[([_]?(?:円|¥|yen|jpy)/;
const MEMO_HEADER = /^\s*memo[_ ](number|text):(.+)$/is;

export const roleOfHeader = (header: string): ColumnRole => {
  if (MEMO_HEADER.test(header)) return 'memo';
  if (OUT_IN_YEN.test(plainForm(header))) return 'return_yen';
  return ROLES.get(foldHeader(header)) ?? 'unused';
};

export type MemoColumn = Pick<MemoField, 'label' | 'type'>;

export const memoHeader = ({ label, type }: MemoColumn): string => `memo_${type}:${label}`;

/** Any column can be kept as a memo field, under its header or else its number. */
export const memoColumnOf = (header: string, index: number): MemoColumn => {
  const [, type, label = header.trim() || String(index + 1)] = MEMO_HEADER.exec(header) ?? [];

  return {
    label: [...label].slice(0, LIMITS.setupNameLength).join(''),
    type: type?.toLowerCase() === 'number' ? 'number' : 'text',
  };
};

/** The roles that an import still needs; `return_yen` stands for either kind of return. */
export const missingRoles = (roles: readonly ColumnRole[]): Column[] =>
  (['date', 'invest', 'return_yen'] as const).filter(
    (role) => !roles.includes(role) && !(role === 'return_yen' && roles.includes('out'))
  );

/** Gives one column a role, and takes that role from the column that had it. */
export const assignRole = (
  roles: readonly ColumnRole[],
  column: number,
  role: ColumnRole
): ColumnRole[] =>
  roles.map((current, index) => {
    if (index === column) return role;
    return current === role && role !== 'memo' ? 'unused' : current;
  });
