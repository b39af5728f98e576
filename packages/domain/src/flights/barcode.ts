import * as v from 'valibot';

const MAX_MESSAGE_LENGTH = 1000;

/** The barcode dictionary of a .pkpass file. */
export const BarcodeSchema = v.object({
  format: v.picklist([
    'PKBarcodeFormatAztec',
    'PKBarcodeFormatQR',
    'PKBarcodeFormatPDF417',
    'PKBarcodeFormatCode128',
  ]),
  message: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_MESSAGE_LENGTH)),
  messageEncoding: v.optional(v.pipe(v.string(), v.maxLength(40)), 'iso-8859-1'),
});
export type Barcode = v.InferOutput<typeof BarcodeSchema>;

export const BarcodeImageSchema = v.object({
  dataUri: v.pipe(v.string(), v.startsWith('data:image/png;base64,')),
});
