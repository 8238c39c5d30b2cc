import { cardButtonsOf } from '@pachinko-ledger/core/rules/machine-presets';
import { countCell } from '@pachinko-ledger/core/rules/tap-replay';
import type { MachineSetup, MachineState } from '@pachinko-ledger/core/schemas/machine';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStateName } from '@/hooks/use-state-name';

import { liveCard } from '@/device/live-card';

import { PALETTES } from '@/lib/theme';
import { showToast } from '@/lib/toast';

interface CardSubject {
  logId: string | undefined;
  machine: string;
  setup: MachineSetup;
  state: MachineState;
}

const rgb = (hex: string): number => parseInt(hex.slice(1), 16);

/**
 * Shows the Live Activity whenever the count comes to the front, which also renews it or brings it
 * back. Returns whether the player has turned Live Activities off.
 */
export const useLiveCard = (
  { logId, machine, setup, state }: CardSubject,
  isInFront: boolean
): boolean => {
  const { t } = useTranslation();
  const stateName = useStateName()(state);

  useEffect(() => {
    if (!isInFront || !logId) return;

    void liveCard
      .show({
        logId,
        machine,
        state: stateName,
        // The card is always dark, and the light palette's keys stand out on it.
        keys: cardButtonsOf(setup, state.key).map(({ key, name, color }) => ({
          cell: countCell(state.key, key),
          name,
          fill: rgb(PALETTES.light[`counter-${color}`]),
          ink: rgb(PALETTES.light.foreground),
        })),
        staleNotice: t('counter.card.stale'),
        missedNotice: t('counter.card.missed'),
      })
      .then((wasMissed) => wasMissed && showToast(t('counter.card.missedInApp'), 'error'));
  }, [isInFront, logId, machine, setup, state.key, stateName, t]);

  // The setting can change only while the app is away, and coming back draws this again.
  return liveCard.isTurnedOff();
};

/** Ends the Live Activity when the player leaves the count. Locking the phone is not leaving. */
export const useCardEnding = (isCounting: boolean): void => {
  useEffect(() => {
    if (!isCounting) void liveCard.hide();
  }, [isCounting]);
};
