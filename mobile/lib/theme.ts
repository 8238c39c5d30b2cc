// The one source of colour: Tailwind classes, SVG, icons, navigation and the splash all read it.

const light = {
  background: '#F7F1E4',
  card: '#FFFCF5',
  muted: '#ECE4D2',
  border: '#DED4C0',
  input: '#8F8169',
  foreground: '#271E16',
  'muted-foreground': '#665A4B',
  primary: '#17594A',
  'primary-foreground': '#FBF7EC',
  'primary-soft': '#DCE8DC',
  accent: '#E8A83E',
  'accent-foreground': '#271E16',
  'accent-soft': '#F7E3B5',
  destructive: '#A63226',
  'destructive-foreground': '#FBF7EC',
  gain: '#11664E',
  loss: '#AB3124',
  'counter-yellow': '#F4D35E',
  'counter-red': '#F2988A',
  'counter-green': '#93D0A0',
  'counter-blue': '#97C4EA',
  'counter-purple': '#C5A9E6',
  'counter-pink': '#F5B3CF',
  'counter-orange': '#F6B26B',
  'counter-grey': '#D3CBBB',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  background: '#1B1510',
  card: '#272019',
  muted: '#332A20',
  border: '#3F3529',
  input: '#857763',
  foreground: '#F4ECDD',
  'muted-foreground': '#BAAC98',
  primary: '#62C4A6',
  'primary-foreground': '#10201B',
  'primary-soft': '#1F352D',
  accent: '#EAB253',
  'accent-foreground': '#271E16',
  'accent-soft': '#453416',
  destructive: '#F29384',
  'destructive-foreground': '#271E16',
  gain: '#72D4AF',
  loss: '#F59788',
  'counter-yellow': '#75600F',
  'counter-red': '#96352A',
  'counter-green': '#28653D',
  'counter-blue': '#265A87',
  'counter-purple': '#62428F',
  'counter-pink': '#8E3560',
  'counter-orange': '#8C4C12',
  'counter-grey': '#554D42',
};

export const PALETTES = { light, dark };
export const DISPLAY_FONT = 'SplineSans-SemiBold';
