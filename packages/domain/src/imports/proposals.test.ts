import { buildParsedImport } from '@business-travel/dev-server/src/builders/imports';
import { buildFlightDraft, buildSegment, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { listProposals } from './proposals';

describe('listProposals', () => {
  const booking = { confirmationCode: 'X7Q2LM', from: 'JFK 2027-03-15 15:50', to: 'FRA 2027-03-16 05:20' };
  const storedSegment = {
    ...buildSegment(buildTrip(), buildFlightDraft(booking)),
    confirmationIssuedAt: Date.parse('2027-02-01'),
  };

  it.each([
    ['unchanged', 'the same leg', {}, '2027-02-01'],
    [
      'new',
      'another leg of the booking',
      { from: 'FRA 2027-03-19 10:50', to: 'JFK 2027-03-19 14:40' },
      '2027-02-01',
    ],
    ['changed', 'a later departure', { from: 'JFK 2027-03-15 16:15' }, '2027-02-10'],
    ['outdated', 'a change in an older mail', { from: 'JFK 2027-03-15 16:15' }, '2027-01-10'],
    ['cancelled', 'a cancellation', { isCancelled: true }, '2027-02-10'],
  ])('proposes "%s" for %s', (expectedKind, _description, changes, issuedOn) => {
    const parsedImport = buildParsedImport([buildFlightDraft({ ...booking, ...changes })], {
      issuedAt: Date.parse(issuedOn),
    });

    expect(listProposals(parsedImport, [storedSegment])).toMatchObject([{ kind: expectedKind }]);
  });
});
