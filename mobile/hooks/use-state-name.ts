import { builtInStateOf } from '@pachinko-ledger/core/rules/machine-presets';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Names a machine state: a built-in one in the app's language, any other as it was typed. */
export const useStateName = (): ((state: { key: string; name: string }) => string) => {
  const { t } = useTranslation();

  return useCallback(
    (state) => {
      const builtIn = builtInStateOf(state);

      return builtIn ? t(`machine.builtInState.${builtIn}`) : state.name;
    },
    [t]
  );
};
