import type { memo as english } from '@/i18n/en/memo';

export const memo: typeof english = {
  catalogOnly: '公開メモは、機種一覧に載っている機種で使えます。',
  whatIsSent:
    '公開されるのは、下の名前と入力の種類だけです。表示名、カウント、メモの内容、収支は公開されません。',
  signInToPublish: 'メモの公開にはサインインが必要です。',
  empty: '先にカウントボタンかメモ項目を追加してください。',
  recordOnly:
    '機種の数値や打ち方にあたる名前は公開できません。次の名前を変更してください：{{names}}',
  publish: '公開する',
  update: 'この内容で更新',
  sent: 'メモを送信しました。',
  published: '公開中です。あとで編集した内容は、更新すると反映されます。',
  hidden: '通報により、ほかの人には表示されていません。公開し直しても表示されません。',
  unpublish: '公開をやめる',
  unpublishTitle: '公開をやめますか？',
  unpublishMessage: '自分のボタンと、ほかの人が取り込んだ内容はそのまま残ります。',
  unpublished: '公開をやめました。',
  browseTitle: '公開メモ',
  none: 'この機種の公開メモはまだありません。',
  more: 'さらに表示',
  downloads_one: 'ダウンロード{{count, number}}件',
  downloads_other: 'ダウンロード{{count, number}}件',
  mark: {
    isHidden: '自分のメモ（通報により非表示）',
    isMine: '自分のメモ',
    isReported: '通報済み',
  },
  importTitle: 'メモを取り込む',
  add: '追加する',
  addHint: '追加しても、今のボタンと過去のカウントは残ります。',
  noRoom:
    '上限（ボタン{{buttons}}個、状態{{states}}個、メモ項目{{memoFields}}個）を超えるため追加できません。今の項目を減らすか、置き換えてください。',
  replaceTitle: 'このメモの内容に置き換えますか？',
  replaceDrops: '次の項目がなくなります：{{names}}',
  replaceKeeps: 'なくなる項目はありません。ボタンの並びと使う状態がこのメモに合わせて変わります。',
  imported: 'メモを取り込みました。',
  report: '通報する',
  signInToReport: 'サインインして通報する',
  reportTitle: 'このメモを通報しますか？',
  reportMessage:
    '不快な表現、宣伝、個人情報を含むメモを通報できます。{{reports}}人が通報すると非表示になります。',
  reported: '通報しました。',
};
