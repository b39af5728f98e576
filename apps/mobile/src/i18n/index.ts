export { createFormatter, type Formatter } from './formatter';
export { joinDetails } from './join-details';
export { LANGUAGE_NAMES } from './language-names';
export { useDistanceFormatter, useFormatter, useLocale } from './use-formatter';
