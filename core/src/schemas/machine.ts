import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { gameTypeSchema, placeRefSchema, setupNameSchema, uuidSchema } from './primitives';

export const buttonColorSchema = z.enum([
  'yellow',
  'red',
  'green',
  'blue',
  'purple',
  'pink',
  'orange',
  'grey',
]);
export type ButtonColor = z.infer<typeof buttonColorSchema>;

export const namedKeySchema = z.object({ key: uuidSchema, name: setupNameSchema });

export const machineStateSchema = namedKeySchema.extend({
  /** The Live Activity's buttons. Absent: the state's first four. */
  cardButtonKeys: z.array(uuidSchema).max(LIMITS.cardButtons).optional(),
});
export type MachineState = z.infer<typeof machineStateSchema>;

export const counterButtonSchema = namedKeySchema.extend({
  color: buttonColorSchema,
  stateKeys: z.array(uuidSchema).max(LIMITS.states),
});
export type CounterButton = z.infer<typeof counterButtonSchema>;

export const combinedRateSchema = namedKeySchema.extend({
  buttonKeys: z.array(uuidSchema).max(LIMITS.buttons),
});
export type CombinedRate = z.infer<typeof combinedRateSchema>;

export const memoFieldSchema = z.object({
  key: uuidSchema,
  label: setupNameSchema,
  type: z.enum(['number', 'text']),
});
export type MemoField = z.infer<typeof memoFieldSchema>;

export const machineSetupSchema = z.object({
  states: z.array(machineStateSchema).min(1).max(LIMITS.states),
  buttons: z.array(counterButtonSchema).max(LIMITS.buttons),
  combinedRates: z.array(combinedRateSchema).max(LIMITS.combinedRates),
  memoFields: z.array(memoFieldSchema).max(LIMITS.memoFields),
});
export type MachineSetup = z.infer<typeof machineSetupSchema>;

/** A machine that the player has set up, starred or added. Without `setup` it uses its preset. */
export const machineSchema = placeRefSchema.extend({
  gameType: gameTypeSchema,
  isPrivate: z.boolean(),
  isFavourite: z.boolean().optional(),
  setup: machineSetupSchema.optional(),
});
export type Machine = z.infer<typeof machineSchema>;
