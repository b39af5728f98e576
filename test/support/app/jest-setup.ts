import { configure } from '@testing-library/react-native';
import registerRequireContext from 'babel-plugin-require-context-hook/register';

registerRequireContext();
configure({ asyncUtilTimeout: 15_000 });

// Hermes lacks these, so the tests must pass without them.
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
  delete Intl[name];
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
jest.requireActual('@business-travel/mobile/src/polyfills');

// Third-party native modules, with the mocks that their authors provide.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
}));

// Jest has no layout, so FlashList gets the size of a tall phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));
