import { isNoMachineId } from '@pachinko-ledger/core/rules/machine-presets';
import type { Machine, MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import { useMemo } from 'react';

import { useLedgerState } from '@/hooks/use-ledger';

export type SetUpMachine = Machine & { setup: MachineSetup };

/** The machines that have a setup of their own, by name. */
export const useSetUpMachines = (): SetUpMachine[] => {
  const machines = useLedgerState(({ ledger }) => ledger.machines);

  return useMemo(
    () =>
      [...machines.values()]
        .filter((machine): machine is SetUpMachine => !!machine.setup && !isNoMachineId(machine.id))
        .sort((a, b) => a.name.localeCompare(b.name, 'ja')),
    [machines]
  );
};
