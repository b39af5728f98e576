import { BarcodeImageSchema, BarcodeSchema, type Barcode } from '@business-travel/domain/flights';
import { HOUR_MS } from '@business-travel/domain/time';
import { ApiError, defineRateLimit, defineRoute } from '../../http';

const SYMBOLOGIES: Record<Barcode['format'], string> = {
  PKBarcodeFormatAztec: 'azteccode',
  PKBarcodeFormatQR: 'qrcode',
  PKBarcodeFormatPDF417: 'pdf417',
  PKBarcodeFormatCode128: 'code128',
};

const barcodeRateLimit = defineRateLimit({ name: 'barcode', maxCount: 120, windowMs: HOUR_MS });

async function renderBarcode({ format, message, messageEncoding }: Barcode): Promise<Buffer> {
  // The library is 2 MB of source, so it loads on first use.
  const { toBuffer } = await import('bwip-js/node');
  const bytes = Buffer.from(message, /^utf-?8$/i.test(messageEncoding) ? 'utf8' : 'latin1');
  try {
    return await toBuffer({
      bcid: SYMBOLOGIES[format],
      text: bytes.toString('latin1'),
      binarytext: true,
      scale: 6,
      padding: 8,
      backgroundcolor: 'FFFFFF',
    });
  } catch {
    throw new ApiError(400, 'invalid_request', `message cannot be encoded in format (${format})`);
  }
}

/** The message holds the passenger's name and booking code, so it is neither stored nor logged. */
export const barcodeRoute = defineRoute(
  {
    method: 'POST',
    path: '/barcodes',
    summary: 'Draw the barcode of a boarding pass',
    body: BarcodeSchema,
    response: BarcodeImageSchema,
  },
  async ({ context, user, body }) => {
    await barcodeRateLimit.consumeRequest(context, user.id);
    return { dataUri: `data:image/png;base64,${(await renderBarcode(body)).toString('base64')}` };
  },
);
