import type { file as english } from '@/i18n/en/file';

export const file: typeof english = {};
