import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../ports/pdf-printer';

const A4_SIZE_PT = { width: 595, height: 842 };
/** For iOS. Android reads the document's `@page` rule instead. */
const MARGINS_PT = { top: 40, right: 40, bottom: 40, left: 40 };

export const pdfPrinter: PdfPrinter = {
  async printHtml(html) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, margins: MARGINS_PT });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
