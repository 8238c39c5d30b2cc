import type { settings as english } from '@/i18n/en/settings';

export const settings: typeof english = {
  places: '店舗と機種',
  display: '表示',
  data: 'データ',
  app: 'アプリ',
  defaultUnit: '起動時の表示単位',
  language: { label: '言語', system: '自動', ja: '日本語', en: 'English' },
  theme: { label: 'テーマ', system: '自動', light: 'ライト', dark: 'ダーク' },
  link: {
    Stores: { title: '貯玉・貯メダルとレート', hint: '店舗ごとの残高、貸出・交換レート' },
    Machines: { title: '機種のカスタマイズ', hint: 'カウントボタンとメモ項目' },
    Import: { title: 'CSVの取り込み', hint: 'ほかのアプリや表計算から引っ越し' },
    Backup: { title: 'バックアップと復元', hint: '全データを1つのファイルに保存' },
    About: { title: 'このアプリについて', hint: 'バージョン、データの出典、ライセンス' },
  },
  version: 'バージョン {{version}}',
  credit: {
    machines: {
      title: '機種データ',
      text: '機種名の出典は、GitHubの fatfat17/slot-companion と crownagato-hue/gambling-pwa（いずれもP-WORLDに基づく）、mth310-sys/Chappy5、kazupoke/pachinko-ranking、および業界ニュースです。一部の機種名・メーカー・導入月と検索用の読みは言語モデルが作成したもので、誤りを含むことがあります。',
    },
    stores: {
      title: '店舗データ',
      text: '出典は、GitHubの gretschsick-lgtm/mesiuma-site（DMMぱちタウンに基づく）です。読みは kuromoji と IPADIC で生成しています。閉店した店舗や未収録の店舗があります。見つからない店舗は自分で追加できます。',
    },
    font: {
      title: 'フォント',
      text: 'Spline Sans © 2021 The Spline Sans Project Authors。SIL Open Font License 1.1（openfontlicense.org）に基づいて使用しています。',
    },
    icons: { title: 'アイコン', text: 'Ionicons © Ionic。MITライセンスに基づいて使用しています。' },
  },
};
