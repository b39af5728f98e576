import type { PdfPrinter } from '@business-travel/mobile/src/ports/pdf-printer';

export const pdfPrinter: PdfPrinter = {};
