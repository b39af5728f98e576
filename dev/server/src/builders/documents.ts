import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';

/** A one-page A4 document. */
export async function buildDocumentPdf(title: string, lines: string[] = []): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const page = document.addPage();
  const font = await document.embedFont(StandardFonts.HelveticaBold);
  page.drawRectangle({ x: 0, y: 722, width: page.getWidth(), height: 120, color: rgb(0.04, 0.1, 0.23) });
  page.drawText(title, { x: 48, y: 766, size: 30, font, color: rgb(1, 1, 1) });
  page.drawText(lines.join('\n'), { x: 48, y: 670, size: 17, lineHeight: 30, maxWidth: 500 });
  return document.save();
}
