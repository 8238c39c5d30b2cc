import { z } from 'zod';

export const preferencesSchema = z.object({
  id: z.literal('player'),
  unit: z.enum(['yen', 'units']),
  language: z.enum(['system', 'ja', 'en']),
  theme: z.enum(['system', 'light', 'dark']),
  /** How far the first launch has come. */
  welcome: z.enum(['disclaimer', 'signIn', 'done']),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type DisplayUnit = Preferences['unit'];
