import type { machine as english } from '@/i18n/en/machine';

export const machine: typeof english = {};
