import { parsePkpass } from '@business-travel/mobile/src/features/flights/boarding-pass/parse-pkpass';
import { describe, expect, it } from 'vitest';
import { buildPkpass, PASS_JSON } from '../support/pkpass';

const [barcode] = PASS_JSON.barcodes;
const passText = JSON.stringify(PASS_JSON);

describe('parsePkpass', () => {
  it.each([
    ['UTF-8', Buffer.from(passText)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${passText}`)],
    ['UTF-16', Buffer.from(`\ufeff${passText}`, 'utf16le')],
    ['JSON with a trailing comma', Buffer.from(passText.replace(/}$/, ',\n}'))],
  ])('reads the barcode from %s', (_title, bytes) => {
    expect(parsePkpass(buildPkpass({}, { 'pass.json': bytes }), 'en').barcode).toEqual(barcode);
  });

  it('reads the barcode of an older pass', () => {
    expect(parsePkpass(buildPkpass({ barcodes: undefined, barcode }), 'en').barcode).toEqual(barcode);
  });

  it("translates labels with the pass's own strings", () => {
    const entries = { 'de.lproj/pass.strings': Buffer.from('\ufeff"Passenger" = "Fluggast";', 'utf16le') };

    expect(parsePkpass(buildPkpass({}, entries), 'de').detailFields[0]).toEqual({
      label: 'Fluggast',
      value: 'Alex Morgan',
    });
  });

  it.each([
    ['an empty file', new Uint8Array()],
    ['a truncated archive', buildPkpass().slice(0, 100)],
    ['a pass of another kind', buildPkpass({ boardingPass: undefined })],
    ['a pass without a barcode', buildPkpass({ barcodes: [] })],
    ['an oversized pass.json', buildPkpass({ description: 'x'.repeat(300_000) })],
  ])('returns null for %s', (_title, bytes) => {
    expect(parsePkpass(bytes, 'en')).toBeNull();
  });
});
