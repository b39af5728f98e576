import { addDays } from '@business-travel/domain/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseInput } from './fixtures';

/** Each builds the text of one booking from its start and end dates. */
const BOOKING_BUILDERS = [
  (start, end) => `Hotel: Cortiina\nCheck-in: ${start}\nCheck-out: ${end}\nConfirmation number: 41654915`,
  (start, end) =>
    `Hotel: Hotel Beethoven\nLange Gasse 31, 1080 Wien\nTel: +43 1 5550 310\nCheck-in: ${start}\nCheck-out: ${end}\nBooking reference: 21910756`,
  (start, end) =>
    `Hotel: Sorell Seefeld\nArrival: ${start}\nDeparture: ${end}\nAddress: Lagerstrasse 9, 8004 Zürich\nConfirmation number: 64857472`,
  (start, end) =>
    `Car rental: Sixt\nPick-up: ${start} 14:00, Munich Airport\nDrop-off: ${end} 07:00\nBooking reference: 8577695369`,
  (start, end) =>
    `Car rental: Avis\nPick-up: ${start} 14:00, Hamburg Airport\nDrop-off: ${end} 07:00, Bremen Airport\nPhone: +49 40 5550 270\nConfirmation number: 5927982079`,
  (start) =>
    `Train: ICE 154\nDeparture: ${start} 09:10, Köln Hbf\nArrival: ${start} 13:40, Leipzig Hbf\nBooking reference: 309709692001`,
  (start) =>
    `Flight: LH 230\nDeparture: ${start} 09:00, Frankfurt (FRA)\nArrival: ${start} 10:50, Rome (FCO)\nBooking reference: X7Q2LM`,
];
const SIGNATURE = 'Kind regards\nNorthwind Travel\nTel: +44 20 5550 9999';

/** Each booking starts on the day on which the previous one ends. */
const itineraries = fc
  .shuffledSubarray(BOOKING_BUILDERS, { minLength: 2, maxLength: 4 })
  .map((builders) =>
    builders.map((buildBooking, index) =>
      buildBooking(addDays('2027-04-05', 2 * index), addDays('2027-04-07', 2 * index)),
    ),
  );

async function listCancelledIndexes(sections) {
  const { segments } = await parseInput(['Your itinerary', ...sections].join('\n'));
  return segments.flatMap(({ isCancelled }, index) => (isCancelled ? index : []));
}

describe('an itinerary', () => {
  it('gives each booking the fields that it has alone', async () => {
    const property = fc.asyncProperty(itineraries, async (bookings) => {
      const confirmations = await Promise.all(bookings.map(parseInput));

      const { segments } = await parseInput(['Your itinerary', ...bookings, SIGNATURE].join('\n'));

      expect(segments).toEqual(confirmations.map((confirmation) => confirmation.segments[0]));
    });

    await fc.assert(property, { seed: 3, numRuns: 200 });
  });

  it.each([
    ['a status below it', (booking) => `${booking}\nStatus: Cancelled`],
    ['a status before its heading', (booking) => `CANCELLED - ${booking}`],
    ['a status in brackets', (booking) => `[Cancelled] ${booking}`],
    ['a status after its heading', (booking) => booking.replace('\n', ' (cancelled)\n')],
    ['a banner above it', (booking) => `*** CANCELLED ***\n${booking}`],
    ['a section of its own', (booking) => `Cancelled services\n${booking}\nActive services`],
  ])('cancels only the booking with %s', async (_description, markCancelled) => {
    const property = fc.asyncProperty(itineraries, fc.nat(1), async (bookings, cancelledIndex) => {
      const markedBookings = bookings.with(cancelledIndex, markCancelled(bookings[cancelledIndex]));

      expect(await listCancelledIndexes(markedBookings)).toEqual([cancelledIndex]);
    });

    await fc.assert(property, { seed: 3, numRuns: 50 });
  });

  it.each([
    ['name', (booking) => booking.match(/: (.+)/)[1]],
    ['code', (booking) => `booking ${booking.split(' ').at(-1)}`],
  ])('cancels only the booking whose %s the opening has', async (_description, identifyBooking) => {
    const property = fc.asyncProperty(itineraries, fc.nat(1), async (bookings, cancelledIndex) => {
      const opening = `Dear Ann,\nI have cancelled ${identifyBooking(bookings[cancelledIndex])}.\nAgency reference: TR461574`;

      expect(await listCancelledIndexes([opening, ...bookings])).toEqual([cancelledIndex]);
    });

    await fc.assert(property, { seed: 3, numRuns: 50 });
  });
});
