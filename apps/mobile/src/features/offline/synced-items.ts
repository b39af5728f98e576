import { profilesTable, type Profile } from '@business-travel/domain/accounts';
import { exchangeRatesTable, expensesTable } from '@business-travel/domain/expenses';
import { listTripCities } from '@business-travel/domain/guides';
import type { TripPlan } from '@business-travel/domain/trips';
import { findBestRule, visaRuleSetsTable } from '@business-travel/domain/visas';
import { listWeatherCities, tripWeatherTable } from '@business-travel/domain/weather';
import { listEmergencyNumbers } from '@business-travel/reference-data/emergency-numbers';
import { Q } from '@nozbe/watermelondb';
import { uniq, uniqBy } from 'es-toolkit';
import { findRecord, listRecords, type LocalDatabase } from '../../database';
import { getDeviceDate } from '../../device-time';
import { findCityWeather } from '../weather';
import type { ItemKind, OfflineItem } from './offline-item';

export const SYNCED_ITEM_TABLES = [
  profilesTable,
  visaRuleSetsTable,
  tripWeatherTable,
  expensesTable,
  exchangeRatesTable,
];

function createItem(
  kind: ItemKind,
  { isStored, isUnavailable }: Record<'isStored' | 'isUnavailable', boolean>,
): OfflineItem {
  if (isStored) return { kind, state: 'ready', sizeBytes: 0 };
  return { kind, state: isUnavailable ? 'unavailable' : 'missing', sizeBytes: 0 };
}

async function listVisaItems(
  database: LocalDatabase,
  countryCodes: string[],
  { passportCountries }: Profile,
): Promise<OfflineItem[]> {
  if (passportCountries.length === 0) return [];
  const [ruleSet] = await listRecords(database, visaRuleSetsTable);
  return countryCodes.map((countryCode) =>
    createItem('visas', {
      isStored: findBestRule(ruleSet?.rules ?? [], passportCountries, countryCode) !== null,
      isUnavailable: ruleSet !== undefined,
    }),
  );
}

async function listWeatherItems(database: LocalDatabase, plan: TripPlan): Promise<OfflineItem[]> {
  const record = await findRecord(database, tripWeatherTable, plan.trip.id);
  return listWeatherCities(plan).map((city) => {
    const weather = findCityWeather(record?.cities, city);
    return createItem('weather', {
      isStored: Boolean(weather?.fetchedAt),
      isUnavailable: weather !== undefined,
    });
  });
}

/** A rate exists only for a day that has begun and has an expense in a foreign currency. */
async function listRateItems(
  database: LocalDatabase,
  { trip }: TripPlan,
  { homeCurrency }: Profile,
): Promise<OfflineItem[]> {
  const expenses = await listRecords(
    database,
    expensesTable,
    Q.where('tripId', trip.id),
    Q.where('currency', Q.notEq(homeCurrency)),
    Q.where('date', Q.lte(getDeviceDate(database.clock.now()))),
  );
  const rates = await listRecords(
    database,
    exchangeRatesTable,
    Q.where('homeCurrency', homeCurrency),
    Q.where('date', Q.oneOf(uniq(expenses.map(({ date }) => date)))),
  );
  return uniqBy(expenses, ({ date, currency }) => date + currency).map((expense) => {
    const rate = rates.find(({ date, currency }) => date === expense.date && currency === expense.currency);
    return createItem('rates', { isStored: Boolean(rate?.rateToHome), isUnavailable: rate !== undefined });
  });
}

/** The items that arrive with a sync, and the bundled emergency numbers. */
export async function fetchSyncedItems(database: LocalDatabase, plan: TripPlan): Promise<OfflineItem[]> {
  const [profile] = await listRecords(database, profilesTable);
  if (!profile) return [];
  const countryCodes = uniq(listTripCities(plan).map(({ countryCode }) => countryCode));
  const itemLists = await Promise.all([
    listVisaItems(database, countryCodes, profile),
    listWeatherItems(database, plan),
    listRateItems(database, plan, profile),
  ]);
  const emergencyItems = countryCodes.map((countryCode) =>
    createItem('emergency', { isStored: listEmergencyNumbers(countryCode).length > 0, isUnavailable: true }),
  );
  return [...itemLists.flat(), ...emergencyItems];
}
