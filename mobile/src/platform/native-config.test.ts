/** What a store build declares: app.json through Expo's config plugins, with the installed modules' own manifests. */
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const expo = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
);
const { infoPlist } = expo._internal.modResults.ios;
const { manifest } = expo._internal.modResults.android.manifest;
const [application] = manifest.application;

const modules = dirname(dirname(require.resolve('expo/package.json')));
const packages = readdirSync(modules).flatMap((name) =>
  name.startsWith('@') ? readdirSync(join(modules, name)).map((inner) => join(name, inner)) : name,
);

/** Every match of the pattern's group in that file of each installed package. */
const inModules = (file: string, pattern: RegExp) =>
  packages
    .map((name) => join(modules, name, file))
    .filter((path) => existsSync(path))
    .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(pattern)].map(([, found]) => found));

const namesOf = (entries) => entries.map(({ $ }) => $['android:name']);
const removedOf = (entries = []) => namesOf(entries.filter(({ $ }) => $['tools:node'] === 'remove'));

test('Android asks for the camera, the network and the vibrator, and nothing else', () => {
  const ofModules = inModules('android/src/main/AndroidManifest.xml', /<uses-permission[^>]*name="([^"]+)"/g);
  expect(ofModules).toContain('android.permission.VIBRATE');
  const merged = new Set([...namesOf(manifest['uses-permission']), ...ofModules]);
  for (const name of removedOf(manifest['uses-permission'])) merged.delete(name);
  expect([...merged].sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS asks for the camera and the local network, and nothing else', () => {
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
});

test("iOS's privacy manifest gives a reason for each kind of API that a module declares", () => {
  const used = ['ios', 'React/Resources', 'ReactCommon/react/timing'].flatMap((folder) =>
    inModules(`${folder}/PrivacyInfo.xcprivacy`, /(NSPrivacyAccessedAPICategory\w+)/g),
  );
  const declared = expo.ios.privacyManifests.NSPrivacyAccessedAPITypes.map(
    (api) => api.NSPrivacyAccessedAPIType,
  );
  expect(new Set(declared)).toEqual(new Set(used));
});

test("the QR scanner's usage reports have no backend to go to", () => {
  expect(removedOf(application.service)).toEqual([expect.stringMatching(/\.TransportBackendDiscovery$/)]);
});

test("a phone's own backup holds the log and the settings", () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  expect(application.$['android:allowBackup']).toBe('true');
  // The rules that expo-secure-store would add include shared preferences only, and so leave out both.
  expect(application.$).not.toHaveProperty('android:fullBackupContent');
  expect(application.$).not.toHaveProperty('android:dataExtractionRules');
});

test('plain HTTP can reach a sync server on the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
});
