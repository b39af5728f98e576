import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';
import englishPermissions from './src/i18n/locales/en/system.json';

const LOCALES = ['en', 'de', 'fr', 'es', 'it', 'pt-BR', 'nl', 'sv', 'pl', 'ru', 'ja', 'ko', 'zh-Hans', 'ar'];
const APPLICATION_ID = 'com.example.businesstravel';
const BRAND_COLOR = '#0B1A3A';
const usageDescriptions = englishPermissions.ios;

const BACKUP_EXCLUSION_SWIFT = `    var documentsDirectory = URL.documentsDirectory
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsDirectory.setResourceValues(resourceValues)`;

/** Keeps the databases and downloads out of iCloud backups. expo-file-system has no option for that. */
function withBackupExclusion(appConfig: ExpoConfig): ExpoConfig {
  return withAppDelegate(appConfig, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: BACKUP_EXCLUSION_SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

const config: ExpoConfig = {
  name: 'Business Travel',
  slug: 'business-travel',
  scheme: 'businesstravel',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // Push tokens are issued per EAS project.
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./src/i18n/locales/${locale}/system.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, ...usageDescriptions },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/logo.png',
      monochromeImage: './assets/logo.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'android.permission.CAMERA',
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    // `supportsRTL` stays unset: on iOS it resets the direction to the device's at every start.
    ['expo-localization', { supportedLocales: LOCALES }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#1F55E0' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 220, backgroundColor: BRAND_COLOR }],
  ],
};

export default withBackupExclusion(config);
