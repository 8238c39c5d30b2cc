import { PALETTES, type ColorToken } from '@/lib/theme';

const luminance = (hex: string) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;

    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const contrast = (a: string, b: string) => {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y) as [number, number];

  return (light + 0.05) / (dark + 0.05);
};

const INKS: ColorToken[] = [
  'foreground',
  'muted-foreground',
  'primary',
  'destructive',
  'gain',
  'loss',
];
const GROUNDS: ColorToken[] = ['background', 'card', 'muted', 'primary-soft', 'accent-soft'];
const COUNTERS = Object.keys(PALETTES.light).filter((name) =>
  name.startsWith('counter-')
) as ColorToken[];
const PAIRS: [ColorToken, ColorToken][] = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground): [ColorToken, ColorToken] => [ink, ground])),
  ...COUNTERS.map((ground): [ColorToken, ColorToken] => ['foreground', ground]),
  ['primary-foreground', 'primary'],
  ['accent-foreground', 'accent'],
  ['destructive-foreground', 'destructive'],
];

test.each(['light', 'dark'] as const)('all text has 4.5:1 contrast in the %s theme', (theme) => {
  const palette = PALETTES[theme];

  expect(PAIRS.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual(
    []
  );
});
