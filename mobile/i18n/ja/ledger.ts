import type { ledger as english } from '@/i18n/en/ledger';

export const ledger: typeof english = {
  addSession: '収支を記録',
  empty: 'まだ記録がありません',
  lifetime: '生涯収支',
  row: {
    invest: '投資 {{amount}}',
    out: '回収 {{amount}}',
    gap: 'ギャップ {{amount}}',
    inProgress: '稼働中',
    linked: '台移動',
    counted: 'カウントあり',
  },
};
