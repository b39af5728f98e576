import { type Barcode } from '@business-travel/domain/flights';
import { ApiError } from '../../http';

const SYMBOLOGIES: Record<Barcode['format'], string> = {
  PKBarcodeFormatAztec: 'azteccode',
  PKBarcodeFormatQR: 'qrcode',
  PKBarcodeFormatPDF417: 'pdf417',
  PKBarcodeFormatCode128: 'code128',
};

export async function renderBarcode({ format, message, messageEncoding }: Barcode): Promise<Buffer> {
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
