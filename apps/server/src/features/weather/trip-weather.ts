import { tripsTable } from '@business-travel/domain/trips';
import { listWeatherCities, tripWeatherTable, type CityWeather } from '@business-travel/domain/weather';
import type { ServerContext } from '../../context';
import { findRecord, lockUsers, saveRecord } from '../../sync';
import { findUnfinishedTripPlan } from '../trips';
import { fetchCityWeather } from './city-weather';

export async function refreshTripWeather(
  context: ServerContext,
  userId: string,
  tripId: string,
): Promise<void> {
  const { database, adapters } = context;
  const plan = await findUnfinishedTripPlan(database, userId, tripId, adapters.clock.now());
  if (!plan) return;

  const cities: CityWeather[] = [];
  for (const city of listWeatherCities(plan)) cities.push(await fetchCityWeather(context, city));

  await database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId]);
    if (!(await findRecord(transaction, tripsTable, userId, tripId))) return;
    await saveRecord(transaction, tripWeatherTable, userId, {
      id: tripId,
      tripId,
      cities,
      updatedAt: adapters.clock.now(),
    });
  });
}
