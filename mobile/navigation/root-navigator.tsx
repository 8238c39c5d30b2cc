import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { laterScreen } from '@/navigation/later-screen';
import { STACK_PATHS, TAB_PATHS, type PushedRoute, type StackRoutes } from '@/navigation/routes';
import { sceneLayout, STACK_OPTIONS } from '@/navigation/scene';
import TabNavigator from '@/navigation/tab-navigator';

import { PALETTES, type Palette } from '@/lib/theme';
import { usePalette } from '@/lib/use-palette';

const Stack = createNativeStackNavigator<StackRoutes>();

export const navigationRef = createNavigationContainerRef<StackRoutes>();

const PUSHED_SCREENS = (Object.keys(STACK_PATHS) as PushedRoute[]).map((name) => (
  <Stack.Screen key={name} name={name} component={laterScreen(name)} />
));

const LINKING: LinkingOptions<StackRoutes> = {
  prefixes: ['pachinko-ledger://'],
  // The tabs lie under any screen opened by its URL, so Back always has somewhere to go.
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS }, ...STACK_PATHS } },
};

const themeOf = (palette: Palette): Theme => ({
  ...DefaultTheme,
  dark: palette === PALETTES.dark,
  colors: {
    primary: palette.primary,
    background: palette.background,
    card: palette.card,
    text: palette.foreground,
    border: palette.border,
    notification: palette.destructive,
  },
});

const RootNavigator = (): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();

  const theme = useMemo(() => themeOf(palette), [palette]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={LINKING}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={sceneLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {PUSHED_SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default memo(RootNavigator);
