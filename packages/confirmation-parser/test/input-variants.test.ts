import { LOCALES } from '@business-travel/domain/locales';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { FIXTURE_NAMES, parseSegments, readFixture } from './fixtures';

/** JSON, Base64 and microdata are case-sensitive formats. */
const CASE_SENSITIVE_FIXTURE = /^(?:json-ld|microdata|mime|calendar)-/;

/** A name keeps the spelling of the input, so the comparison ignores letter case. */
function foldCase(segments) {
  return JSON.parse(JSON.stringify(segments), (_key, value) =>
    typeof value === 'string' ? value.toUpperCase() : value,
  );
}

describe.each(FIXTURE_NAMES.filter((name) => !CASE_SENSITIVE_FIXTURE.test(name)))('%s', (name) => {
  const { input, expected } = readFixture(name);

  it.each([
    ['upper case', input.toUpperCase()],
    ['lower case', input.toLowerCase()],
    ['CRLF line endings', input.replaceAll('\n', '\r\n')],
    ['non-breaking spaces', input.replace(/ (?![^<]*>)/g, '\u00a0')],
    ['UTF-16', Buffer.from(`\ufeff${input}`, 'utf16le')],
  ])('gives the same segments with %s', async (_description, variant) => {
    expect(foldCase(await parseSegments(variant))).toEqual(foldCase(expected));
  });
});

describe.each(['text-overnight-flight', 'fr-flight-return', 'gds-amadeus'])('the text %s', (name) => {
  const { input, expected } = readFixture(name);

  it.each([
    ['CR line endings', input.replaceAll('\n', '\r')],
    ['NEL line endings', input.replaceAll('\n', '\u0085')],
    ['a byte order mark', `\ufeff${input}`],
    ['Latin-1', Buffer.from(input, 'latin1')],
    ['quote marks', input.replace(/^/gm, '> > ')],
    ['terminal colour codes', input.replace(/.+/g, '\x1b[32m$&\x1b[0m')],
  ])('gives the same segments with %s', async (_description, variant) => {
    expect(await parseSegments(variant)).toEqual(expected);
  });
});

it('gives the same segments for a mail that was saved as UTF-16', async () => {
  const { input, expected } = readFixture('mime-car-company-named-by-the-sender');

  expect(await parseSegments(Buffer.from(`\ufeff${input}`, 'utf16le'))).toEqual(expected);
});

describe.each(['calendar-events-in-utc', 'mime-attached-forward-in-latin-1'])('the file %s', (name) => {
  const { input, expected } = readFixture(name);

  it.each([
    ['CR line endings', input.replaceAll('\n', '\r')],
    ['trailing spaces', input.replace(/(?<=.)$/gm, '  ')],
  ])('gives the same segments with %s', async (_description, variant) => {
    expect(await parseSegments(variant)).toEqual(expected);
  });
});

describe('date spellings', () => {
  const { input, expected } = readFixture('text-overnight-flight');

  it.each([
    '2027-04-07',
    '2027/4/7',
    '2027-Apr-07',
    '07.04.2027',
    '7.4.27',
    '07APR27',
    '07-Apr-2027',
    'April 7th, 2027',
    'Apr. 7',
    'Apr 7: outbound',
    '07.04.2027: outbound',
    'Day 2 - 7 April 2027',
    '7 April',
    'Wed 07/04/2027',
    'Wed 04/07/2027',
    'Wed 04.07.2027',
    'onsdag 7/4',
    '7:e april 2027',
    '7 de abril de 2027',
    'abril 7, 2027',
    '7 kwi 2027',
    '7 апреля 2027',
    '2027年4月7日',
    '2027년 4월 7일',
    '04.07(수)',
    '٧ أبريل ٢٠٢٧',
  ])('reads %s', async (spelling) => {
    expect(await parseSegments(input.replace('Wednesday, 7 April 2027', spelling))).toEqual(expected);
  });
});

describe('month names', () => {
  const DATES = range(1, 13).map((month) => `2028-${String(month).padStart(2, '0')}-21`);

  it.each(
    LOCALES.flatMap((locale) => [
      [locale, 'long'],
      [locale, 'medium'],
    ]),
  )('reads all months of %s in the %s format', async (locale, dateStyle) => {
    const format = new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' });

    const segments = await Promise.all(
      DATES.map((date) =>
        parseSegments(
          `Flight AI 883\n${format.format(new Date(date))}\n09:00 Delhi (DEL)\n11:10 Mumbai (BOM)`,
        ),
      ),
    );

    expect(segments.flat()).toMatchObject(DATES.map((date) => ({ startLocal: `${date}T09:00` })));
  });
});

describe('price spellings', () => {
  const input = 'Flight AI 883, 21 June 2027\n09:00 Delhi (DEL)\n11:10 Mumbai (BOM)';

  it.each(['INR 123,456.75', '₹1,23,456.75', '123.456,75 INR', '123 456,75 INR', '١٢٣٬٤٥٦٫٧٥ INR'])(
    'reads %s',
    async (spelling) => {
      expect(await parseSegments(`${input}\nTotal: ${spelling}`)).toMatchObject([
        { priceMinorUnits: 12_345_675, priceCurrency: 'INR' },
      ]);
    },
  );
});
