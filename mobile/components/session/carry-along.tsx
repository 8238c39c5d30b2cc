import type { Amounts } from '@pachinko-ledger/core/rules/balance';
import { carriedAfterEdit } from '@pachinko-ledger/core/rules/session-start';
import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';

import { blankIfZero, type SessionControl } from '@/forms/session-schema';
import { useTypedAmounts } from '@/forms/use-typed-amounts';

interface CarryAlongProps {
  control: SessionControl;
  saved: Amounts;
  hasNext: boolean;
}

/** Keeps "To next machine" in step with the other amounts, until the player types in it. */
const CarryAlong = ({ control, saved, hasNext }: CarryAlongProps): null => {
  const { value, onChange } = useController({ control, name: 'carriedOut' }).field;
  const typed = useTypedAmounts(control);
  // The last two texts put there: the field shows a new one a render later.
  const written = useRef([value]);

  const wanted = typed && blankIfZero(carriedAfterEdit(saved, typed, hasNext));

  useEffect(() => {
    if (!written.current.includes(value)) written.current = [];
    else if (wanted === value) written.current = [value];
    else if (wanted !== undefined) {
      written.current = [value, wanted];
      onChange(wanted);
    }
  }, [value, wanted, onChange]);

  return null;
};

export default CarryAlong;
