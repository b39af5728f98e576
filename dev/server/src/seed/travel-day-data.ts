import {
  addDays,
  getLocalDate,
  getLocalTime,
  getZonedTime,
  HOUR_MS,
  MINUTE_MS,
  type Instant,
  type IsoDate,
} from '@business-travel/domain/time';
import type { TripPlan } from '@business-travel/domain/trips';
import type { VisaRequirement, VisaRule } from '@business-travel/domain/visas';
import type { ServerContext } from '@business-travel/server/src/context';
import { trackFlights } from '@business-travel/server/src/features/flights';
import { publishVisaRules } from '@business-travel/server/src/features/visas';
import { refreshWaits } from '@business-travel/server/src/features/waits';
import { refreshTripWeather } from '@business-travel/server/src/features/weather';
import { buildFlight, buildHotel, buildTrip } from '../builders/trips';
import type { DemoData } from './demo-data';
import { seedTripPlans } from './trips';

/** Sample values for the demo accounts' Spanish passports. */
const SAMPLE_VISA_RULES: [
  destinationCountry: string,
  requirement: VisaRequirement,
  maxStayDays: number | null,
][] = [
  ['DE', 'free', null],
  ['DZ', 'required', null],
  ['EG', 'on_arrival', 30],
  ['FI', 'free', null],
  ['FR', 'free', null],
  ['GB', 'eta', 180],
  ['IN', 'e_visa', 30],
  ['JP', 'free', 90],
  ['PT', 'free', null],
  ['US', 'eta', 90],
  ['UY', 'free', 90],
];

function buildVisaRules(checkedAt: IsoDate): VisaRule[] {
  return SAMPLE_VISA_RULES.map(([destinationCountry, requirement, maxStayDays]) => ({
    passportCountry: 'ES',
    destinationCountry,
    requirement,
    maxStayDays,
    checkedAt,
  }));
}

/** Departs in five to six hours, with a tight connection and a last night without a hotel. */
function buildNewYorkPlan(now: Instant): TripPlan {
  const departureAt = Math.ceil(now / HOUR_MS) * HOUR_MS + 5 * HOUR_MS;
  function formatLocalTime(offsetMin: number, timeZone: string): string {
    const time = getZonedTime(departureAt + offsetMin * MINUTE_MS, timeZone);
    return `${getLocalDate(time)} ${getLocalTime(time)}`;
  }
  const departure = formatLocalTime(0, 'Europe/Madrid');
  const arrival = formatLocalTime(740, 'America/New_York');
  const [startDate, arrivalDate] = [departure.slice(0, 10), arrival.slice(0, 10)];
  const endDate = addDays(arrivalDate, 3);
  const trip = buildTrip({ cityName: 'New York', title: 'New York investor day', startDate, endDate });
  const confirmationCode = 'R5WN8C';
  const segments = [
    {
      ...buildFlight(trip, {
        confirmationCode,
        seat: '8D',
        designator: 'LH 1113',
        from: `MAD ${departure}`,
        to: `FRA ${formatLocalTime(160, 'Europe/Berlin')}`,
      }),
      depTerminal: '2',
    },
    buildFlight(trip, {
      confirmationCode,
      seat: '21A',
      designator: 'LH 404',
      from: `FRA ${formatLocalTime(220, 'Europe/Berlin')}`,
      to: `JFK ${arrival}`,
    }),
    buildHotel(trip, {
      title: 'Hudson Yards Suites',
      from: arrivalDate,
      to: addDays(arrivalDate, 2),
      start: { address: '450 West 33rd Street', coordinates: { lat: 40.7534, lng: -73.9992 } },
    }),
    buildFlight(trip, {
      designator: 'IB 212',
      from: `JFK ${endDate} 17:00`,
      to: `MAD ${addDays(endDate, 1)} 06:15`,
    }),
  ];
  return { trip, segments };
}

/** The traveller is in the middle of a trip, so the manager gets the one that starts today. */
export async function seedTravelDayData(
  context: ServerContext,
  { traveller, manager, plans, today }: DemoData,
): Promise<void> {
  const now = context.adapters.clock.now();
  const newYorkPlan = buildNewYorkPlan(now);
  await seedTripPlans(context, manager, [newYorkPlan]);

  await context.database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('visaRules')
      .values(buildVisaRules(addDays(today, -17)))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await publishVisaRules(transaction, [traveller.userId, manager.userId], now);
  });
  for (const { userId } of [traveller, manager]) await trackFlights(context, userId);
  for (const { trip } of Object.values(plans)) await refreshTripWeather(context, traveller.userId, trip.id);
  await refreshTripWeather(context, manager.userId, newYorkPlan.trip.id);
  await refreshWaits(context, 'MAD');
}
