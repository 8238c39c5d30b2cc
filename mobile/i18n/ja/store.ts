import type { store as english } from '@/i18n/en/store';

export const store: typeof english = {};
