import { BarcodeSchema, type Barcode } from '@business-travel/domain/flights';
import type { Locale } from '@business-travel/domain/locales';
import { attempt, range } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import * as v from 'valibot';

/** Larger entries are not inflated. */
const MAX_ENTRY_BYTES = 200_000;
const STRINGS_ENTRY = /^\s*"([^"\n]*)"\s*=\s*"([^"\n]*)"\s*;/gm;

const FieldSchema = v.object({
  label: v.nullish(v.string(), ''),
  value: v.pipe(v.nullish(v.union([v.string(), v.number()]), ''), v.transform(String)),
});
const FieldListSchema = v.fallback(v.array(FieldSchema), []);

const PassSchema = v.object({
  organizationName: v.optional(v.string(), ''),
  barcodes: v.optional(v.array(v.unknown()), []),
  barcode: v.optional(v.unknown()),
  boardingPass: v.object(
    v.entriesFromList(
      ['headerFields', 'primaryFields', 'secondaryFields', 'auxiliaryFields'],
      FieldListSchema,
    ),
  ),
});

export type PassField = v.InferOutput<typeof FieldSchema>;

export interface BoardingPass {
  organizationName: string;
  /** The origin and the destination. */
  routeFields: PassField[];
  detailFields: PassField[];
  barcode: Barcode;
}

/** Reads UTF-8, or UTF-16 with a byte order mark. */
function decodeText(bytes: Uint8Array = new Uint8Array()): string {
  const isLittleEndian = bytes[0] === 0xff;
  if (!isLittleEndian && bytes[0] !== 0xfe) return strFromU8(bytes).trim();
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return range(2, bytes.length - 1, 2)
    .map((offset) => String.fromCharCode(view.getUint16(offset, isLittleEndian)))
    .join('');
}

/** Wallet accepts trailing commas, so some airlines issue passes with them. The first alternative skips strings. */
function parseLenientJson(text: string): unknown {
  return JSON.parse(text.replace(/("(?:[^"\\]|\\.)*"?)|,(?=\s*[\]}])/g, '$1'));
}

function readPass(bytes: Uint8Array, locale: Locale): BoardingPass | null {
  const stringsPaths = [`${locale}.lproj/pass.strings`, 'en.lproj/pass.strings'];
  const entries = unzipSync(bytes, {
    filter: ({ name, originalSize }) =>
      ['pass.json', ...stringsPaths].includes(name) && originalSize <= MAX_ENTRY_BYTES,
  });
  const {
    organizationName,
    barcodes,
    barcode: legacyBarcode,
    boardingPass,
  } = v.parse(PassSchema, parseLenientJson(decodeText(entries['pass.json'])));
  const barcode = [...barcodes, legacyBarcode].find((candidate) => v.is(BarcodeSchema, candidate));
  if (!barcode) return null;

  const stringsText = decodeText(stringsPaths.map((path) => entries[path]).find(Boolean));
  const translations = new Map([...stringsText.matchAll(STRINGS_ENTRY)].map(([, key, text]) => [key, text]));
  const translateText = (text: string): string => translations.get(text) ?? text;
  const translateFields = (fields: PassField[]): PassField[] =>
    fields
      .filter(({ value }) => value.trim())
      .map(({ label, value }) => ({ label: translateText(label), value: translateText(value) }));
  return {
    organizationName: translateText(organizationName),
    routeFields: translateFields(boardingPass.primaryFields),
    detailFields: translateFields([
      ...boardingPass.secondaryFields,
      ...boardingPass.auxiliaryFields,
      ...boardingPass.headerFields,
    ]),
    barcode: v.parse(BarcodeSchema, barcode),
  };
}

/** Null unless `bytes` are a .pkpass boarding pass with a barcode. The signature is not checked; the airline checks the barcode. */
export function parsePkpass(bytes: Uint8Array, locale: Locale): BoardingPass | null {
  const [, pass] = attempt(() => readPass(bytes, locale));
  return pass;
}
