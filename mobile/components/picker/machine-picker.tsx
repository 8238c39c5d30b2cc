import type { Machine } from '@pachinko-ledger/core/schemas/machine';
import type { GameType, PlaceRef } from '@pachinko-ledger/core/schemas/primitives';
import type { ReactElement } from 'react';

import MachineSearch from '@/components/picker/machine-search';
import PlaceField from '@/components/picker/place-field';

import { MACHINE_ICONS } from '@/lib/machine-icons';

interface MachinePickerProps {
  value: PlaceRef | undefined;
  gameType: GameType;
  /** The machine may be of the other game type. Also called when the chosen one is renamed. */
  onChange: (machine: Machine | undefined) => void;
  label?: string;
}

const MachinePicker = ({ value, gameType, onChange, label }: MachinePickerProps): ReactElement => (
  <PlaceField kind="machine" name={value?.name} label={label} icon={MACHINE_ICONS[gameType]}>
    {(close) => (
      <MachineSearch gameType={gameType} valueId={value?.id} onChange={onChange} onClose={close} />
    )}
  </PlaceField>
);

export default MachinePicker;
