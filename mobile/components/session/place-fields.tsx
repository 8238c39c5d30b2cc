import { cornerKey, cornerOf, haveSameRates } from '@pachinko-ledger/core/rules/corner';
import { usualCorner } from '@pachinko-ledger/core/rules/session-start';
import type { Machine } from '@pachinko-ledger/core/schemas/machine';
import type { GameType, PlaceRef } from '@pachinko-ledger/core/schemas/primitives';
import type { Store } from '@pachinko-ledger/core/schemas/store';
import { useEffect, useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import DatePicker from '@/components/calendar/date-picker';
import MachinePicker from '@/components/picker/machine-picker';
import StorePicker from '@/components/picker/store-picker';
import CornerField from '@/components/session/corner-field';
import GameTypeChoice from '@/components/store/game-type-choice';

import { useLedgerState } from '@/hooks/use-ledger';
import { useStore } from '@/hooks/use-store';

import type { SessionControl } from '@/forms/session-schema';

interface PlaceFieldsProps {
  control: SessionControl;
  isNew: boolean;
}

const refOf = (place: PlaceRef | undefined): PlaceRef | null =>
  place ? { id: place.id, name: place.name } : null;

/** When and where: date, game type, store, machine and rates, which depend on each other. */
const PlaceFields = ({ control, isNew }: PlaceFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const date = useController({ control, name: 'date' }).field;
  const store = useController({ control, name: 'store' }).field;
  const machine = useController({ control, name: 'machine' }).field;
  const { value: corner, onChange: setCorner } = useController({ control, name: 'corner' }).field;
  const ownStore = useStore(store.value?.id);

  const storeCorner = ownStore?.corners.find((known) => cornerKey(known) === cornerKey(corner));
  const seen = useRef(storeCorner);

  // A new session follows a rate that is changed on the store's screen while it is open.
  useEffect(() => {
    const previous = seen.current;

    seen.current = storeCorner;
    if (!isNew || !previous || !storeCorner || haveSameRates(storeCorner, corner)) return;
    if (haveSameRates(previous, corner)) setCorner(cornerOf(storeCorner));
  }, [isNew, storeCorner, corner, setCorner]);

  const takeUsualCorner = (storeId: string | undefined, gameType: GameType): void =>
    setCorner(usualCorner(useLedgerState.getState().ledger, storeId, gameType));

  const handleStore = (chosen: Store | undefined): void => {
    if (chosen && chosen.id !== store.value?.id) takeUsualCorner(chosen.id, corner.gameType);
    store.onChange(refOf(chosen));
  };

  const handleMachine = (chosen: Machine | undefined): void => {
    if (chosen && chosen.gameType !== corner.gameType)
      takeUsualCorner(store.value?.id, chosen.gameType);
    machine.onChange(refOf(chosen));
  };

  const handleGameType = (gameType: GameType): void => {
    if (gameType === corner.gameType) return;
    takeUsualCorner(store.value?.id, gameType);
    machine.onChange(null);
  };

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <DatePicker
          isCompact
          isLabelHidden
          label={t('common.date')}
          value={date.value}
          onChange={date.onChange}
          className="flex-1"
          testID="pick-date"
        />
        <GameTypeChoice value={corner.gameType} onChange={handleGameType} testID="game-type" />
      </View>
      <StorePicker value={store.value ?? undefined} onChange={handleStore} />
      <MachinePicker
        value={machine.value ?? undefined}
        gameType={corner.gameType}
        onChange={handleMachine}
      />
      <CornerField value={corner} onChange={setCorner} store={ownStore} isNew={isNew} />
    </View>
  );
};

export default PlaceFields;
