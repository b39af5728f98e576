import { matchLocale, type Locale } from '@business-travel/domain/locales';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../services';
import { useAdapters } from '../services/contexts';
import { createFormatter, type Formatter } from './formatter';

export function useLocale(): Locale {
  return matchLocale([useTranslation().i18n.language]);
}

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  const { clock } = useAdapters();
  const locale = useLocale();
  return useMemo(() => createFormatter(i18n, clock, locale), [i18n, clock, locale]);
}

/** Returns a function that formats metres in the signed-in user's units. */
export function useDistanceFormatter(): (distanceM: number) => string {
  const { formatDistance } = useFormatter();
  const { units } = useCurrentUser().profile;
  return (distanceM) => formatDistance(distanceM, units);
}
