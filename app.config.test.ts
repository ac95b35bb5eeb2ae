import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import config from './app.config';

/** Returns the Android manifest, Info.plist and entitlements after every config plugin has run. */
function resolveNativeConfig({ isDevelopmentBuild }) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: __dirname,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        WAGENEST_DEVELOPMENT_BUILD: isDevelopmentBuild ? '1' : '',
      },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { manifest: android.manifest.manifest, ...ios };
}

function listPermissions(manifest, { isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

describe('a release build', () => {
  const { manifest, infoPlist, entitlements } = resolveNativeConfig({ isDevelopmentBuild: false });

  test.each([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
  ])('removes the Android permission %s', (permission) => {
    expect(listPermissions(manifest, { isRemoved: true })).toContain(permission);
  });

  test('requests no Android permission of its own', () => {
    expect(listPermissions(manifest, { isRemoved: false })).toEqual([]);
  });

  test('opts out of Android cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('declares both Android widgets', () => {
    const receiverNames = manifest.application[0].receiver.map(({ $ }) => $['android:name']);
    expect(receiverNames).toEqual(['.widget.SummaryWidget', '.widget.AttendanceWidget']);
  });

  test("has the widget's app group as its only iOS entitlement", () => {
    expect(entitlements).toEqual({
      'com.apple.security.application-groups': ['group.com.wagenest.app'],
    });
  });

  test('may ask iOS whether a dialer exists', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['tel']);
  });
});

test('a development build keeps the INTERNET permission', () => {
  const { manifest } = resolveNativeConfig({ isDevelopmentBuild: true });
  expect(listPermissions(manifest, { isRemoved: false })).toEqual(['INTERNET']);
});

// The script evaluates each `initialLayout` module with every package import left empty.
test("the Xcode phase that builds expo-widgets' layout registry succeeds", () => {
  const [, { widgets }] = config.plugins.find(([name]) => name === 'expo-widgets');
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'wagenest-'));
  const configPath = path.join(outputDirectory, 'config.json');
  const layouts = widgets.map(({ name, ios }) => ({ name, initialLayout: ios.initialLayout }));
  writeFileSync(configPath, JSON.stringify({ widgets: layouts }));

  const { status } = spawnSync(process.execPath, [
    path.join(__dirname, 'node_modules/expo-widgets/scripts/build-layout-registry.mjs'),
    __dirname,
    'ios',
    path.join(outputDirectory, 'registry.json'),
    configPath,
  ]);
  rmSync(outputDirectory, { recursive: true });

  expect(status).toBe(0);
});
