import { zodResolver } from '@hookform/resolvers/zod';
import { parseCornerKey } from '@pachinko-ledger/core/rules/corner';
import { LIMITS } from '@pachinko-ledger/core/rules/limits';
import { cashOutStored, setStoredBalance } from '@pachinko-ledger/core/rules/store-edits';
import type { Card } from '@pachinko-ledger/core/rules/stored-units';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormTextField } from '@/components/ui/form-text-field';
import { Text } from '@/components/ui/text';

import { commitLedger } from '@/hooks/use-ledger';
import { useStoredBalance } from '@/hooks/use-store';

import { requiredAmountField } from '@/forms/field-schemas';

import { describeFailure } from '@/i18n/failure';
import { useFormats } from '@/i18n/formats';

import { newId } from '@/lib/ids';

const ACTIONS = {
  setBalance: { rule: setStoredBalance, label: 'balanceNow' },
  cashOut: { rule: cashOutStored, label: 'cashOutAmount' },
} as const;

export type StoredAction = keyof typeof ACTIONS;

interface StoredEntryDialogProps {
  card: Card;
  action: StoredAction;
  /** Opened from the editor, whose replay and deposit are applied only when it saves. */
  isBeforeEdit?: boolean;
  onSaved: () => void;
  onClose: () => void;
}

const StoredEntryDialog = ({
  card,
  action,
  isBeforeEdit = false,
  onSaved,
  onClose,
}: StoredEntryDialogProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [id] = useState(newId);
  const balance = useStoredBalance(card);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { units: '' },
    resolver: zodResolver(z.object({ units: requiredAmountField(t, LIMITS.units) })),
  });

  const { rule, label } = ACTIONS[action];
  const { gameType } = parseCornerKey(card.cornerKey);

  const handleSave = handleSubmit(async ({ units }) => {
    try {
      // The check on the id makes a second tap on Save harmless.
      await commitLedger((ledger) =>
        ledger.storedEntries.has(id) ? {} : rule(ledger, card, units, id, Date.now())
      );
      onSaved();
    } catch (error) {
      setError('units', { message: describeFailure(t, error) });
    }
  });

  return (
    <Dialog title={`${t(`store.${action}`)} · ${formats.corner(card.cornerKey)}`} onClose={onClose}>
      {isBeforeEdit && <Text variant="note">{t('store.beforeEdit')}</Text>}
      <FormTextField
        isFigure
        autoFocus
        control={control}
        name="units"
        label={t(`store.${label}`)}
        hint={t('store.balanceRecorded', { units: formats.units(balance, gameType) })}
        unit={t(`common.unit.${gameType}`)}
        onSubmitEditing={() => handleSave()}
        testID="stored-units"
      />
      <Button
        label={t('common.save')}
        isBusy={formState.isSubmitting}
        onPress={handleSave}
        testID="save-stored"
      />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
};

export default StoredEntryDialog;
