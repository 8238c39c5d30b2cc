import type { memo as english } from '@/i18n/en/memo';

export const memo: typeof english = {};
