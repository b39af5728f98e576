import { randomUUID } from 'node:crypto';
import { createPendingImport, type ParsedImport } from '@business-travel/domain/imports';
import { addDays, type IsoDate } from '@business-travel/domain/time';
import type { SegmentDraft } from '@business-travel/domain/trips';
import { buildFlightDraft } from './trips';

export function buildParsedImport(drafts: SegmentDraft[], fields: Partial<ParsedImport> = {}): ParsedImport {
  return {
    ...createPendingImport('paste', Date.UTC(2027, 2, 1)),
    id: randomUUID(),
    updatedAt: Date.UTC(2020, 0, 1),
    state: 'parsed',
    segments: drafts.map((draft) => ({ id: randomUUID(), draft, decision: 'undecided' })),
    ...fields,
  };
}

/** A flight on 4 July or on 7 April. */
export function buildAmbiguousImport(fields: Partial<ParsedImport> = {}): ParsedImport {
  const draft = buildFlightDraft({ from: 'FRA 2027-07-04 10:50', to: 'JFK 2027-07-04 13:40' });
  const swappedDraft = buildFlightDraft({ from: 'FRA 2027-04-07 10:50', to: 'JFK 2027-04-07 13:40' });
  return buildParsedImport([], {
    originalText:
      'Flight LH 401, 04/07/2027\nDeparture: 10:50 Frankfurt (FRA)\nArrival: 13:40 New York (JFK)',
    segments: [{ id: randomUUID(), draft, swappedDraft, decision: 'undecided' }],
    ...fields,
  });
}

/** An agency's confirmation of two flights and a hotel. */
export function buildConfirmationText(startDate: IsoDate): string {
  const endDate = addDays(startDate, 2);
  return `Your trip to Munich is confirmed

Airline booking reference: M4XK7T

Flight LH 1801, ${startDate}
Departure: 12:10 Madrid (MAD), Terminal 2
Arrival: 14:45 Munich (MUC), Terminal 2
Seat: 8C

Hotel am Isartor
Baaderstraße 2, 80469 München
Hotel confirmation number: 48201937
Check-in: ${startDate}
Check-out: ${endDate}

Flight LH 1806, ${endDate}
Departure: 19:25 Munich (MUC), Terminal 2
Arrival: 22:10 Madrid (MAD), Terminal 2
Seat: 9D`;
}
