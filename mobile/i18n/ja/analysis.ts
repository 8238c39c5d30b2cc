import type { analysis as english } from '@/i18n/en/analysis';

export const analysis: typeof english = {};
