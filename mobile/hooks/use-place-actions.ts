import type { PlaceRef } from '@pachinko-ledger/core/schemas/primitives';
import { useState } from 'react';

import { newId } from '@/lib/ids';

export interface PlacePickerEvents<Kept> {
  valueId: string | undefined;
  onChange: (record: Kept | undefined) => void;
  onClose: () => void;
}

interface PlaceActions<Values> {
  /** The private entry that is being added or renamed. */
  draft?: { values: Values; isNew: boolean };
  form: { onSave: (values: Values) => Promise<void>; onBack: () => void };
  startAdding: (values: Values) => void;
  search: {
    onChoose: (entry: Values & PlaceRef) => void;
    onStar: (entry: Values & PlaceRef, isFavourite: boolean) => void;
    onEdit: (entry: Values & PlaceRef) => void;
    onUnset?: () => void;
    onClose: () => void;
  };
}

/** What a picker does with its entries, alike for stores and machines. */
export const usePlaceActions = <Values extends { name: string }, Kept extends PlaceRef>(
  keep: (entry: Values & PlaceRef, star?: { isFavourite: boolean }) => Promise<Kept | undefined>,
  { valueId, onChange, onClose }: PlacePickerEvents<Kept>
): PlaceActions<Values> => {
  const [draft, setDraft] = useState<{ id: string; values: Values; isNew: boolean }>();

  const finish = (record: Kept | undefined): void => {
    onClose();
    onChange(record);
  };

  const choose = async (entry: Values & PlaceRef): Promise<void> => {
    const record = await keep(entry);

    if (record) finish(record);
  };

  const saveDraft = async (values: Values): Promise<void> => {
    if (!draft) return;
    if (draft.isNew) return choose({ ...values, id: draft.id });
    const record = await keep({ ...values, id: draft.id });

    if (!record) return;
    setDraft(undefined);
    if (record.id === valueId) onChange(record);
  };

  return {
    draft,
    form: { onSave: saveDraft, onBack: () => setDraft(undefined) },
    startAdding: (values) => setDraft({ id: newId(), values, isNew: true }),
    search: {
      onChoose: choose,
      onStar: (entry, isFavourite) => keep(entry, { isFavourite }),
      onEdit: (entry) => setDraft({ id: entry.id, values: entry, isNew: false }),
      onUnset: valueId === undefined ? undefined : () => finish(undefined),
      onClose,
    },
  };
};
