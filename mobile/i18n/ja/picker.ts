import type { picker as english } from '@/i18n/en/picker';

export const picker: typeof english = {};
