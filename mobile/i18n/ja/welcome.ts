import type { welcome as english } from '@/i18n/en/welcome';

export const welcome: typeof english = {
  tagline: '毎日の稼働を、1円まで正確に。',
  disclaimerTitle: '記録専用のアプリです',
  disclaimer:
    'このアプリは結果の記録と集計だけを行います。賭けの受付、金品の払い出し、勝つ確率の提示は一切行いません。',
  adultsOnly: 'パチンコ・パチスロは18歳になってから。無理のない範囲で楽しみましょう。',
  accept: '確認しました',
};
