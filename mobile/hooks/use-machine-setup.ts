import { setupFor } from '@pachinko-ledger/core/rules/machine-presets';
import { withEditedSetup, type SetupEdit } from '@pachinko-ledger/core/rules/machine-setup';
import type { Ledger, LedgerChange } from '@pachinko-ledger/core/schemas/ledger';
import { machineSchema, type MachineSetup } from '@pachinko-ledger/core/schemas/machine';
import type { GameType, PlaceRef } from '@pachinko-ledger/core/schemas/primitives';

import { useLedgerState } from '@/hooks/use-ledger';

/** The machine's saved setup, else its preset. It keeps its identity until it is edited. */
export const useMachineSetup = (machine: PlaceRef | undefined, gameType: GameType): MachineSetup =>
  useLedgerState(({ ledger }) => setupFor(ledger.machines, machine, gameType));

/** A validated plan for `commitLedger`. To replace the whole setup, pass `() => setup`. */
export const planSetupEdit =
  (machine: PlaceRef | undefined, gameType: GameType, edit: SetupEdit) =>
  ({ machines }: Ledger): LedgerChange => ({
    put: { machines: [machineSchema.parse(withEditedSetup(machines, machine, gameType, edit))] },
  });
