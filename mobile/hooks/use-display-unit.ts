import type { DisplayUnit } from '@pachinko-ledger/core/schemas/preferences';
import { create } from 'zustand';

import { savePreferences, usePreferences } from '@/hooks/use-preferences';

// The toggle holds until the app closes; each launch starts from the default unit.
const useChosenUnit = create<{ unit?: DisplayUnit }>(() => ({}));

export const chooseUnit = (unit: DisplayUnit): void => useChosenUnit.setState({ unit });

export const saveDefaultUnit = async (unit: DisplayUnit): Promise<void> => {
  if (await savePreferences({ unit })) useChosenUnit.setState({ unit: undefined });
};

export const useDisplayUnit = (): DisplayUnit => {
  const preferences = usePreferences();

  return useChosenUnit(({ unit }) => unit) ?? preferences.unit;
};
