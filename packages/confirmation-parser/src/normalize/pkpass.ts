import { unzipSync } from 'fflate';
import * as v from 'valibot';
import { RejectedInputError } from '../rejected-input-error';
import type { Block } from './block';
import { decodeText, normalizeLines } from './plain-text';

const MAX_PASS_JSON_BYTES = 1_000_000;

const FieldsSchema = v.optional(
  v.array(
    v.object({ key: v.string(), label: v.nullish(v.string()), value: v.union([v.string(), v.number()]) }),
  ),
  [],
);
const StructureSchema = v.object({
  transitType: v.optional(v.string(), ''),
  headerFields: FieldsSchema,
  primaryFields: FieldsSchema,
  secondaryFields: FieldsSchema,
  auxiliaryFields: FieldsSchema,
  backFields: FieldsSchema,
});
const BarcodeSchema = v.object({ message: v.string() });
const PassSchema = v.object({
  organizationName: v.optional(v.string()),
  description: v.optional(v.string()),
  relevantDate: v.optional(v.string()),
  barcode: v.optional(BarcodeSchema),
  barcodes: v.optional(v.array(BarcodeSchema)),
  boardingPass: v.optional(StructureSchema),
  generic: v.optional(StructureSchema, {}),
});

/** Each field of the pass becomes a "label: value" line. */
export function readPkpass(bytes: Uint8Array): Block {
  const { 'pass.json': passJson } = unzipSync(bytes, {
    filter: ({ name, originalSize }) => name === 'pass.json' && originalSize <= MAX_PASS_JSON_BYTES,
  });
  if (!passJson) throw new RejectedInputError('no_text', 'The ZIP archive has no pass.json');
  const pass = v.parse(PassSchema, JSON.parse(decodeText(passJson)));
  const { transitType, ...fieldGroups } = pass.boardingPass ?? pass.generic;
  const lines = [
    pass.organizationName,
    pass.description,
    transitType.replace('PKTransitType', ''),
    pass.relevantDate?.split('T')[0],
    ...Object.values(fieldGroups)
      .flat()
      .map(({ key, label, value }) => `${label ?? key}: ${value}`),
  ];
  return { text: normalizeLines(lines.join('\n')), barcode: (pass.barcodes?.[0] ?? pass.barcode)?.message };
}
