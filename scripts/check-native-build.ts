import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

type Platform = 'ios' | 'android';

const PLATFORMS: Platform[] = ['ios', 'android'];
const APP_DIRECTORY = path.resolve('apps/mobile');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, '.cache/native-build');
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
  'BGTaskSchedulerPermittedIdentifiers',
];
const ANDROID_PERMISSIONS = ['CAMERA', 'ACCESS_FINE_LOCATION', 'ACCESS_BACKGROUND_LOCATION'];
const BLOCKED_ANDROID_PERMISSIONS = ['ACTIVITY_RECOGNITION', 'RECORD_AUDIO'];

function runCommand(command: string, commandArguments: string[], cwd = APP_DIRECTORY): string {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
  };
  return execFileSync(command, commandArguments, { cwd, env, encoding: 'utf8', maxBuffer: Infinity });
}

function checkBundle(platform: Platform): void {
  const exportDirectory = path.join(OUTPUT_DIRECTORY, platform);
  // The Hermes compiler on npm has no build for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  runCommand('npx', [
    'expo',
    'export',
    '--platform',
    platform,
    '--source-maps',
    '--output-dir',
    exportDirectory,
    ...bytecodeArguments,
  ]);

  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  assert(sourceMapName, `${bundleDirectory} has no source map`);
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8')) as {
    sources: string[];
  };
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_MODULE.test(source)),
    [],
  );
  const { size } = statSync(path.join(bundleDirectory, path.parse(sourceMapName).name));
  console.log(`${platform}: bundle of ${sources.length} modules, ${(size / 1e6).toFixed(1)} MB`);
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

function checkNativeProjects(): void {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'src/i18n/locales']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(PREBUILD_DIRECTORY, name), { recursive: true });
  }
  runCommand('npx', ['expo', 'prebuild', '--no-install'], PREBUILD_DIRECTORY);

  const infoPlist = readFileSync(path.join(PREBUILD_DIRECTORY, 'ios/BusinessTravel/Info.plist'), 'utf8');
  for (const key of INFO_PLIST_KEYS) assert(infoPlist.includes(key), `Info.plist lacks ${key}`);
  assert(
    !infoPlist.includes('ExpoLocalization_supportsRTL'),
    'ExpoLocalization_supportsRTL overrides the chosen layout direction',
  );

  const manifest = readFileSync(
    path.join(PREBUILD_DIRECTORY, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  for (const name of ANDROID_PERMISSIONS)
    assert(manifest.includes(`permission.${name}"/>`), `AndroidManifest.xml lacks ${name}`);
  for (const name of BLOCKED_ANDROID_PERMISSIONS) {
    assert(
      manifest.includes(`permission.${name}" tools:node="remove"`),
      `AndroidManifest.xml does not block ${name}`,
    );
  }
  console.log('prebuild: permissions passed');
}

for (const directory of [OUTPUT_DIRECTORY, PREBUILD_DIRECTORY]) {
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory, { recursive: true });
}
checkNativeProjects();
PLATFORMS.forEach(checkNativeModules);
rmSync(PREBUILD_DIRECTORY, { recursive: true });
PLATFORMS.forEach(checkBundle);
