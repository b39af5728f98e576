import { readdirSync, readFileSync } from 'node:fs';
import { SegmentDraftSchema } from '@business-travel/domain/trips';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { convertToDraft, parseConfirmation, RejectedInputError } from '.';

const RECEIVED_ON = '2027-03-01';
const fixturesDirectory = new URL('../fixtures/', import.meta.url);
const fixtureNames = readdirSync(fixturesDirectory);

function readFixture(name) {
  const directory = new URL(`${name}/`, fixturesDirectory);
  const inputName = readdirSync(directory).find((fileName) => fileName.startsWith('input.'));
  return {
    input: readFileSync(new URL(inputName, directory), 'utf8'),
    expected: JSON.parse(readFileSync(new URL('expected.json', directory), 'utf8')),
  };
}

function formatCity(city) {
  return city && `${city.name}, ${city.timeZone}`;
}

async function parseSegments(input) {
  const { segments } = await parseConfirmation(Buffer.from(input), RECEIVED_ON);
  return segments.map((segment) => ({
    ...segment,
    startCity: formatCity(segment.startCity),
    endCity: formatCity(segment.endCity),
  }));
}

describe('parseConfirmation', () => {
  it.each(fixtureNames)('returns the expected segments for %s', async (name) => {
    const { input, expected } = readFixture(name);

    expect(await parseSegments(input)).toEqual(expected);
  });

  it.each([
    ['en-hotel-label-above-value', 'new'],
    ['en-flight-time-change', 'change'],
    ['en-flight-rebooked', 'change'],
    ['en-hotel-cancellation', 'cancellation'],
    ['en-travel-offers', 'none'],
  ])('classifies %s as %s', async (name, expectedKind) => {
    const { kind } = await parseConfirmation(Buffer.from(readFixture(name).input), RECEIVED_ON);

    expect(kind).toBe(expectedKind);
  });

  it.each([
    ['mime-attached-forward-in-latin-1', '2026-12-14T08:12Z'],
    ['de-flight-quoted-forward', '2026-12-14T09:12Z'],
  ])('dates %s by its innermost message', async (name, expectedTime) => {
    const { issuedAt } = await parseConfirmation(Buffer.from(readFixture(name).input), RECEIVED_ON);

    expect(issuedAt).toBe(Date.parse(expectedTime));
  });
});

describe.each(['text-overnight-flight', 'fr-flight-return', 'gds-amadeus'])('variants of %s', (name) => {
  const { input, expected } = readFixture(name);

  it.each([
    ['CRLF line endings', input.replaceAll('\n', '\r\n')],
    ['CR line endings', input.replaceAll('\n', '\r')],
    ['a byte order mark', `\ufeff${input}`],
    ['UTF-16', Buffer.from(`\ufeff${input}`, 'utf16le')],
    ['Latin-1', Buffer.from(input, 'latin1')],
    ['upper case', input.toUpperCase()],
    ['lower case', input.toLowerCase()],
    ['non-breaking spaces', input.replaceAll(' ', '\u00a0')],
    ['quote marks', input.replace(/^/gm, '> > ')],
  ])('gives the same segments with %s', async (_description, variant) => {
    expect(await parseSegments(variant)).toEqual(expected);
  });
});

describe.each(['calendar-events-in-utc', 'mime-attached-forward-in-latin-1'])(
  'variants of the file %s',
  (name) => {
    const { input, expected } = readFixture(name);

    it.each([
      ['CR line endings', input.replaceAll('\n', '\r')],
      ['trailing spaces', input.replace(/(?<=.)$/gm, '  ')],
    ])('gives the same segments with %s', async (_description, variant) => {
      expect(await parseSegments(variant)).toEqual(expected);
    });
  },
);

describe('date spellings', () => {
  const { input, expected } = readFixture('text-overnight-flight');

  it.each([
    '2027-04-07',
    '2027/4/7',
    '07.04.2027',
    '7.4.27',
    '07APR27',
    '07-Apr-2027',
    'April 7th, 2027',
    'Apr. 7',
    '7 April',
    'Wed 07/04/2027',
    'Wed 04/07/2027',
    '7 de abril de 2027',
    '7 kwi 2027',
    '7 апреля 2027',
    '2027年4月7日',
    '2027년 4월 7일',
    '٧ أبريل ٢٠٢٧',
  ])('reads %s', async (spelling) => {
    expect(await parseSegments(input.replace('Wednesday, 7 April 2027', spelling))).toEqual(expected);
  });
});

describe('arbitrary input', () => {
  const inputs = fixtureNames.map((name) => readFixture(name).input);
  const mixedLines = fc
    .array(fc.constantFrom(...inputs.flatMap((input) => input.split('\n'))), { size: 'medium' })
    .map((lines) => lines.join('\n'));
  const damagedFixtures = fc
    .tuple(
      fc.constantFrom(...inputs),
      fc.nat(600),
      fc.nat(20),
      fc.oneof(fc.string({ unit: 'binary' }), fc.nat().map(String)),
    )
    .map(
      ([input, offset, length, insertion]) =>
        input.slice(0, offset) + insertion + input.slice(offset + length),
    );

  function ignoreRejection(error) {
    if (!(error instanceof RejectedInputError)) throw error;
    return { segments: [] };
  }

  it.each([
    ['random bytes', fc.uint8Array({ size: 'medium' })],
    ['lines of different fixtures', mixedLines],
    ['damaged fixtures', damagedFixtures],
  ])('gives valid drafts or a stated rejection for %s', async (_description, arbitrary) => {
    const property = fc.asyncProperty(arbitrary, async (input) => {
      const { segments } = await parseConfirmation(Buffer.from(input), RECEIVED_ON).catch(ignoreRejection);

      expect(v.safeParse(v.array(SegmentDraftSchema), segments.map(convertToDraft)).issues).toBeUndefined();
    });

    await fc.assert(property, { seed: 3, numRuns: 300 });
  });
});
