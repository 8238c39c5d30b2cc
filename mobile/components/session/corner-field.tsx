import { cornerKey, haveSameRates } from '@pachinko-ledger/core/rules/corner';
import { hasPlayedSince } from '@pachinko-ledger/core/rules/session-start';
import { saveCorner } from '@pachinko-ledger/core/rules/store-edits';
import type { Corner, Store } from '@pachinko-ledger/core/schemas/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CornerSheet from '@/components/store/corner-sheet';
import { CheckRow } from '@/components/ui/check-row';
import { PickerField } from '@/components/ui/picker-field';

import { commitOrReport, useLedgerState } from '@/hooks/use-ledger';

import { useFormats } from '@/i18n/formats';
import { describeRates } from '@/i18n/rates';

interface CornerFieldProps {
  value: Corner;
  onChange: (corner: Corner) => void;
  store: Store | undefined;
  /** Rates typed for a new session are the store's present ones; an old session's may not be. */
  isNew: boolean;
  date: string;
}

const CornerField = ({ value, onChange, store, isNew, date }: CornerFieldProps): ReactElement => {
  const { t, i18n } = useTranslation();
  const formats = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  const [isKeptForStore, setIsKeptForStore] = useState(false);

  const handleOpen = (): void => {
    const { ledger } = useLedgerState.getState();

    setIsKeptForStore(isNew && store !== undefined && !hasPlayedSince(ledger, store.id, date));
    setIsOpen(true);
  };

  const handleSave = async (corner: Corner): Promise<void> => {
    if (store && isKeptForStore && !store.corners.some((known) => haveSameRates(known, corner))) {
      if (!(await commitOrReport((ledger) => saveCorner(ledger, store.id, corner, Date.now()))))
        return;
    }
    setIsOpen(false);
    onChange(corner);
  };

  return (
    <>
      <PickerField
        isLabelHidden
        label={t('store.rates')}
        icon="swap-horizontal"
        value={`${formats.corner(cornerKey(value))} · ${describeRates(t, value, i18n.language)}`}
        onPress={handleOpen}
        testID="pick-rates"
      />
      {isOpen && (
        <CornerSheet
          value={value}
          known={store?.corners ?? [value]}
          onSave={handleSave}
          onClose={() => setIsOpen(false)}>
          {store && (
            <CheckRow
              label={t('store.keepForStore', { store: store.name })}
              hint={t('store.pastUnchanged')}
              value={isKeptForStore}
              onChange={setIsKeptForStore}
              testID="keep-rates"
            />
          )}
        </CornerSheet>
      )}
    </>
  );
};

export default CornerField;
