import { LedgerRefusal } from '@pachinko-ledger/core/rules/refusal';
import type { TFunction } from 'i18next';

/** Says why a change to the ledger was not saved. */
export const describeFailure = (t: TFunction, error: unknown): string => {
  if (error instanceof LedgerRefusal) {
    return t(`common.refusal.${error.reason.code}`, { replace: error.reason });
  }
  const isInvalid = (error as Error | undefined)?.name === 'ZodError';

  return t(isInvalid ? 'common.refusal.invalid' : 'common.refusal.writeFailed');
};
