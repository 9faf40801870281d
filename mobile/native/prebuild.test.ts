import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const MOBILE = join(import.meta.dirname, '..');
const NEEDED = ['app.config.ts', 'package.json', 'native', 'constants', 'assets/images'];

let copy, manifest, infoPlist;
const read = (path) => readFile(join(copy, path), 'utf8');
const all = (text, pattern) => Array.from(text.matchAll(pattern), ([, found]) => found).sort();

beforeAll(async () => {
  copy = await mkdtemp(join(tmpdir(), 'runut-prebuild-'));
  for (const path of NEEDED) await cp(join(MOBILE, path), join(copy, path), { recursive: true });
  await symlink(join(MOBILE, '../node_modules'), join(copy, 'node_modules'), 'junction');
  await promisify(execFile)(
    process.execPath,
    ['node_modules/expo/bin/cli', 'prebuild', '--no-install'],
    {
      cwd: copy,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        APP_VARIANT: '',
        API_URL: 'https://runut.example',
        GOOGLE_MAPS_API_KEY: 'map-key',
      },
    },
  );
  manifest = await read('android/app/src/main/AndroidManifest.xml');
  infoPlist = (await read('ios/Runut/Info.plist')).replace(/>\s+</g, '><');
});

afterAll(() => rm(copy, { recursive: true }));

test('the app asks only for the camera and foreground location', () => {
  expect(all(manifest, /<uses-permission (?![^>]*"remove")[^>]*name="[\w.]+\.(\w+)"/g)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
  ]);
  // expo-file-system's own manifest would add these when Gradle merges it.
  expect(all(manifest, /\.(\w+)_EXTERNAL_STORAGE" tools:node="remove"/g)).toEqual([
    'READ',
    'WRITE',
  ]);
  expect(all(infoPlist, /<key>NS(\w+)UsageDescription/g)).toEqual(['Camera', 'LocationWhenInUse']);
  expect(infoPlist).not.toContain('UIBackgroundModes');
});

test('iOS asks in each of the three languages', async () => {
  for (const [language, word] of [
    ['en', 'camera'],
    ['id', 'kamera'],
    ['zh-Hans', '相机'],
  ]) {
    expect(await read(`ios/Runut/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(word);
  }
});

test('a release allows no cleartext traffic', () => {
  expect(manifest).toContain('android:usesCleartextTraffic="false"');
  expect(all(infoPlist, /<key>NSAllows\w+<\/key><(\w+)/g)).toEqual(['false', 'false']);
});

test('the app’s data stays out of cloud backups', async () => {
  expect(manifest).toContain('android:allowBackup="false"');
  expect(await read('ios/Runut/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
});

test('Android’s calendar wears the app’s colour', async () => {
  const colors = await read('android/app/src/main/res/values/colors.xml');
  expect(colors).toContain('"datePicker_colorAccent">#7A1F5C');
});

test('the map key reaches both platforms', () => {
  expect(manifest).toContain('"com.google.android.geo.API_KEY" android:value="map-key"');
  expect(infoPlist).toContain('<key>GMSApiKey</key><string>map-key</string>');
});
