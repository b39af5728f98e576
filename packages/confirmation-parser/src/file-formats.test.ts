import { once } from 'node:events';
import { createServer } from 'node:http';
import { buildPkpass } from '@business-travel/test/pkpass';
import { range } from 'es-toolkit';
import { PDFDocument, PDFHexString } from 'pdf-lib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { parseConfirmation } from '.';

const FLIGHT = 'Flight LH 400, 15 March 2027, Frankfurt (FRA) 10:50 - New York (JFK) 14:40';

function parseInput(input) {
  return parseConfirmation(Buffer.from(input), '2027-03-01');
}

/** Draws one column after the other. */
async function buildPdf(columns, pageCount = 1) {
  const pdf = await PDFDocument.create();
  const [page] = range(pageCount).map(() => pdf.addPage());
  columns.forEach((lines, columnIndex) =>
    lines.forEach((text, lineIndex) =>
      page.drawText(text, { x: 30 + columnIndex * 140, y: 800 - lineIndex * 16, size: 10 }),
    ),
  );
  return pdf.save();
}

/** The empty password matches neither hash. */
async function buildProtectedPdf() {
  const pdf = await PDFDocument.create();
  const hash = PDFHexString.of('ab'.repeat(32));
  pdf.context.trailerInfo.ID = pdf.context.obj([hash, hash]);
  pdf.context.trailerInfo.Encrypt = pdf.context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    O: hash,
    U: hash,
    P: -4,
  });
  return pdf.save({ useObjectStreams: false });
}

function buildMail(text, attachmentType, attachment) {
  return [
    'Content-Type: multipart/mixed; boundary=part\n',
    `Content-Type: text/plain\n\n${text}`,
    `Content-Type: ${attachmentType}\nContent-Transfer-Encoding: base64\n\n${Buffer.from(attachment).toString('base64')}\n--part--`,
  ].join('\n--part\n');
}

function nestMessage(depth) {
  return `${'Content-Type: message/rfc822\n\n'.repeat(depth)}Content-Type: text/plain\n\n${FLIGHT}`;
}

function listFlights(count) {
  return range(count)
    .map((index) =>
      FLIGHT.replace('15 March 2027', new Date(Date.UTC(2027, 2, 15 + index)).toISOString().slice(0, 10)),
    )
    .join('\n');
}

describe('PDF', () => {
  const expected = [
    { flightNumber: '400', depAirport: 'FRA', startLocal: '2027-03-15T10:50', endLocal: '2027-03-15T14:40' },
    { flightNumber: '401', depAirport: 'JFK', startLocal: '2027-03-19T16:50', endLocal: '2027-03-20T05:20' },
  ];

  it('reads a table that is drawn column by column', async () => {
    const pdf = await buildPdf([
      ['Flight', 'LH 400', 'LH 401'],
      ['Date', '15 March 2027', '19 March 2027'],
      ['Departure', '10:50 Frankfurt (FRA)', '16:50 New York (JFK)'],
      ['Arrival', '14:40 New York (JFK)', '05:20 Frankfurt (FRA)'],
    ]);

    expect((await parseInput(pdf)).segments).toMatchObject(expected);
  });

  it('reads flights in side-by-side panels', async () => {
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

    expect((await parseInput(pdf)).segments).toMatchObject(expected);
  });
});

describe('Wallet pass', () => {
  it('gives the flight of its barcode, without taking the boarding time for the departure', async () => {
    expect((await parseInput(buildPkpass())).segments).toMatchObject([
      {
        confirmationCode: 'X7Q2LM',
        flightNumber: '401',
        depAirport: 'JFK',
        arrAirport: 'FRA',
        startLocal: '2027-03-15',
        seat: '14C',
      },
    ]);
  });
});

describe('mail', () => {
  it('gives one segment for a flight in both body and attachment', async () => {
    const mail = buildMail(FLIGHT, 'application/pdf', await buildPdf([[FLIGHT, 'Seat 14C']]));

    expect((await parseInput(mail)).segments).toMatchObject([{ flightNumber: '400', seat: '14C' }]);
  });

  it('ignores a corrupt attachment when the body has a booking', async () => {
    expect((await parseInput(buildMail(FLIGHT, 'application/pdf', '%PDF-1.7'))).segments).toHaveLength(1);
  });

  it('loads no remote resource', async () => {
    const requestedPaths = [];
    const server = createServer((request, response) =>
      response.end(String(requestedPaths.push(request.url))),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => server.close());
    const url = `http://127.0.0.1:${server.address().port}`;

    await parseInput(
      `<link rel="stylesheet" href="${url}/a"><script src="${url}/b"></script><img src="${url}/c"><p>${FLIGHT}</p>`,
    );

    await fetch(`${url}/control`);
    expect(requestedPaths).toEqual(['/control']);
  });
});

describe('limits', () => {
  it.each([
    ['50 PDF pages', () => buildPdf([[FLIGHT]], 50), 1],
    ['10 nested messages', () => nestMessage(10), 1],
    ['100 flights', () => listFlights(100), 100],
  ])('reads %s', async (_description, buildInput, expectedCount) => {
    expect((await parseInput(await buildInput())).segments).toHaveLength(expectedCount);
  });

  it.each([
    ['too_large', 'more than 25 MB', () => Buffer.alloc(25_000_001, 'a')],
    ['too_many_pages', '51 PDF pages', () => buildPdf([[FLIGHT]], 51)],
    ['too_deeply_nested', '11 nested messages', () => nestMessage(11)],
    ['too_many_segments', '101 flights', () => listFlights(101)],
    ['encrypted', 'a PDF with a password', buildProtectedPdf],
    ['encrypted', 'an S/MIME mail', () => buildMail('', 'application/pkcs7-mime', 'ciphertext')],
    ['no_text', 'a PDF without text', () => buildPdf([])],
    ['no_text', 'an image', () => Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
    ['unreadable', 'a truncated PDF', () => '%PDF-1.7\n1 0 obj'],
    ['unreadable', 'a truncated Wallet pass', () => buildPkpass().slice(0, 60)],
    ['unreadable', 'a truncated calendar', () => 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMM'],
  ])('rejects with %s for %s', async (reason, _description, buildInput) => {
    await expect(parseInput(await buildInput())).rejects.toMatchObject({ reason });
  });
});
