import { describe, expect, it } from 'vitest';
import { parseInput } from './fixtures';

const ROUND_TRIP = `Booking reference: X7Q2LM
Flight LH 230
Departure: Frankfurt (FRA), 21 June 2027 09:00
Arrival: Rome (FCO), 21 June 2027 10:50
Flight LH 235
Departure: Rome (FCO), 24 June 2027 18:00
Arrival: Frankfurt (FRA), 24 June 2027 19:55`;
const STAY = `Albergo Monti
Via Urbana 40, 00184 Roma
Hotel confirmation number: 48201937
Check-in: 21 June 2027
Check-out: 24 June 2027`;

/** The flight numbers and names of the segments that a mail with `opening` cancels. */
async function listCancelledNames(opening, itinerary = ROUND_TRIP) {
  const { segments } = await parseInput(`${opening}\n${itinerary}`);
  if (segments.length < 2) throw new Error(`opening (${opening}) gave ${segments.length} segments`);
  return segments
    .filter(({ isCancelled }) => isCancelled)
    .map(({ flightNumber, name }) => flightNumber ?? name);
}

describe('the opening of a mail', () => {
  it.each([
    'Your flights will not operate.',
    'Booking X7Q2LM - Cancelled',
    'Your trip\nDear Ann,\nBooking status: Cancelled',
    'Your trip\nDear Ann,\nI have gone ahead and cancelled everything.',
    'Your refund is on its way',
    'Cancellation\nDear Ann,\nYour flights will be cancelled due to a strike.',
    'Order AB1234 has been cancelled.',
    'Your booking has been cancelled, and only the taxes are refunded.',
    'Your booking has been cancelled, so call us if you have questions.',
    'Your trip from Frankfurt to Rome on 21 June 2027 has been cancelled.',
    'Without payment, your booking has been cancelled.',
    'Ihre Buchungsnummer\nWir müssen Ihre Reise leider annullieren.',
    'Бронирование\nМы вынуждены отменить вашу поездку.',
    'ご予約の取消を受け付けました。',
  ])('cancels every leg with %j', async (opening) => {
    expect(await listCancelledNames(opening)).toEqual(['230', '235']);
  });

  it.each([
    'If your flight is cancelled, we will refund you.',
    'Your trip\nOnce your flight has been cancelled, you get a credit.',
    'Your trip\nDear Ann,\nTickets cancelled within 24 hours are refunded.',
    'Your trip\nDear Ann,\nYour flight has not been cancelled.',
    'Your trip with free cancellation',
    'Your booking is confirmed\nCancellation and refund',
    'Your seat on flight LH 230 has been cancelled\nWe have refunded EUR 20.',
    'Your trip\nYour city tour has been cancelled. Your flights are not affected.',
    'Your flights\nYour chauffeur has been cancelled.',
    'Pay today to avoid cancellation',
    'Flight LH 228 was cancelled.',
    'Your return flight was cancelled and we have rebooked you.',
    'Partial cancellation',
    'For a refund\nFrom: Air <air@example.com>\nSubject: Your trip',
  ])('cancels nothing with %j', async (opening) => {
    expect(await listCancelledNames(opening)).toEqual([]);
  });

  it.each([
    'Flight LH 235 has been cancelled.',
    'Your return flight has been cancelled.',
    'Your flight from Rome to Frankfurt has been cancelled. The rest is unchanged.',
    'The leg on 24 June 2027 has been cancelled.',
    'Leg 2 has been cancelled.',
    'We have cancelled your return flight (no fee). Your outbound flight is confirmed.',
    'We have cancelled only the flight on 24 June 2027.',
    'A flight has been cancelled, but your outbound flight is not affected.',
  ])('cancels one leg with %j', async (opening) => {
    expect(await listCancelledNames(opening)).toEqual(['235']);
  });

  it.each([
    ['Your stay has been cancelled.', ['Albergo Monti']],
    ['You cancelled one item of your Rome trip.', []],
    ['I have cancelled the first night of your stay.', []],
    ['Your flights have been cancelled.', ['230', '235']],
    ['Your flights and Albergo Monti have been cancelled.', ['230', 'Albergo Monti', '235']],
    ['Your trip has been cancelled.', ['230', 'Albergo Monti', '235']],
  ])('cancels the part of a package that %j names', async (opening, expectedNames) => {
    expect(await listCancelledNames(opening, `${ROUND_TRIP}\n${STAY}`)).toEqual(expectedNames);
  });
});

