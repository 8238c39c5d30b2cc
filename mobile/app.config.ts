import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';

// Expo compiles this file, but not the TypeScript that it imports.
const { DISPLAY_FONT, PALETTES }: typeof import('./lib/theme') = requireTypeScript(
  './lib/theme.ts',
  __filename
);

// Settings for signing under your own team: see docs/iphone.md.
const bundleId = process.env.APP_BUNDLE_ID || 'app.pachinkoledger';
const appGroup = process.env.APP_GROUP || `group.${bundleId}`;
const appleTeamId = process.env.APPLE_TEAM_ID || undefined;

const config: ExpoConfig = {
  // In ASCII, because Xcode's target is named after it.
  name: 'Pachinko Ledger',
  slug: 'pachinko-ledger',
  scheme: 'pachinko-ledger',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { ja: { ios: { CFBundleDisplayName: '収支帳' }, android: { app_name: '収支帳' } } },
  ios: {
    bundleIdentifier: bundleId,
    appleTeamId,
    // Buttons on a Live Activity need iOS 17.
    deploymentTarget: '17.0',
    usesAppleSignIn: true,
    entitlements: { 'com.apple.security.application-groups': [appGroup] },
    infoPlist: {
      CounterAppGroup: appGroup,
      NSSupportsLiveActivities: true,
      RCTAsyncStorageExcludeFromBackup: false,
    },
    // `TapLog.swift` reads the dates of its own files, for which the App Store wants a reason.
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1'],
        },
      ],
    },
  },
  android: {
    package: bundleId.replaceAll('-', '_'),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: PALETTES.light.primary,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  experiments: { inlineModules: { watchedDirectories: ['native'] } },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-font', { fonts: [`./assets/fonts/${DISPLAY_FONT}.ttf`] }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    // Its own Android backup rules would leave the ledger out.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: PALETTES.light.background,
        dark: {
          image: './assets/images/splash-dark.png',
          backgroundColor: PALETTES.dark.background,
        },
      },
    ],
    'expo-apple-authentication',
    'expo-sharing',
    '@bacons/apple-targets',
    './plugins/with-ledger-capacity',
  ],
};

export default config;
