import { cornerKey, cornerOf, haveSameRates } from '@pachinko-ledger/core/rules/corner';
import { presentCorner, usualCorner } from '@pachinko-ledger/core/rules/session-start';
import { offerCorner } from '@pachinko-ledger/core/rules/store-edits';
import type { Machine } from '@pachinko-ledger/core/schemas/machine';
import type { GameType, PlaceRef } from '@pachinko-ledger/core/schemas/primitives';
import type { Corner, Store } from '@pachinko-ledger/core/schemas/store';
import { useEffect, useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import DatePicker from '@/components/calendar/date-picker';
import MachinePicker from '@/components/picker/machine-picker';
import StorePicker from '@/components/picker/store-picker';
import CornerField from '@/components/session/corner-field';
import GameTypeChoice from '@/components/store/game-type-choice';

import { commitOrReport, useLedgerState } from '@/hooks/use-ledger';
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
  const typedCorner = useRef<Corner>(undefined);
  // What the other game type held, so that a slip of the thumb is undone by tapping back.
  const left = useRef<{ corner: Corner; machine: PlaceRef | null }>(undefined);

  // A new session follows a rate that is changed on the store's screen while it is open.
  useEffect(() => {
    const previous = seen.current;

    seen.current = storeCorner;
    if (!isNew || !previous || !storeCorner || haveSameRates(storeCorner, corner)) return;
    if (haveSameRates(previous, corner)) setCorner(cornerOf(storeCorner));
  }, [isNew, storeCorner, corner, setCorner]);

  const takeUsualCorner = (storeId: string | undefined, gameType: GameType): void =>
    setCorner(usualCorner(useLedgerState.getState().ledger, storeId, gameType));

  const handleRates = (typed: Corner): void => {
    typedCorner.current = typed;
    setCorner(typed);
  };

  // Naming the store afterwards never replaces rates that were typed, or saved, without one.
  const enterStore = (chosen: Store): void => {
    const isTyped = typedCorner.current && haveSameRates(typedCorner.current, corner);

    left.current = undefined;
    if (!isNew) {
      if (store.value) setCorner(presentCorner(chosen, corner));
    } else if (isTyped && !store.value) {
      void commitOrReport((ledger) => offerCorner(ledger, chosen.id, corner, Date.now()));
    } else takeUsualCorner(chosen.id, corner.gameType);
  };

  const handleStore = (chosen: Store | undefined): void => {
    if (chosen && chosen.id !== store.value?.id) enterStore(chosen);
    store.onChange(refOf(chosen));
  };

  const handleGameType = (gameType: GameType): void => {
    if (gameType === corner.gameType) return;
    const back = left.current;

    left.current = { corner, machine: machine.value };
    if (back) setCorner(back.corner);
    else takeUsualCorner(store.value?.id, gameType);
    machine.onChange(back?.machine ?? null);
  };

  const handleMachine = (chosen: Machine | undefined): void => {
    if (chosen && chosen.id !== machine.value?.id) handleGameType(chosen.gameType);
    machine.onChange(refOf(chosen));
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
      <CornerField
        value={corner}
        onChange={handleRates}
        store={ownStore}
        isNew={isNew}
        date={date.value}
      />
    </View>
  );
};

export default PlaceFields;
