import type { PdfPrinter } from '../ports/pdf-printer';

export const pdfPrinter: PdfPrinter = {};
