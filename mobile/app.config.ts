import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Pachinko Ledger',
  slug: 'pachinko-ledger',
  scheme: 'pachinko-ledger',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.pachinkoledger',
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: { package: 'app.pachinkoledger' },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
