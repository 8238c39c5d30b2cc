import { cardButtonsOf } from '@pachinko-ledger/core/rules/machine-presets';
import type { MachineState } from '@pachinko-ledger/core/schemas/machine';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import CardSheet from '@/components/machine/card-sheet';
import type { SetupEditor } from '@/components/machine/setup-sheet';
import { ListRow } from '@/components/ui/list-row';
import { SectionBand } from '@/components/ui/section-band';

import { useStateName } from '@/hooks/use-state-name';

const CardSection = (editor: SetupEditor): ReactElement => {
  const { t } = useTranslation();
  const stateName = useStateName();
  const [openState, setOpenState] = useState<MachineState>();

  return (
    <>
      <SectionBand title={t('machine.card.title')} />
      {editor.setup.states.map((state) => {
        const names = cardButtonsOf(editor.setup, state.key).map(({ name }) => name);

        return (
          <ListRow
            key={state.key}
            title={stateName(state)}
            subtitle={names.join(t('machine.nameSeparator')) || t('machine.states.empty')}
            onPress={names.length > 0 ? () => setOpenState(state) : undefined}
            testID="setup-card"
          />
        );
      })}
      {openState && (
        <CardSheet {...editor} state={openState} onClose={() => setOpenState(undefined)} />
      )}
    </>
  );
};

export default CardSection;
