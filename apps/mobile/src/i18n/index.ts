export { createFormatter, type Formatter, joinDetails } from './formatter';
export { LANGUAGE_NAMES } from './language-names';
export { useDistanceFormatter, useFormatter, useLocale } from './use-formatter';
