import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@pachinko-ledger/core/rules/limits';
import { buttonsOf } from '@pachinko-ledger/core/rules/machine-presets';
import { putItem } from '@pachinko-ledger/core/rules/machine-setup';
import type { MachineState } from '@pachinko-ledger/core/schemas/machine';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import KeysField from '@/components/machine/keys-field';
import SetupSheet, { type SetupEditor } from '@/components/machine/setup-sheet';

import { useStateName } from '@/hooks/use-state-name';

import { cardFormSchema } from '@/forms/setup-form-schemas';

interface CardSheetProps extends SetupEditor {
  state: MachineState;
  onClose: () => void;
}

/** Chooses the Live Activity's buttons for one state. */
const CardSheet = ({ setup, state, ...sheet }: CardSheetProps): ReactElement => {
  const { t } = useTranslation();
  const stateName = useStateName();
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(cardFormSchema(t)),
    defaultValues: { buttonKeys: state.cardButtonKeys ?? [] },
  });

  return (
    <SetupSheet
      {...sheet}
      title={`${t('machine.card.title')} · ${stateName(state)}`}
      form={form}
      toEdit={({ buttonKeys }) => putItem('states', { ...state, cardButtonKeys: buttonKeys })}>
      <KeysField
        isOrdered
        control={form.control}
        name="buttonKeys"
        label={t('machine.card.choose', { limit: LIMITS.cardButtons })}
        hint={t('machine.card.hint', { limit: LIMITS.cardButtons })}
        options={buttonsOf(setup, state.key)}
      />
    </SetupSheet>
  );
};

export default CardSheet;
