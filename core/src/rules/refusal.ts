/** A corner whose stored balance cannot cover a change. */
export interface Shortfall {
  storeId: string;
  cornerKey: string;
  missingUnits: number;
}

export type RefusalCause =
  | ({ code: 'storedShort' } & Shortfall)
  | {
      code:
        'storedNeedsStore' | 'tooManySessions' | 'sessionGone' | 'cornerInUse' | 'tooManyCorners';
    };

/** A change that the ledger's rules do not allow. Nothing was written. */
export class LedgerRefusal extends Error {
  constructor(readonly reason: RefusalCause) {
    super(reason.code);
  }
}
