import type { TFunction } from 'i18next';

import { account } from '@/i18n/en/account';

import { failureCode, type FailureCode } from '@/lib/api-failure';

export const describeFailureCode = (t: TFunction, code: string | undefined): string =>
  code !== undefined && code in account.failure
    ? t(`account.failure.${code as FailureCode}`)
    : t('account.unknownFailure');

/** Says why a call to the server failed. */
export const describeApiFailure = (t: TFunction, error: unknown): string =>
  describeFailureCode(t, failureCode(error));
