import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const BUILD = {
  API_URL: 'https://track.example.test',
  APP_ID: 'test.example.racetrack',
  MAPBOX_TOKEN: 'pk.test',
};

let project: string;

const read = (path: string) => readFile(join(project, path), 'utf8');
const captured = (text: string, pattern: RegExp) => Array.from(text.matchAll(pattern), ([, part]) => part);

function expo(args: string[], settings = {}) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...BUILD, ...settings };
  return promisify(execFile)(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: project,
    env,
  });
}

// Prebuild rewrites package.json, so it runs on a copy. It needs no native SDK.
beforeAll(async () => {
  project = await mkdtemp(join(tmpdir(), 'racetrack-prebuild-'));
  for (const source of ['app.config.ts', 'package.json', 'assets'])
    if (existsSync(source)) await cp(source, join(project, source), { recursive: true });
  await symlink(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  await expo(['prebuild', '--no-install']);
}, 300_000);
afterAll(() => rm(project, { recursive: true, force: true }));

test('Android asks only for what the app uses, and has room for a circuit', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  expect(captured(manifest, /permission\.(\w+)"(?![^>]*tools:node="remove")/g)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('<service');
  expect(await read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  expect(await read('android/app/build.gradle')).toContain(`applicationId '${BUILD.APP_ID}'`);
});

test('iOS explains each permission in our words, and runs nothing in the background', async () => {
  const info = await read('ios/Racetrack/Info.plist');
  expect(captured(info, /<key>NS(\w+)UsageDescription/g)).toEqual([
    'Camera',
    'LocalNetwork',
    'LocationWhenInUse',
    'Microphone',
    'PhotoLibrary',
  ]);
  expect(info).not.toMatch(/Allow \$\(PRODUCT_NAME\)|UIBackgroundModes/);
});

test("iOS may use the server's passkeys", async () => {
  expect(await read('ios/Racetrack/Racetrack.entitlements')).toContain('>webcredentials:track.example.test<');
});

test('both builds fetch Mapbox', async () => {
  expect(await read('ios/Podfile')).toContain('$RNMapboxMaps.post_install');
  expect(await read('android/build.gradle')).toContain('api.mapbox.com/downloads');
});

test('the address and the token reach the app, and a secret token never does', async () => {
  const { stdout } = await expo(['config', '--json', '--type', 'public']);
  expect(JSON.parse(stdout).extra).toMatchObject({ apiUrl: BUILD.API_URL, mapboxToken: BUILD.MAPBOX_TOKEN });
  await expect(expo(['config'], { MAPBOX_TOKEN: 'sk.test' })).rejects.toThrow('must be a public token');
}, 180_000);
