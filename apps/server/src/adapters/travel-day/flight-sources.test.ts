import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { findBookedFlight } from '@business-travel/domain/flights';
import { startLoopbackServer } from '@business-travel/test/loopback-server';
import { describe, expect, it } from 'vitest';
import { createAeroApiSource } from './aeroapi-source';
import { createAeroDataBoxSource } from './aerodatabox-source';

const booking = findBookedFlight(
  buildFlight(buildTrip(), {
    designator: 'LH 400',
    from: 'FRA 2027-03-15 00:30',
    to: 'JFK 2027-03-15 04:10',
  }),
);

async function startSource(createSource, body, now = '2027-03-14T20:00Z') {
  const { url, requests } = await startLoopbackServer(() => Response.json(body));
  const options = {
    baseUrl: url,
    operatorContact: 'operator@example.com',
    clock: { now: () => Date.parse(now) },
  };
  return { requests, source: createSource(options, 'test-key') };
}

describe('AeroAPI', () => {
  const row = {
    fa_flight_id: 'DLH400-1',
    cancelled: false,
    diverted: false,
    origin: { code_iata: 'FRA' },
    destination: { code_iata: 'JFK' },
    scheduled_out: '2027-03-14T23:30:00Z',
    gate_origin: 'Z50',
  };

  async function fetchInfo(flights) {
    const { source } = await startSource(createAeroApiSource, { flights });
    return (await source.fetchFlight(booking))?.info;
  }

  it('asks for LH 400 as Lufthansa, not as its cargo arm', async () => {
    const { source, requests } = await startSource(createAeroApiSource, { flights: [] });

    await source.fetchFlight(booking);

    expect(new URL(requests[0].url).pathname).toBe('/flights/DLH400');
  });

  it('selects the leg by its local date', async () => {
    const nextDayRow = {
      ...row,
      fa_flight_id: 'DLH400-2',
      scheduled_out: '2027-03-15T23:30:00Z',
      gate_origin: 'A1',
    };

    expect((await fetchInfo([nextDayRow, row])).departure.gate).toBe('Z50');
  });

  it.each([
    [{ estimated_out: '2027-03-14T23:44:00Z' }, 'scheduled'],
    [{ estimated_out: '2027-03-14T23:45:00Z' }, 'delayed'],
    [{ actual_out: '2027-03-14T23:31:00Z' }, 'departed'],
    [{ actual_on: '2027-03-15T08:00:00Z' }, 'landed'],
    [{ cancelled: true }, 'cancelled'],
  ])('reads %o as %s', async (fields, expected) => {
    expect((await fetchInfo([{ ...row, ...fields }])).status).toBe(expected);
  });

  it('reads a diversion from its second row', async () => {
    const flownRow = { ...row, destination: { code_iata: 'BOS' }, actual_on: '2027-03-15T07:40:00Z' };

    expect(await fetchInfo([flownRow, { ...row, diverted: true }])).toMatchObject({
      status: 'diverted',
      diversionAirport: 'BOS',
      hasLanded: true,
    });
  });

  it('uses the timetable more than two days ahead', async () => {
    const scheduled = [
      {
        ident_iata: 'LH400',
        actual_ident_iata: 'UA961',
        origin_iata: 'FRA',
        destination_iata: 'JFK',
        scheduled_out: row.scheduled_out,
      },
    ];
    const { source } = await startSource(createAeroApiSource, { scheduled }, '2027-02-01T00:00Z');

    expect(await source.searchFlights(booking)).toMatchObject([
      { info: { isLive: false, operatingCarrierCode: 'UA' } },
    ]);
  });

  it('reads a position', async () => {
    const reply = {
      ident: 'DLH400',
      last_position: { latitude: 54.2, longitude: -30.5, timestamp: '2027-03-15T03:00:00Z' },
    };
    const { source } = await startSource(createAeroApiSource, reply);

    expect(await source.fetchPosition(booking, 'DLH400-1')).toMatchObject({
      callsign: 'DLH400',
      latitude: 54.2,
      longitude: -30.5,
    });
  });
});

describe('AeroDataBox', () => {
  const departure = {
    airport: { iata: 'FRA' },
    scheduledTime: { utc: '2027-03-14 23:30Z', local: '2027-03-15 00:30+01:00' },
    quality: ['Basic'],
  };
  const row = { status: 'Expected', departure, arrival: { airport: { iata: 'JFK' } } };

  async function fetchFlight(rows) {
    return (await startSource(createAeroDataBoxSource, rows)).source.fetchFlight(booking);
  }

  it.each([
    ['GateClosed', 'boarding'],
    ['Approaching', 'departed'],
    ['Arrived', 'landed'],
    ['Canceled', 'cancelled'],
    ['NewValue', 'scheduled'],
  ])('reads %s as %s', async (status, expected) => {
    expect((await fetchFlight([{ ...row, status }])).info.status).toBe(expected);
  });

  it('skips a cancelled row that another row replaces', async () => {
    expect((await fetchFlight([{ ...row, status: 'Canceled' }, row])).info.status).toBe('scheduled');
  });

  it('marks CanceledUncertain as uncertain', async () => {
    expect((await fetchFlight([{ ...row, status: 'CanceledUncertain' }])).isStatusUncertain).toBe(true);
  });

  it('does not treat the timetable as live data', async () => {
    expect((await fetchFlight([row])).info.isLive).toBe(false);
  });

  it('reads a position time without a zone as UTC', async () => {
    const { source } = await startSource(createAeroDataBoxSource, [
      { ...row, location: { lat: 54.2, lon: -30.5, reportedAtUtc: '2027-03-15 03:00' } },
    ]);

    expect((await source.fetchPosition(booking, null)).reportedAt).toBe(Date.parse('2027-03-15T03:00Z'));
  });
});
