import type { Session } from '@business-travel/domain/auth';
import { addDays, type IsoDate } from '@business-travel/domain/time';
import { segmentsTable, tripsTable, type TripPlan } from '@business-travel/domain/trips';
import type { ServerContext } from '@business-travel/server/src/context';
import {
  buildFlight,
  buildHotel,
  buildLocalDraft,
  buildMeeting,
  buildSegment,
  buildTrip,
  getCity,
} from '../builders/trips';
import { seedRecords } from './users';

export type DemoPlans = Record<'montevideo' | 'helsinki' | 'tokyo' | 'lisbon', TripPlan>;

/** Returns the date that is `dayOffset` days from today. */
type GetDate = (dayOffset: number) => IsoDate;

function buildMontevideoPlan(getDate: GetDate): TripPlan {
  const trip = buildTrip({
    cityName: 'Montevideo',
    purpose: 'Client visit',
    startDate: getDate(-2),
    endDate: getDate(3),
  });
  const booking = { confirmationCode: 'X7Q2LM', seat: '14C' };
  const segments = [
    {
      ...buildFlight(trip, {
        ...booking,
        designator: 'IB 161',
        from: `MAD ${getDate(-2)} 23:55`,
        to: `MVD ${getDate(-1)} 08:40`,
      }),
      depTerminal: '4S',
    },
    buildHotel(trip, {
      title: 'Hotel Plaza Matriz',
      from: getDate(-1),
      to: getDate(3),
      confirmationCode: '84KQ21',
      phoneNumber: '+598 2000 0000',
      priceMinorUnits: 64_800,
      priceCurrency: 'USD',
      start: { address: 'Plaza Independencia 759', coordinates: { lat: -34.9059, lng: -56.2005 } },
    }),
    buildMeeting(trip, {
      from: `${getDate(0)} 10:00`,
      to: `${getDate(0)} 12:00`,
      start: { address: 'Avenida 18 de Julio 1360', coordinates: { lat: -34.9058, lng: -56.1862 } },
    }),
    buildMeeting(trip, {
      title: 'Port logistics workshop',
      from: `${getDate(1)} 09:30`,
      to: `${getDate(1)} 12:30`,
      notes: 'Bring a passport for the visitor badge.',
      start: { address: 'Rambla 25 de Agosto de 1825 160', coordinates: { lat: -34.9049, lng: -56.2128 } },
    }),
    {
      ...buildFlight(trip, {
        ...booking,
        designator: 'IB 162',
        from: `MVD ${getDate(3)} 14:05`,
        to: `MAD ${getDate(4)} 06:00`,
      }),
      arrTerminal: '4S',
    },
  ];
  return { trip, segments };
}

function buildHelsinkiPlan(getDate: GetDate): TripPlan {
  const trip = buildTrip({
    cityName: 'Helsinki',
    title: 'Helsinki summit',
    purpose: 'Conference',
    startDate: getDate(21),
    endDate: getDate(24),
  });
  const confirmationCode = 'P4TT9Z';
  const train = buildLocalDraft('rail', {
    title: 'IC 23',
    cityName: 'Helsinki',
    from: `${getDate(23)} 09:24`,
    to: `${getDate(23)} 10:58`,
    start: { name: 'Helsinki' },
    end: { name: 'Tampere', city: getCity('Tampere') },
  });
  const car = buildLocalDraft('car', {
    title: 'Nordic Car Hire',
    cityName: 'Tampere',
    from: `${getDate(23)} 11:30`,
    to: `${getDate(24)} 14:30`,
    start: { name: 'Tampere station' },
    end: { name: 'Helsinki Airport', city: getCity('Helsinki') },
  });
  const segments = [
    buildFlight(trip, {
      confirmationCode,
      designator: 'LH 1121',
      from: `MAD ${getDate(21)} 08:30`,
      to: `FRA ${getDate(21)} 11:10`,
    }),
    buildFlight(trip, {
      confirmationCode,
      designator: 'LH 850',
      from: `FRA ${getDate(21)} 13:35`,
      to: `HEL ${getDate(21)} 17:00`,
    }),
    buildHotel(trip, { title: 'Hotel Esplanadi', to: getDate(23) }),
    buildMeeting(trip, {
      title: 'Keynote',
      from: `${getDate(22)} 16:00`,
      to: `${getDate(22)} 17:00`,
      start: { name: 'Finlandia Hall' },
    }),
    buildSegment(trip, train),
    buildSegment(trip, car),
    buildFlight(trip, {
      confirmationCode: 'K8RD2A',
      designator: 'AY 1661',
      from: `HEL ${getDate(24)} 17:00`,
      to: `MAD ${getDate(24)} 20:25`,
    }),
  ];
  return { trip, segments };
}

function buildLisbonPlan(getDate: GetDate): TripPlan {
  const trip = buildTrip({
    cityName: 'Lisbon',
    title: 'Lisbon sales kick-off',
    startDate: getDate(-30),
    endDate: getDate(-28),
  });
  const segments = [
    buildFlight(trip, {
      designator: 'TP 1011',
      from: `MAD ${getDate(-30)} 09:50`,
      to: `LIS ${getDate(-30)} 10:15`,
    }),
    buildHotel(trip, { title: 'Hotel do Miradouro' }),
    buildFlight(trip, {
      designator: 'TP 1018',
      from: `LIS ${getDate(-28)} 17:45`,
      to: `MAD ${getDate(-28)} 20:05`,
    }),
  ];
  return { trip, segments };
}

export function buildDemoPlans(today: IsoDate): DemoPlans {
  const getDate: GetDate = (dayOffset) => addDays(today, dayOffset);
  return {
    montevideo: buildMontevideoPlan(getDate),
    helsinki: buildHelsinkiPlan(getDate),
    tokyo: {
      trip: buildTrip({
        cityName: 'Tokyo',
        title: 'Tokyo board meeting',
        startDate: getDate(52),
        endDate: getDate(55),
      }),
      segments: [],
    },
    lisbon: buildLisbonPlan(getDate),
  };
}

export async function seedTripPlans(
  context: ServerContext,
  user: Pick<Session, 'userId'>,
  plans: TripPlan[],
): Promise<void> {
  await seedRecords(
    context,
    user,
    tripsTable,
    plans.map(({ trip }) => trip),
  );
  await seedRecords(
    context,
    user,
    segmentsTable,
    plans.flatMap(({ segments }) => segments),
  );
}
