import { configure } from '@testing-library/react-native';
import registerRequireContext from 'babel-plugin-require-context-hook/register';
import { Dimensions } from 'react-native';

registerRequireContext();
// The preset's window has 200% text.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
configure({ asyncUtilTimeout: 15_000 });

// Hermes lacks these, so the tests must pass without them.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
// The entry point must load the polyfills itself. The other test files do not run it.
if (!expect.getState().testPath.endsWith('production-entry.test.tsx'))
  jest.requireActual('@business-travel/mobile/src/polyfills');

// Third-party native modules, with the mocks that their authors provide.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => false,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
}));
