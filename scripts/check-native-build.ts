import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, exportBundle, PLATFORMS, runCommand, type Platform } from './export-bundle';

/** Prebuild runs on a copy, so it leaves a developer's own `ios/` and `android/` alone. */
const PREBUILD_DIRECTORY = path.resolve('.cache/prebuild');

const FORBIDDEN_MODULE =
  /^\/(dev|test)\/|node_modules\/(react-native-web|react-dom|maplibre-gl|lokijs|better-sqlite3)\//;
const LINKED_PACKAGES = [
  '@nozbe/watermelondb',
  '@maplibre/maplibre-react-native',
  'react-native-vision-camera',
  'react-native-image-crop-picker',
  'react-native-pdf-renderer',
  'react-native-webview',
];
const INFO_PLIST_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'BGTaskSchedulerPermittedIdentifiers',
];
const ANDROID_PERMISSIONS = [
  'CAMERA',
  'ACCESS_FINE_LOCATION',
  'ACCESS_BACKGROUND_LOCATION',
  'SCHEDULE_EXACT_ALARM',
];
const BLOCKED_ANDROID_PERMISSIONS = ['ACTIVITY_RECOGNITION', 'RECORD_AUDIO'];

function checkBundle(platform: Platform): void {
  const { modulePaths, sizeBytes } = exportBundle(platform);
  assert.deepEqual(
    modulePaths.filter((modulePath) => FORBIDDEN_MODULE.test(modulePath)),
    [],
  );
  console.log(`${platform}: bundle of ${modulePaths.length} modules, ${(sizeBytes / 1e6).toFixed(1)} MB`);
}

function checkNativeModules(platform: Platform): void {
  const output = runCommand('npx', [
    'expo-modules-autolinking',
    'react-native-config',
    '--platform',
    platform,
    '--json',
  ]);
  const { dependencies } = JSON.parse(output) as { dependencies: object };
  for (const name of LINKED_PACKAGES)
    assert(name in dependencies, `${name} is not autolinked on ${platform}`);
  const codegenScript = path.resolve('node_modules/react-native/scripts/generate-codegen-artifacts.js');
  runCommand(process.execPath, [
    codegenScript,
    '--path',
    PREBUILD_DIRECTORY,
    '--targetPlatform',
    platform,
    '--outputPath',
    path.join(PREBUILD_DIRECTORY, 'codegen'),
  ]);
  console.log(`${platform}: autolinking and codegen passed`);
}

function generateNativeProjects(): void {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'src/i18n/locales']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(PREBUILD_DIRECTORY, name), { recursive: true });
  }
  runCommand('npx', ['expo', 'prebuild', '--no-install'], PREBUILD_DIRECTORY);
}

function readGeneratedFile(relativePath: string): string {
  return readFileSync(path.join(PREBUILD_DIRECTORY, relativePath), 'utf8');
}

function checkIosProject(): void {
  const infoPlist = readGeneratedFile('ios/BusinessTravel/Info.plist');
  for (const key of INFO_PLIST_KEYS) assert(infoPlist.includes(key), `Info.plist lacks ${key}`);
  assert(
    !infoPlist.includes('Allow $(PRODUCT_NAME)'),
    "Info.plist has a config plugin's default usage description: add its key to each system.json",
  );
  assert(
    !infoPlist.includes('ExpoLocalization_supportsRTL'),
    'ExpoLocalization_supportsRTL overrides the chosen layout direction',
  );
  assert(
    readGeneratedFile('ios/BusinessTravel/AppDelegate.swift').includes('isExcludedFromBackup'),
    'AppDelegate.swift lacks the backup exclusion',
  );
  console.log('ios: generated project passed');
}

function checkAndroidProject(): void {
  const manifest = readGeneratedFile('android/app/src/main/AndroidManifest.xml');
  for (const name of ANDROID_PERMISSIONS)
    assert(manifest.includes(`permission.${name}"/>`), `AndroidManifest.xml lacks ${name}`);
  for (const name of BLOCKED_ANDROID_PERMISSIONS) {
    assert(
      manifest.includes(`permission.${name}" tools:node="remove"`),
      `AndroidManifest.xml does not block ${name}`,
    );
  }
  assert(!manifest.includes('FOREGROUND_SERVICE'), 'AndroidManifest.xml requests a foreground service');
  console.log('android: generated project passed');
}

rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true });
mkdirSync(PREBUILD_DIRECTORY, { recursive: true });
generateNativeProjects();
checkIosProject();
checkAndroidProject();
PLATFORMS.forEach(checkNativeModules);
rmSync(PREBUILD_DIRECTORY, { recursive: true });
PLATFORMS.forEach(checkBundle);
