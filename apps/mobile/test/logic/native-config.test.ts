import { execSync } from 'node:child_process';
import { beforeAll, expect, test } from 'vitest';

let android;
let ios;

// What a native build would be given, with every config plugin applied.
beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = execSync('npx expo config --type introspect --json', { cwd: new URL('../..', import.meta.url), env });
  ({ android, ios } = JSON.parse(config)._internal.modResults);
});

test("Android's 6 MB storage cap is raised", () => {
  const cap = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  expect(Number(cap.value)).toBeGreaterThanOrEqual(512);
});

test('iOS has a reason for each permission that the app asks for', () => {
  const permissions = Object.keys(ios.infoPlist).flatMap((key) => /^NS(.+)UsageDescription$/.exec(key)?.[1] ?? []);
  expect(permissions).toEqual(
    expect.arrayContaining([
      'Camera',
      'LocalNetwork',
      'LocationWhenInUse',
      'Microphone',
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]),
  );
});
