// On a phone NativeWind compiles classes to styles, which no browser test sees.
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { StyleSheet } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { renderApp } from '@/testing/render-app';

import { navigationRef } from '@/navigation/root-navigator';

import { DISPLAY_FONT, PALETTES } from '@/lib/theme';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  { cwd: path.join(__dirname, '..'), env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' }
).toString();

const styleOf = (testId: string) => StyleSheet.flatten(screen.getByTestId(testId).props.style);
const rgba = (hex: string) =>
  `rgba(${[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(', ')}, 1)`;

beforeEach(async () => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
  await renderApp();
  await act(async () => navigationRef.navigate('SessionEditor', { id: 'new' }));
});

test.each(['light', 'dark'] as const)('the %s palette reaches a phone', (scheme) => {
  act(() => colorScheme.set(scheme));

  expect(styleOf('save-session').backgroundColor).toBe(rgba(PALETTES[scheme].primary));
  expect(styleOf('invest-yen').color).toBe(rgba(PALETTES[scheme].foreground));
});

test('an amount is typed in the display font, from the right', () => {
  expect(styleOf('invest-yen')).toMatchObject({ fontFamily: DISPLAY_FONT, fontSize: 20 });
  expect(screen.getByTestId('invest-yen')).toHaveProp('textAlign', 'right');
});

test('a button shows that it is pressed', () => {
  fireEvent(screen.getByTestId('save-session'), 'pressIn');

  expect(styleOf('save-session').opacity).toBeLessThan(1);
});

test('a list has room to scroll clear of the floating button', () => {
  const list = screen.getByTestId('session-list', { includeHiddenElements: true });

  expect(StyleSheet.flatten(list.props.contentContainerStyle).paddingBottom).toBe(96);
});

test('every class name is turned into a style before it reaches a native view', () => {
  const unstyled = screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === 'string' &&
      Object.keys(props).some((name) => /className$/i.test(name) && props[name])
  );

  expect(unstyled.map(({ type, props }) => `${type} ${props.className}`)).toEqual([]);
});
