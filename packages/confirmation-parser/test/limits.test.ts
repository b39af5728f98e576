import { addDays } from '@business-travel/domain/time';
import { buildPkpass } from '@business-travel/test/pkpass';
import { range } from 'es-toolkit';
import { PDFDocument, PDFHexString } from 'pdf-lib';
import { describe, expect, it } from 'vitest';
import { buildMail, buildPdf, FLIGHT_TEXT } from './builders';
import { parseInput, parseSegments } from './fixtures';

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

function buildNestedMail(depth) {
  return `${'Content-Type: message/rfc822\n\n'.repeat(depth)}Content-Type: text/plain\n\n${FLIGHT_TEXT}`;
}

function buildFlightList(flightCount) {
  return range(flightCount)
    .map((index) => FLIGHT_TEXT.replace('15 March 2027', addDays('2027-03-15', index)))
    .join('\n');
}

describe('limits', () => {
  it.each([
    ['50 PDF pages', () => buildPdf([[FLIGHT_TEXT]], { pageCount: 50 }), 1],
    ['10 nested messages', () => buildNestedMail(10), 1],
    ['100 flights', () => buildFlightList(100), 100],
  ])('reads %s', async (_description, buildInput, expectedCount) => {
    expect(await parseSegments(await buildInput())).toHaveLength(expectedCount);
  });

  it.each([
    ['too_large', 'more than 25 MB', () => Buffer.alloc(25_000_001, 'a')],
    ['too_large', 'more than 1 million characters', () => 'a'.repeat(1_000_001)],
    ['too_many_pages', '51 PDF pages', () => buildPdf([[FLIGHT_TEXT]], { pageCount: 51 })],
    ['too_deeply_nested', '11 nested messages', () => buildNestedMail(11)],
    ['too_many_segments', '101 flights', () => buildFlightList(101)],
    ['too_many_segments', 'more than 2,000 dates', () => '2027-03-15\n'.repeat(2001)],
    ['too_many_segments', 'more than 2,000 times', () => '10:50\n'.repeat(2001)],
    ['encrypted', 'a PDF with a password', buildProtectedPdf],
    ['encrypted', 'an S/MIME mail', () => buildMail('mixed', [['application/pkcs7-mime', 'ciphertext']])],
    ['no_text', 'a PDF without text', () => buildPdf([])],
    ['no_text', 'an image', () => Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
    ['unreadable', 'a truncated PDF', () => '%PDF-1.7\n1 0 obj'],
    ['unreadable', 'a truncated Wallet pass', () => buildPkpass().slice(0, 60)],
    ['unreadable', 'a truncated calendar', () => 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMM'],
  ])('rejects with %s for %s', async (reason, _description, buildInput) => {
    await expect(parseInput(await buildInput())).rejects.toMatchObject({ reason });
  });
});
