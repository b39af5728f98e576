import { describe, expect, it } from 'vitest';
import { parseInput } from './fixtures';

const STAY = 'Confirmation number: 48201937\nCheck-in: 21 June 2027\nCheck-out: 24 June 2027';
const DUTCH_STAY = 'Reserveringsnummer: 48201937\nInchecken: 21 juni 2027\nUitchecken: 24 juni 2027\n1 kamer';
const ADDRESS = 'Via Urbana 40, 00184 Roma';

async function parseHotel(heading, stay = STAY) {
  const { segments } = await parseInput(`${heading}\n${stay}`);
  if (segments.length !== 1) throw new Error(`heading (${heading}) gave ${segments.length} segments`);
  return segments[0];
}

describe('the address of a hotel', () => {
  it.each([
    ['a star rating above it', `4 stars\n${ADDRESS}`],
    ['a review score above it', `8.9 Superb (2417 reviews)\n${ADDRESS}`],
    ['a phone number above it', `Ph 39-06-5550-1200\n${ADDRESS}`],
    ['an unlabelled phone number after it', `${ADDRESS} · +39 06 5550 1200`],
    ['a labelled code after it', `${ADDRESS} - ref 48201937`],
    ['an unlabelled code below it', `${ADDRESS}\n7731SF004829`],
    ['a copy of it in the next column', `${ADDRESS}\t${ADDRESS}`],
  ])('excludes %s', async (_description, lines) => {
    expect((await parseHotel(`Hotel: Albergo Monti\n${lines}`)).address).toBe(ADDRESS);
  });
});

describe('the city of a hotel without an address', () => {
  it('is the town that ends its name, in a country with the language of the mail', async () => {
    expect((await parseHotel('Hotel: Pillows Zwolle', DUTCH_STAY)).startCity?.name).toBe('Zwolle');
  });

  it('is no town in a country with another language', async () => {
    expect((await parseHotel('Hotel: Casa Los Naranjos', DUTCH_STAY)).startCity).toBeUndefined();
  });

  it('is no town whose name occurs in several time zones', async () => {
    expect((await parseHotel('Hotel: Lakeview Inn Lancaster')).startCity).toBeUndefined();
  });

  it('is not its whole name', async () => {
    expect((await parseHotel('Hotel: The Berkeley')).startCity).toBeUndefined();
  });

  it("is not the guest's first name", async () => {
    expect((await parseHotel('Dear Charlotte,\nHotel: Albergo Monti')).startCity).toBeUndefined();
  });
});
