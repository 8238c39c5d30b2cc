/** @jest-environment node */
// Generates both native projects in a scratch copy, which is as far as they go without an SDK.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { parse as parseProject } from '@bacons/xcode/json';
import plist from '@expo/plist';

import { DISPLAY_FONT } from '@/lib/theme';

const SOURCE = path.join(__dirname, '..');
const COPIED = ['app.config.ts', 'package.json', 'assets', 'lib', 'native', 'plugins', 'targets'];
const APP_GROUPS = 'com.apple.security.application-groups';
const SETTINGS = {
  APP_BUNDLE_ID: 'com.example.ledger',
  APP_GROUP: 'group.com.example.taps',
  APPLE_TEAM_ID: 'ABCDE12345',
};

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
const app = path.join(scratch, 'mobile');
const read = (file: string) => fs.readFileSync(path.join(app, file), 'utf8');
const readPlist = (file: string) => plist.parse(read(file));
const run = (bin: string, ...args: string[]) =>
  execFileSync(process.execPath, [path.join(SOURCE, '../node_modules/.bin', bin), ...args], {
    cwd: app,
    stdio: 'pipe',
    env: { ...process.env, ...SETTINGS, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

let objects: Record<string, any>;
const resolve = (ids: string[]) => ids.map((id) => objects[id]);
const targetId = (name: string) =>
  Object.keys(objects).find(
    (id) => objects[id].isa === 'PBXNativeTarget' && objects[id].name === name
  )!;
const target = (name: string) => objects[targetId(name)];
const settingsOf = (name: string) =>
  resolve(objects[target(name).buildConfigurationList].buildConfigurations).map(
    (configuration) => configuration.buildSettings
  );

beforeAll(() => {
  for (const name of COPIED) {
    fs.cpSync(path.join(SOURCE, name), path.join(app, name), { recursive: true });
  }
  fs.symlinkSync(path.join(SOURCE, '../node_modules'), path.join(scratch, 'node_modules'));
  run('expo', 'prebuild', '--no-install');
  objects = parseProject(read('ios/PachinkoLedger.xcodeproj/project.pbxproj')).objects!;
}, 180_000);

afterAll(() => fs.rmSync(scratch, { recursive: true }));

test('the app depends on the widget and embeds it', () => {
  const { dependencies, buildPhases } = target('PachinkoLedger');
  const embedded = resolve(buildPhases)
    .filter((phase) => phase.isa === 'PBXCopyFilesBuildPhase')
    .flatMap((phase) => resolve(phase.files).map((file) => file.fileRef));

  expect(target('Counter').productType).toBe('com.apple.product-type.app-extension');
  expect(resolve(dependencies).map((entry) => entry.target)).toContain(targetId('Counter'));
  expect(embedded).toContain(target('Counter').productReference);
  expect(readPlist('targets/counter/Info.plist').NSExtension.NSExtensionPointIdentifier).toBe(
    'com.apple.widgetkit-extension'
  );
});

test('every shared file is compiled into the app as well as the widget', () => {
  const [folder] = resolve(target('Counter').fileSystemSynchronizedGroups);
  const forApp = resolve(folder.exceptions).find(
    (set) => set.target === targetId('PachinkoLedger')
  );
  const shared = fs.readdirSync(path.join(SOURCE, 'targets/counter/_shared'));

  expect(shared).toContain('AppleCountIntent.swift');
  expect(shared.filter((name) => !name.endsWith('.swift'))).toEqual([]);
  expect([...forApp.membershipExceptions].sort()).toEqual(
    shared.map((name) => `_shared/${name}`).sort()
  );
});

test('both targets have the app group that the Swift code looks up', () => {
  const entitlements = readPlist('ios/PachinkoLedger/PachinkoLedger.entitlements');

  expect(entitlements[APP_GROUPS]).toEqual([SETTINGS.APP_GROUP]);
  expect(readPlist('ios/.targets/Counter/generated.entitlements')[APP_GROUPS]).toEqual([
    SETTINGS.APP_GROUP,
  ]);
  expect(readPlist('ios/PachinkoLedger/Info.plist').CounterAppGroup).toBe(SETTINGS.APP_GROUP);
  expect(entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
  // With this entitlement the log could not be written while the phone is locked.
  expect(entitlements['com.apple.developer.default-data-protection']).toBeUndefined();
});

test.each([
  ['PachinkoLedger', SETTINGS.APP_BUNDLE_ID],
  ['Counter', `${SETTINGS.APP_BUNDLE_ID}.counter`],
])('%s is signed by the team, for iOS 17', (name, bundleId) => {
  expect(settingsOf(name)).toHaveLength(2);
  for (const settings of settingsOf(name)) {
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(bundleId);
    expect(settings.DEVELOPMENT_TEAM).toBe(SETTINGS.APPLE_TEAM_ID);
    expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(17);
  }
});

test("the widget has the app's version", () => {
  const info = readPlist('ios/PachinkoLedger/Info.plist');

  for (const settings of settingsOf('Counter')) {
    expect(String(settings.MARKETING_VERSION)).toBe(info.CFBundleShortVersionString);
    expect(String(settings.CURRENT_PROJECT_VERSION)).toBe(info.CFBundleVersion);
  }
});

test('the app declares Live Activities, scenes and both languages', () => {
  const info = readPlist('ios/PachinkoLedger/Info.plist');

  expect(info.NSSupportsLiveActivities).toBe(true);
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toBeDefined();
  expect(info.CFBundleLocalizations).toEqual(['ja', 'en']);
  expect(read('ios/PachinkoLedger/Supporting/ja.lproj/InfoPlist.strings')).toContain('収支帳');
});

test('the bridge is compiled into the app and registered with Expo', () => {
  const provider = 'ios/Pods-PachinkoLedger/ExpoModulesProvider.swift';

  run(
    'expo-modules-autolinking',
    'generate-modules-provider',
    ...['--platform', 'apple', '--target', provider, '--app-root', app],
    ...['--podfile-properties-file-path', 'ios/Podfile.properties.json']
  );
  expect(read(provider)).toContain('CounterModule.self');
  expect(
    resolve(target('PachinkoLedger').fileSystemSynchronizedGroups).map((group) => group.path)
  ).toContain('../native');
});

test('the ledger is in device backups, and has room on Android', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');

  expect(readPlist('ios/PachinkoLedger/Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(manifest).toContain('android:allowBackup="true"');
  expect(manifest).not.toContain('fullBackupContent');
  expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=1024$/m);
});

test('the display font is built into both apps, under the name that the styles use', () => {
  const file = `${DISPLAY_FONT}.ttf`;
  const resources = resolve(target('PachinkoLedger').buildPhases)
    .filter((phase) => phase.isa === 'PBXResourcesBuildPhase')
    .flatMap((phase) => resolve(phase.files).map(({ fileRef }) => objects[fileRef].path));

  expect(resources).toContain(`../assets/fonts/${file}`);
  expect(readPlist('ios/PachinkoLedger/Info.plist').UIAppFonts).toEqual([file]);
  // Android goes by the file's name, and iOS by the PostScript name that is inside it in UTF-16.
  expect(
    fs
      .readFileSync(path.join(app, 'android/app/src/main/assets/fonts', file))
      .includes(Buffer.from(DISPLAY_FONT, 'utf16le').swap16())
  ).toBe(true);
});

test.each(['ios/PachinkoLedger', 'targets/counter'])(
  "%s gives the reason for reading the tap logs' dates",
  (folder) => {
    expect(readPlist(`${folder}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
      NSPrivacyAccessedAPITypeReasons: ['C617.1'],
    });
  }
);
