import { buttonsOf } from '@pachinko-ledger/core/rules/machine-presets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ButtonSheet from '@/components/machine/button-sheet';
import CardSection from '@/components/machine/card-section';
import CombinedRateSheet from '@/components/machine/combined-rate-sheet';
import MemoFieldSheet from '@/components/machine/memo-field-sheet';
import SetupSection from '@/components/machine/setup-section';
import type { SetupEditor } from '@/components/machine/setup-sheet';
import StateSheet from '@/components/machine/state-sheet';

import { useStateName } from '@/hooks/use-state-name';

const SetupSections = (editor: SetupEditor): ReactElement => {
  const { t } = useTranslation();
  const stateName = useStateName();

  const { setup } = editor;
  const separator = t('machine.nameSeparator');

  return (
    <>
      <SetupSection
        {...editor}
        list="buttons"
        ItemSheet={ButtonSheet}
        faceOf={({ name, color, stateKeys }) => {
          const states = setup.states.filter(({ key }) => stateKeys.includes(key));

          return {
            name,
            color,
            subtitle: states.map(stateName).join(separator) || t('machine.buttons.unused'),
          };
        }}
      />
      <SetupSection
        {...editor}
        list="states"
        ItemSheet={StateSheet}
        faceOf={(state) => ({
          name: stateName(state),
          subtitle:
            buttonsOf(setup, state.key)
              .map(({ name }) => name)
              .join(separator) || t('machine.states.empty'),
        })}
      />
      <SetupSection
        {...editor}
        list="combinedRates"
        ItemSheet={CombinedRateSheet}
        faceOf={({ name, buttonKeys }) => {
          const buttons = setup.buttons.filter(({ key }) => buttonKeys.includes(key));

          return { name, subtitle: buttons.map((button) => button.name).join(' + ') };
        }}
      />
      <CardSection {...editor} />
      <SetupSection
        {...editor}
        list="memoFields"
        ItemSheet={MemoFieldSheet}
        faceOf={({ label, type }) => ({ name: label, subtitle: t(`machine.memoFields.${type}`) })}
      />
    </>
  );
};

export default SetupSections;