describe("a cancellation with the agency's code", () => {
  it('also cancels the bookings that have their own codes', async () => {
    const itinerary = `Agency reference: TR461574\nICE 154, 20 June 2027, Köln Hbf 09:10 - Leipzig Hbf 13:40\n${STAY}`;

    expect(await listCancelledNames('Order TR461574 has been cancelled.', itinerary)).toEqual([
      'ICE 154',
      'Albergo Monti',
    ]);
  });
});

describe('a cancellation that fits several bookings', () => {
  it('cancels none of them', async () => {
    const secondStay =
      'Hotel Ambra\nHotel confirmation number: 77120456\nCheck-in: 24 June 2027\nCheck-out: 25 June 2027';

    expect(
      await listCancelledNames('Your stay has been cancelled.', `${ROUND_TRIP}\n${STAY}\n${secondStay}`),
    ).toEqual([]);
  });
});

describe('a status between two legs', () => {
  it('applies to the legs below it as the heading of a section', async () => {
    const itinerary = ROUND_TRIP.replace('Flight LH 235', 'Cancelled services\n$&');

    expect(await listCancelledNames('Your trip', itinerary)).toEqual(['235']);
  });

  it('ends at the heading of the remaining legs', async () => {
    const itinerary = ROUND_TRIP.replace('Flight LH 230', 'Cancelled flight\n$&').replace(
      'Flight LH 235',
      'Your remaining flight\n$&',
    );

    expect(await listCancelledNames('A flight has been cancelled', itinerary)).toEqual(['230']);
  });

  it.each(['Meal: cancelled', 'Seat - refunded'])('applies to no leg as %j', async (status) => {
    const itinerary = ROUND_TRIP.replace('Flight LH 235', `${status}\n$&`);

    expect(await listCancelledNames('Your trip', itinerary)).toEqual([]);
  });

  it('applies to the next leg as a heading', async () => {
    const itinerary = ROUND_TRIP.replace('Flight LH 235', 'Ticket 2 - cancelled\n$&');

    expect(await listCancelledNames('Your trip', itinerary)).toEqual(['235']);
  });

  it('applies to the previous leg if the next one starts with its number', async () => {
    const itinerary = ROUND_TRIP.replace('Flight LH 235', 'CANCELLED\n2) $&');

    expect(await listCancelledNames('Your trip', itinerary)).toEqual(['230']);
  });

  it('applies as a heading only to the type that it names', async () => {
    const itinerary = ROUND_TRIP.replace('Flight LH 235', `Cancelled hotel\n${STAY}\n$&`);

    expect(await listCancelledNames('Your trip', itinerary)).toEqual(['Albergo Monti']);
  });

  it('applies to the previous leg if each leg ends with one', async () => {
    const itinerary = `${ROUND_TRIP.replace('Flight LH 235', 'Status: Cancelled\n$&')}\nStatus: Confirmed`;

    expect(await listCancelledNames('Your trip', itinerary)).toEqual(['230']);
  });

  it('applies to the next leg if each leg starts with one', async () => {
    const itinerary = ROUND_TRIP.replace('Flight LH 235', 'Status: Cancelled\n$&');

    expect(await listCancelledNames('Your trip\nStatus: Confirmed', itinerary)).toEqual(['235']);
  });
});

describe('a mail without an itinerary', () => {
  it('gives the code of the booking that it cancels', async () => {
    const { cancelledBooking } = await parseInput('Your booking X7Q2LM has been cancelled.');

    expect(cancelledBooking?.codes).toEqual(['X7Q2LM']);
  });

  it.each([
    'Thank you for your payment.',
    'Your seat has been cancelled.',
    'Your return flight has been cancelled.',
    'Flight LH 235 has been cancelled.',
    'Your flight was cancelled and we have rebooked you.',
  ])('gives no code with %j', async (sentence) => {
    const { cancelledBooking } = await parseInput(`Booking reference: X7Q2LM\n${sentence}`);

    expect(cancelledBooking).toBeUndefined();
  });
});
