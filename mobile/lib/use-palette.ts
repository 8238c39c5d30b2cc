import { useColorScheme } from 'nativewind';

import { PALETTES, type Palette } from '@/lib/theme';

/** Colours for what takes no class name: SVG, icons and navigation. */
export const usePalette = (): Palette => PALETTES[useColorScheme().colorScheme ?? 'light'];
