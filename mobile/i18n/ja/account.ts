import type { account as english } from '@/i18n/en/account';

export const account: typeof english = {};
