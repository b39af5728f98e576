import { describe, expect, it } from 'vitest';
import { buildPdf } from './builders';
import { parseInput, parseSegments } from './fixtures';

const OUTBOUND = {
  flightNumber: '400',
  depAirport: 'FRA',
  startLocal: '2027-03-15T10:50',
  endLocal: '2027-03-15T14:40',
};
const INBOUND = {
  flightNumber: '401',
  depAirport: 'JFK',
  startLocal: '2027-03-19T16:50',
  endLocal: '2027-03-20T05:20',
};

describe('a PDF', () => {
  it('gives the rows of a table that is drawn column by column', async () => {
    const pdf = await buildPdf([
      ['Flight', 'LH 400', 'LH 401'],
      ['Date', '15 March 2027', '19 March 2027'],
      ['Departure', '10:50 Frankfurt (FRA)', '16:50 New York (JFK)'],
      ['Arrival', '14:40 New York (JFK)', '05:20 Frankfurt (FRA)'],
    ]);

    expect(await parseSegments(pdf)).toMatchObject([OUTBOUND, INBOUND]);
  });

  it('gives the flights of side-by-side panels', async () => {
    const pdf = await buildPdf([
      [
        'Flight LH 400',
        '15 March 2027',
        'Departure 10:50',
        'Frankfurt (FRA)',
        'Arrival 14:40',
        'New York (JFK)',
      ],
      [
        'Flight LH 401',
        '19 March 2027',
        'Departure 16:50',
        'New York (JFK)',
        'Arrival 05:20',
        'Frankfurt (FRA)',
      ],
    ]);

    expect(await parseSegments(pdf)).toMatchObject([OUTBOUND, INBOUND]);
  });

  it('keeps a time with the "PM" that wraps below it', async () => {
    const pdf = await buildPdf([
      ['Flight LH 401', 'Lufthansa'],
      ['JFK - FRA'],
      ['Mar 19, 2027 4:50', 'PM'],
      ['Mar 20, 2027 5:20', 'AM'],
    ]);

    expect(await parseSegments(pdf)).toMatchObject([INBOUND]);
  });

  it('keeps a row together whose wrapped cell is centred vertically', async () => {
    const pdf = await buildPdf(
      [
        ['', '10:50 Frankfurt'],
        ['14:40 New York', '', 'Kennedy'],
      ],
      { lineHeight: 6 },
    );

    expect((await parseInput(pdf)).text).toBe('10:50 Frankfurt\t14:40 New York\nKennedy');
  });
});
