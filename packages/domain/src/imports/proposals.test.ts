import { buildParsedImport } from '@business-travel/dev-server/src/builders/imports';
import {
  buildFlightDraft,
  buildLocalDraft,
  buildSegment,
  buildTrip,
} from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { EMPTY_ENDPOINT } from '../trips';
import { listChangedFields } from './changes';
import { listProposals } from './proposals';

function storeDrafts(drafts) {
  return drafts.map((draft) => ({
    ...buildSegment(buildTrip(), draft),
    confirmationIssuedAt: Date.parse('2027-02-01'),
  }));
}

function listKinds(importedDrafts, storedDrafts) {
  return listProposals(buildParsedImport(importedDrafts), storeDrafts(storedDrafts)).map(({ kind }) => kind);
}

describe('listProposals', () => {
  const booking = { confirmationCode: 'X7Q2LM', from: 'JFK 2027-03-15 15:50', to: 'FRA 2027-03-16 05:20' };
  const roundTheWorld = [
    ['LHR 2027-03-15 11:25', 'SIN 2027-03-16 08:30'],
    ['SIN 2027-03-18 07:10', 'SYD 2027-03-18 17:55'],
    ['SYD 2027-03-22 11:15', 'LAX 2027-03-22 07:00'],
    ['LAX 2027-03-22 10:00', 'JFK 2027-03-22 18:30'],
  ].map(([from, to]) => buildFlightDraft({ ...booking, from, to }));

  it.each([
    ['unchanged', 'the same leg', {}, '2027-02-01'],
    ['unchanged', 'the same leg without a code', { confirmationCode: null }, '2027-02-10'],
    [
      'new',
      'another leg of the booking',
      { from: 'FRA 2027-03-19 10:50', to: 'JFK 2027-03-19 14:40' },
      '2027-02-01',
    ],
    ['new', 'the same leg under another code', { confirmationCode: 'P4TT9Z' }, '2027-02-10'],
    ['changed', 'a later departure', { from: 'JFK 2027-03-15 16:15' }, '2027-02-10'],
    [
      'changed',
      'a later departure without a code',
      { from: 'JFK 2027-03-15 16:15', confirmationCode: null },
      '2027-02-10',
    ],
    ['changed', 'a new seat', { seat: '2A' }, '2027-02-10'],
    ['outdated', 'a change in an older mail', { from: 'JFK 2027-03-15 16:15' }, '2027-01-10'],
    ['cancelled', 'a cancellation', { isCancelled: true }, '2027-02-10'],
    [
      'cancelled',
      'a cancellation without airports',
      { isCancelled: true, start: EMPTY_ENDPOINT, end: EMPTY_ENDPOINT },
      '2027-02-10',
    ],
    [
      'unmatched',
      'the cancellation of another booking',
      { isCancelled: true, confirmationCode: 'P4TT9Z' },
      '2027-02-10',
    ],
  ])('proposes "%s" for %s', (expectedKind, _description, changes, issuedOn) => {
    const parsedImport = buildParsedImport([buildFlightDraft({ ...booking, ...changes })], {
      issuedAt: Date.parse(issuedOn),
    });

    expect(listProposals(parsedImport, storeDrafts([buildFlightDraft(booking)]))).toMatchObject([
      { kind: expectedKind },
    ]);
  });

  it('proposes four segments for four legs under one code', () => {
    expect(listKinds(roundTheWorld, [])).toEqual(['new', 'new', 'new', 'new']);
  });

  it('keeps four segments when those legs are imported again', () => {
    expect(listKinds(roundTheWorld, roundTheWorld)).toEqual([
      'unchanged',
      'unchanged',
      'unchanged',
      'unchanged',
    ]);
  });

  it('matches the nearer date when a booking flies one route twice', () => {
    const nextWeek = buildFlightDraft({
      ...booking,
      from: 'JFK 2027-03-22 15:50',
      to: 'FRA 2027-03-23 05:20',
    });

    expect(listKinds([nextWeek], [buildFlightDraft(booking), nextWeek])).toEqual(['unchanged']);
  });

  it('matches a hotel by a shortened name', () => {
    const stay = { confirmationCode: '84KQ21', from: '2027-03-16', to: '2027-03-19' };
    const cancellation = buildLocalDraft('hotel', { ...stay, title: 'HOTEL ADLER', isCancelled: true });

    expect(
      listKinds([cancellation], [buildLocalDraft('hotel', { ...stay, title: 'Hotel Adler Frankfurt' })]),
    ).toEqual(['cancelled']);
  });

  it.each([
    ['keeps the seat when the time changes', { from: 'JFK 2027-03-15 16:15' }, '14C'],
    ['drops the seat when the flight changes', { designator: 'LH 405' }, null],
  ])('%s', (_description, changes, expectedSeat) => {
    const parsedImport = buildParsedImport([buildFlightDraft({ ...booking, ...changes })]);

    const [proposal] = listProposals(
      parsedImport,
      storeDrafts([buildFlightDraft({ ...booking, seat: '14C' })]),
    );

    expect(proposal.draft.seat).toBe(expectedSeat);
  });
});

describe('listChangedFields', () => {
  it('lists each field that differs', () => {
    const current = buildFlightDraft({ designator: 'LH 405', from: 'JFK 2027-03-15 16:15', seat: '2A' });

    expect(listChangedFields(buildFlightDraft(), current)).toEqual(['flightNumber', 'start', 'seat']);
  });

  it('ignores letter case', () => {
    expect(listChangedFields(buildFlightDraft({ seat: '2a' }), buildFlightDraft({ seat: '2A' }))).toEqual([]);
  });
});
