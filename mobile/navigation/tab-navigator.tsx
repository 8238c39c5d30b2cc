import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import LedgerScreen from '@/screens/tabs/ledger-screen';

import { Icon, type IconName } from '@/components/ui/icon';

import { useLedgerState } from '@/hooks/use-ledger';

import { laterScreen } from '@/navigation/later-screen';
import type { TabRoutes } from '@/navigation/routes';
import { sceneLayout } from '@/navigation/scene';

import { usePalette } from '@/lib/use-palette';

const Tabs = createBottomTabNavigator<TabRoutes>();

interface Tab {
  name: keyof TabRoutes;
  icon: IconName;
  screen: ComponentType<object>;
}

const TABS: Tab[] = [
  { name: 'Ledger', icon: 'book', screen: LedgerScreen as ComponentType<object> },
  { name: 'Count', icon: 'grid', screen: laterScreen('Count') },
  { name: 'Analysis', icon: 'stats-chart', screen: laterScreen('Analysis') },
  { name: 'Groups', icon: 'people', screen: laterScreen('Groups') },
  { name: 'Settings', icon: 'settings', screen: laterScreen('Settings') },
];

// A count left running since an earlier outing no longer takes over the launch.
const RECENT_DAYS = 2;

const firstTab = (): keyof TabRoutes => {
  const recentDays = useLedgerState.getState().timeline.months[0]?.days.slice(0, RECENT_DAYS) ?? [];
  const isCounting = recentDays.some((day) => day.sessions.some((session) => session.isInProgress));

  return isCounting ? 'Count' : 'Ledger';
};

const TabNavigator = (): ReactElement => {
  const { t } = useTranslation();
  const palette = usePalette();
  const [initialTab] = useState(firstTab);

  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      backBehavior="firstRoute"
      screenLayout={sceneLayout}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette['muted-foreground'],
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: Platform.OS === 'web' ? { height: 56 } : undefined,
      }}>
      {TABS.map(({ name, icon, screen }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarButtonTestID: `tab-${name.toLowerCase()}`,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : (`${icon}-outline` as IconName)}
                size={23}
                color={focused ? 'primary' : 'muted-foreground'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
};

export default TabNavigator;
