import type { plan as english } from '@/i18n/en/plan';

export const plan: typeof english = {};
