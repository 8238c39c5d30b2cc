import type { counter as english } from '@/i18n/en/counter';

export const counter: typeof english = {};
