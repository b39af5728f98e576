import type { ExpoConfig } from 'expo/config';

/** Metro serves this project to a development build of `apps/mobile`, so `slug` and `scheme` match that app. */
const config: ExpoConfig = {
  name: 'Business Travel (development)',
  slug: 'business-travel',
  scheme: 'businesstravel',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};

export default config;
