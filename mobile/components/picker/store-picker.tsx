import type { PlaceRef } from '@pachinko-ledger/core/schemas/primitives';
import type { Store } from '@pachinko-ledger/core/schemas/store';
import type { ReactElement } from 'react';

import PlaceField from '@/components/picker/place-field';
import StoreSearch from '@/components/picker/store-search';

interface StorePickerProps {
  value: PlaceRef | undefined;
  /** The store is in the ledger by then. Also called when the chosen one is renamed. */
  onChange: (store: Store | undefined) => void;
  label?: string;
}

const StorePicker = ({ value, onChange, label }: StorePickerProps): ReactElement => (
  <PlaceField kind="store" name={value?.name} label={label} icon="storefront-outline">
    {(close) => <StoreSearch valueId={value?.id} onChange={onChange} onClose={close} />}
  </PlaceField>
);

export default StorePicker;
