import type { PdfPrinter } from '@business-travel/mobile/src/ports/pdf-printer';
import { toCanvas } from 'html-to-image';

const CONTENT_WIDTH_PT = 515;
const MARGIN_PT = 40;

function formatStream(dictionary: string, content: string): string {
  return `<<${dictionary}/Length ${content.length}>>\nstream\n${content}\nendstream`;
}

/** The strings here hold one byte per character. */
function encodeImagePdf(canvas: HTMLCanvasElement): Uint8Array<ArrayBuffer> {
  const jpeg = atob(canvas.toDataURL('image/jpeg').replace(/^.*,/, ''));
  const heightPt = Math.round((CONTENT_WIDTH_PT * canvas.height) / canvas.width);
  const mediaBox = `0 0 ${CONTENT_WIDTH_PT + 2 * MARGIN_PT} ${heightPt + 2 * MARGIN_PT}`;
  const imageSize = `/Width ${canvas.width}/Height ${canvas.height}`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    `<</Type/Page/Parent 2 0 R/MediaBox[${mediaBox}]/Contents 4 0 R/Resources<</XObject<</Image 5 0 R>>>>>>`,
    formatStream('', `${CONTENT_WIDTH_PT} 0 0 ${heightPt} ${MARGIN_PT} ${MARGIN_PT} cm /Image Do`),
    formatStream(`/Subtype/Image${imageSize}/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode`, jpeg),
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF`;
  return Uint8Array.from(body + crossReferences + trailer, (character) => character.charCodeAt(0));
}

/** A page cannot print to a file, so this PDF has one long page with a picture of the document. */
export const pdfPrinter: PdfPrinter = {
  async printHtml(html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
    frame.style.cssText = `position: fixed; top: 100%; width: ${CONTENT_WIDTH_PT}pt`;
    try {
      await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));
      if (!frame.contentDocument) throw new Error('The print frame has no document');
      return encodeImagePdf(
        await toCanvas(frame.contentDocument.body, { backgroundColor: 'white', skipFonts: true }),
      );
    } finally {
      frame.remove();
    }
  },
};
