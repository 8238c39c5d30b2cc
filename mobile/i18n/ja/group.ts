import type { group as english } from '@/i18n/en/group';

export const group: typeof english = {};
