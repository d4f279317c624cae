import { execSync } from 'node:child_process';

function introspect(variant) {
  const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(execSync('npx expo config --type introspect --json', { env }))._internal.modResults;
}

function permissions({ android }, removed) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

const release = introspect('');

test('a release asks for nothing but vibration, and removes what libraries would add', () => {
  expect(permissions(release, false)).toEqual(['VIBRATE']);
  expect(permissions(release, true)).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('a release has no cloud backup', () => {
  expect(release.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(release.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test("Android's storage is raised to at least 64 MB", () => {
  const { value } = release.android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(Number(value)).toBeGreaterThanOrEqual(64);
});

test('a debug build keeps the network, to load its code', () => {
  expect(permissions(introspect('development'), false)).toContain('INTERNET');
});
