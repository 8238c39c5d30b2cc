import '@/global.css';
import '@/i18n/i18n';

import { registerRootComponent } from 'expo';
import { FontDisplay, loadAsync } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import Root from '@/root';
import { finishStartUp } from '@/start-up';

import { launchLedger } from '@/state/ledger-state';

import { DISPLAY_FONT } from '@/lib/theme';

void preventAutoHideAsync();
void launchLedger();

// Phones have the font built in. The web shows the system face until it arrives.
if (Platform.OS === 'web') {
  loadAsync(DISPLAY_FONT, {
    uri: require('@/assets/fonts/SplineSans-SemiBold.ttf'),
    display: FontDisplay.SWAP,
  }).catch(() => undefined);
}

registerRootComponent(() => createElement(Root, { onShown: finishStartUp }));
