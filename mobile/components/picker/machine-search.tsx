import { makersOf } from '@pachinko-ledger/core/rules/catalog';
import type { Machine } from '@pachinko-ledger/core/schemas/machine';
import { gameTypeSchema, type GameType } from '@pachinko-ledger/core/schemas/primitives';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import FilterChip from '@/components/picker/filter-chip';
import PlaceSearch from '@/components/picker/place-search';
import PrivateMachineForm from '@/components/picker/private-machine-form';
import { Chip } from '@/components/ui/chip';

import { keepMachine } from '@/hooks/keep-place';
import { usePlaceActions, type PlacePickerEvents } from '@/hooks/use-place-actions';
import { useMachineList } from '@/hooks/use-place-list';

import type { MachineValues } from '@/forms/place-form-schemas';

import { useFormats } from '@/i18n/formats';

import type { CatalogMachine } from '@/lib/catalog';
import { MACHINE_ICONS } from '@/lib/machine-icons';

interface MachineSearchProps extends PlacePickerEvents<Machine> {
  /** What a private machine starts as. */
  gameType: GameType;
}

const MachineSearch = ({ gameType, ...events }: MachineSearchProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [text, setText] = useState('');
  const [shownType, setShownType] = useState<GameType>();
  const [maker, setMaker] = useState('');
  const list = useMachineList();
  const { draft, form, search, startAdding } = usePlaceActions<MachineValues, Machine>(
    keepMachine,
    events
  );

  const makers = useMemo(
    () => makersOf(list.entries).map((value) => ({ value, label: value })),
    [list.entries]
  );
  const filter = useMemo(() => {
    if (!shownType && !maker) return undefined;
    return (machine: CatalogMachine) =>
      (!shownType || machine.gameType === shownType) && (!maker || machine.maker === maker);
  }, [shownType, maker]);

  if (draft) return <PrivateMachineForm values={draft.values} isNew={draft.isNew} {...form} />;
  return (
    <PlaceSearch<CatalogMachine>
      {...search}
      kind="machine"
      list={list}
      text={text}
      onTextChange={setText}
      filter={filter}
      describe={(machine) => ({
        icon: MACHINE_ICONS[machine.gameType],
        facts: [
          t(`common.gameType.${machine.gameType}`),
          machine.maker,
          machine.releasedOn && formats.month(machine.releasedOn),
        ],
      })}
      onAdd={(name) => startAdding({ name, gameType: shownType ?? gameType })}
      filters={
        <>
          {gameTypeSchema.options.map((type) => (
            <Chip
              key={type}
              role="checkbox"
              label={t(`common.gameType.${type}`)}
              isSelected={type === shownType}
              onPress={() => setShownType(type === shownType ? undefined : type)}
              testID={`filter-${type}`}
            />
          ))}
          <FilterChip
            label={t('picker.machine.maker')}
            options={makers}
            value={maker}
            onChange={setMaker}
            testID="filter-maker"
          />
        </>
      }
    />
  );
};

export default MachineSearch;
