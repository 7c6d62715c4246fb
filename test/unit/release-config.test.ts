import { execFileSync } from 'node:child_process';

function introspectConfig(variant) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const config = JSON.parse(output.toString());
  const { android, ios } = config._internal.modResults;
  const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    isRemoved: $['tools:node'] === 'remove',
  }));
  return {
    config,
    permissions,
    application: android.manifest.manifest.application[0].$,
    infoPlist: ios.infoPlist,
  };
}

const release = introspectConfig('');

test.each(['INTERNET', 'CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])(
  'the release manifest removes %s',
  (name) => {
    expect(release.permissions.filter((permission) => permission.name === name)).toEqual([
      { name, isRemoved: true },
    ]);
  },
);

test('the release manifest requests only storage and vibration', () => {
  const names = release.permissions.filter(({ isRemoved }) => !isRemoved).map(({ name }) => name);
  expect(names.sort()).toEqual(['READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

test('the development manifest keeps INTERNET', () => {
  expect(introspectConfig('development').permissions).toContainEqual({
    name: 'INTERNET',
    isRemoved: false,
  });
});

test('Android cloud backup is off', () => {
  expect(release.application['android:allowBackup']).toBe('false');
});

test('the only iOS usage description is for photos', () => {
  expect(
    Object.entries(release.infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
  ).toEqual([
    [
      'NSPhotoLibraryUsageDescription',
      'Shellbook uses the photo you choose as your hen’s picture. It stays on your phone.',
    ],
  ]);
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  expect(release.config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: [
      { NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp' },
      { NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace' },
    ],
  });
});
