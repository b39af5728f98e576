import { buildStatusRecord } from '@business-travel/dev-server/src/builders/flights';
import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { findCheckInSite, findFlightKey, getCheckInState, getFlightStage, resolveFlight } from '.';
import { getLocalTime, HOUR_MS, MINUTE_MS } from '../time';

const trip = buildTrip();
const segment = buildFlight(trip, { from: 'JFK 2027-03-15 15:50', to: 'FRA 2027-03-16 05:20' });

function resolveLiveFlight(options) {
  return resolveFlight(segment, buildStatusRecord(segment, options));
}

describe('resolveFlight', () => {
  it('gives the estimated departure in local time', () => {
    expect(getLocalTime(resolveLiveFlight({ delayMin: 25 }).departure.expectedTime)).toBe('16:15');
  });

  it('ignores the record of a flight number that was edited since', () => {
    const record = buildStatusRecord(segment, { gate: 'B4' });

    expect(resolveFlight({ ...segment, flightNumber: '405' }, record).departure.gate).toBeNull();
  });

  it('moves an arrival without an estimate by the departure delay', () => {
    const record = buildStatusRecord(segment, { delayMin: 60 });
    record.info.arrival.estimatedAt = null;

    expect(getLocalTime(resolveFlight(segment, record).arrival.expectedTime)).toBe('06:20');
  });

  it('uses the new offset for a delay across a clock change', () => {
    const nightFlight = buildFlight(trip, { from: 'JFK 2027-03-14 01:30' });

    const flight = resolveFlight(nightFlight, buildStatusRecord(nightFlight, { delayMin: 60 }));

    expect(getLocalTime(flight.departure.expectedTime)).toBe('03:30');
  });

  it('does not report a through flight as landed at its intermediate stop', () => {
    const record = buildStatusRecord({ ...segment, arrAirport: 'DUB' }, { status: 'landed' });

    expect(resolveFlight(segment, record).status).toBe('departed');
  });
});

describe('findFlightKey', () => {
  it('gives a codeshare the key of its operating flight', () => {
    const codeshare = buildFlight(trip, {
      designator: 'UA 8841',
      operatingCarrierCode: 'LH',
      operatingFlightNumber: '401',
    });

    expect(findFlightKey(codeshare)).toBe('LH401/2027-03-15/JFK');
  });
});

describe('getFlightStage', () => {
  const now = segment.startAt + 5 * MINUTE_MS;

  it('follows the clock when the data is old', () => {
    expect(getFlightStage(resolveLiveFlight({ status: 'boarding', fetchedAt: now - HOUR_MS }), now)).toBe(
      'inAir',
    );
  });

  it('follows fresh data past the departure time', () => {
    expect(getFlightStage(resolveLiveFlight({ status: 'boarding', fetchedAt: now }), now)).toBe(
      'beforeDeparture',
    );
  });
});

describe('getCheckInState', () => {
  it.each([
    [30, 'pending'],
    [24, 'open'],
    [1.5, 'open'],
    [1, 'closed'],
  ])('%d hours before departure is %s', (hourCount, expected) => {
    expect(getCheckInState(resolveFlight(segment), segment.startAt - hourCount * HOUR_MS)).toBe(expected);
  });

  it('closes at the scheduled time of a delayed flight', () => {
    expect(getCheckInState(resolveLiveFlight({ delayMin: 180 }), segment.startAt)).toBe('closed');
  });
});

describe('findCheckInSite', () => {
  it.each([
    [
      "Lufthansa's page, not its cargo arm's, for LH 400",
      { designator: 'LH 400' },
      'https://www.lufthansa.com/us/en/online-check-in',
    ],
    ['the home page without a known check-in page', { designator: 'AY 16' }, 'https://www.finnair.com/'],
    [
      'the operating carrier of a codeshare',
      { designator: 'DL 9348', operatingCarrierCode: 'KL' },
      'https://www.klm.com/check-in',
    ],
    [
      'the marketing carrier for a regional operator',
      { designator: 'UA 5400', operatingCarrierCode: 'OO' },
      'https://www.united.com/en/us/checkin',
    ],
    ['nothing for an unlisted carrier', { designator: 'ZZ 1' }, undefined],
  ])('gives %s', (_title, options, expected) => {
    expect(findCheckInSite(resolveFlight(buildFlight(trip, options)))?.url).toBe(expected);
  });
});
