import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { dependencies } from '../../package.json';
import { APP, runExpoCli } from './expo';

const MODULES = join(APP, '..', 'node_modules');
const FONTS = ['Regular', 'Medium', 'SemiBold', 'Bold'].map((weight) => `Figtree-${weight}.ttf`);

// Prebuild edits package.json, so it runs on a copy.
const copy = mkdtempSync(join(tmpdir(), 'apricate-prebuild-'));
const read = (file) => readFileSync(join(copy, file), 'utf8');
const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

beforeAll(async () => {
  for (const part of ['package.json', 'app.config.ts', 'config', 'src/assets', 'src/widgets'])
    cpSync(join(APP, part), join(copy, part), { recursive: true });
  symlinkSync(MODULES, join(copy, 'node_modules'));
  await runExpoCli(['prebuild', '--no-install'], { cwd: copy });
});

afterAll(() => rmSync(copy, { recursive: true }));

describe('the Android project', () => {
  const MAIN = 'android/app/src/main';
  const ownManifest = join(copy, MAIN, 'AndroidManifest.xml');

  test('asks for exact alarms and for nothing unused, what its libraries declare included', async () => {
    const manifests = Object.keys(dependencies)
      .map((name) => join(MODULES, name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const asked = {};
    for (const file of [...manifests, ownManifest]) {
      for (const { $ } of (await readAndroidManifestAsync(file)).manifest['uses-permission'] ?? []) {
        const name = $['android:name'].replace('android.permission.', '');
        if ($['tools:node'] === 'remove') delete asked[name];
        else asked[name] = $['android:maxSdkVersion'] ?? 'all';
      }
    }
    expect(asked).toEqual({
      ACCESS_COARSE_LOCATION: 'all',
      CAMERA: 'all',
      INTERNET: 'all',
      POST_NOTIFICATIONS: 'all',
      RECEIVE_BOOT_COMPLETED: 'all',
      SCHEDULE_EXACT_ALARM: '32',
      USE_EXACT_ALARM: 'all',
      VIBRATE: 'all',
      WRITE_EXTERNAL_STORAGE: '28',
    });
  });

  test('has both widgets, redrawn every 30 minutes, and no cloud backup', async () => {
    const application = getMainApplicationOrThrow(await readAndroidManifestAsync(ownManifest));
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.receiver.map(({ $ }) => $['android:name'])).toEqual([
      '.widget.UvNow',
      '.widget.UvToday',
    ]);
    for (const name of ['uvnow', 'uvtoday'])
      expect(read(`${MAIN}/res/xml/widgetprovider_${name}.xml`)).toContain('updatePeriodMillis="1800000"');
  });

  test('has the fonts, the icons and the link scheme', () => {
    const files = [
      ...FONTS.map((font) => `assets/fonts/${font}`),
      'res/drawable-xxhdpi/notification_icon.png',
      'res/mipmap-xxhdpi/ic_launcher_monochrome.webp',
    ];
    expect(files.filter((file) => !existsSync(join(copy, MAIN, file)))).toEqual([]);
    expect(read(`${MAIN}/AndroidManifest.xml`)).toContain('android:scheme="apricate"');
  });
});

describe('the iOS project', () => {
  const keysOf = (file) => [...read(file).matchAll(/<key>(.+)<\/key>/g)].map(([, key]) => key).sort();

  test('is entitled to time-sensitive alerts and a shared group, and not to push', () => {
    expect(keysOf('ios/Apricate/Apricate.entitlements')).toEqual([
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]);
  });

  test('has the widget in both sizes, in the same group as the app', () => {
    expect(read('ios/ExpoWidgetsTarget/UvNow.swift')).toContain('[.systemSmall, .systemMedium]');
    for (const target of ['Apricate', 'ExpoWidgetsTarget'])
      expect(read(`ios/${target}/${target}.entitlements`)).toContain('<string>group.app.apricate</string>');
  });

  test('explains each permission that it uses, has no other, and lists the fonts', () => {
    const info = 'ios/Apricate/Info.plist';
    expect(keysOf(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(read(info)).not.toMatch(/<string>location<\/string>|Allow \$\(PRODUCT_NAME\)/);
    for (const text of [...FONTS, 'apricate', 'processing'])
      expect(read(info)).toContain(`<string>${text}</string>`);
  });
});
