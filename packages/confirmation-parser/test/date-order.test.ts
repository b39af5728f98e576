import { describe, expect, it } from 'vitest';
import { parseInput } from './fixtures';

function buildFlightText(date, footer = '') {
  return `Flight TK 1952, ${date}\nDeparture: 11:25 Amsterdam (AMS)\nArrival: 15:55 Istanbul (IST)\n${footer}`;
}

describe('a numeric date', () => {
  it('gives both readings when nothing settles the order of day and month', async () => {
    expect(await parseInput(buildFlightText('04/07/2027'))).toMatchObject({
      segments: [{ startLocal: '2027-07-04T11:25' }],
      swappedSegments: [{ startLocal: '2027-04-07T11:25' }],
    });
  });

  it('gives both readings in JSON-LD', async () => {
    const reservation = {
      '@type': 'TrainReservation',
      reservationFor: { departureStation: { name: 'Leeds' }, departureTime: '04-07-2027 11:25' },
    };

    const { swappedSegments } = await parseInput(
      `<script type="application/ld+json">${JSON.stringify(reservation)}</script>`,
    );

    expect(swappedSegments).toMatchObject([{ startLocal: '2027-04-07T11:25' }]);
  });

  it.each([
    ['a day above 12', buildFlightText('14/07/2027')],
    ['a weekday', buildFlightText('Sun 04/07/2027')],
    ['a reading in the past', buildFlightText('01/07/2027')],
    ['the currency', buildFlightText('04/07/2027', 'Total: £214.00')],
    ['the language', buildFlightText('04/07/2027', 'Référence de réservation : X7Q2LM')],
    ['an equal day and month', buildFlightText('07/07/2027')],
  ])('gives one reading when %s settles the order', async (_description, text) => {
    expect((await parseInput(text)).swappedSegments).toBeUndefined();
  });

  it('gives one reading when no booking has that date', async () => {
    const { swappedSegments } = await parseInput(buildFlightText('4 July 2027', 'Valid until 10/11/2027'));

    expect(swappedSegments).toBeUndefined();
  });
});
