import { LOCALES } from '@business-travel/domain/locales';
import { normalizeSearchText } from '@business-travel/domain/text';
import { flattenObject } from 'es-toolkit';
import cityAliases from './city-aliases.json';
import { loadPackage } from './load-package';

interface TimeZoneNames {
  main: Record<string, { dates: { timeZoneNames: { zone: object } } }>;
}

/** Keyed by `countryCode:GeoNames name`. The first name replaces the GeoNames name; the others are aliases. */
const NAMES_BY_CITY: Record<string, string> = cityAliases;

/** CLDR translates the city of each time zone. The map is keyed by `Continent/City`. */
function loadExemplarCities(): Map<string, string[]> {
  const namesByZone = new Map<string, string[]>();
  for (const locale of LOCALES) {
    const cldrLocale = locale === 'pt-BR' ? 'pt' : locale;
    const { main } = loadPackage<TimeZoneNames>(`cldr-dates-full/main/${cldrLocale}/timeZoneNames.json`);
    for (const [path, name] of Object.entries(
      flattenObject(main[cldrLocale]?.dates.timeZoneNames.zone ?? {}),
    )) {
      if (!path.endsWith('.exemplarCity')) continue;
      const timeZone = path.split('.').slice(0, -1).join('/');
      namesByZone.set(timeZone, [...(namesByZone.get(timeZone) ?? []), String(name)]);
    }
  }
  return namesByZone;
}

const EXEMPLAR_CITIES = loadExemplarCities();

/** The display name of a GeoNames city, followed by its other names. */
export function listCityNames(sourceName: string, countryCode: string, timeZone: string): string[] {
  const names = [...(NAMES_BY_CITY[`${countryCode}:${sourceName}`]?.split('|') ?? []), sourceName];
  const zoneCity = normalizeSearchText(timeZone.replace(/.*\//, ''));
  const isZoneCity = names.some((name) => normalizeSearchText(name) === zoneCity);
  return isZoneCity ? [...names, ...(EXEMPLAR_CITIES.get(timeZone) ?? [])] : names;
}
