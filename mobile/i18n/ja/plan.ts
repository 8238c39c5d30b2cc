import type { plan as english } from '@/i18n/en/plan';

export const plan: typeof english = {
  title: 'プラン',
  current: '現在のプラン',
  free: '無料',
  product: {
    all: { name: '全機能', gives: '下の3つのプランをすべて使えます。' },
    permGroup: {
      name: '権限付きグループ',
      gives: '自分がオーナーのグループに管理者を置き、メンバーの編集を本人の記録だけにできます。',
    },
    groupUp: {
      name: 'グループ上限アップ',
      gives: '参加できるグループが{{free}}個から{{raised}}個に増えます。',
    },
    adOff: { name: '広告非表示', gives: '広告が表示されなくなります。' },
  },
  status: {
    active: '利用中・{{date}}まで',
    grace: '猶予期間中・{{date}}まで',
    expired: '{{date}}に終了',
    included: '全機能プランで利用中',
  },
  groups: '参加グループ {{joined}}個（上限{{limit}}個）',
  atLimit: 'グループを増やすには、どれかを抜けるか、上限を上げてください。',
  atHighestLimit: '別のグループに入るには、どれかを抜けてください。',
  overLimit:
    '先に参加した{{limit}}個以外は閲覧のみです。どれかを抜けるか、上限を上げると元に戻ります。データは消えていません。',
  keepsData:
    '収支、カウント、グループ{{free}}個までは無料です。プランが終了しても、記録とグループは残ります。',
  purchase: '{{days}}日間利用する',
  renew: '今日から{{days}}日間に更新',
  purchased: '「{{name}}」が有効になりました。',
  purchaseFailed: '購入を完了できませんでした。',
  noCharge: '開発用サーバーのため、料金はかかりません。',
  unavailable: '現在、購入はできません。お持ちのプランはそのまま使えます。',
  signedOut: 'プランの購入と復元にはサインインが必要です。',
  lastKnown: '前回確認した内容を表示しています。',
  restore: '購入を復元',
  restored: 'プランを復元しました。',
  nothingToRestore: 'このアカウントに有効なプランはありません。',
  restoreFailed: '復元できませんでした。',
  ads: { title: '広告', shown: '表示中', hidden: 'プランにより非表示' },
  ad: {
    label: '広告',
    all: '全機能プランなら、まとめて使えて広告もなし',
    permGroup: 'グループの記録を編集できる人を決められます',
    groupUp: '参加できるグループをもっと増やせます',
    adOff: '広告を消して、収支をすっきり表示',
  },
};
