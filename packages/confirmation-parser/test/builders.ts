import { PDFDocument } from 'pdf-lib';

export const FLIGHT_TEXT = 'Flight LH 400, 15 March 2027, Frankfurt (FRA) 10:50 - New York (JFK) 14:40';

/** Draws one column after the other. An empty line leaves a gap. */
export async function buildPdf(
  columns: string[][],
  { pageCount = 1, lineHeight = 16 } = {},
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  while (pdf.getPageCount() < pageCount) pdf.addPage();
  columns.forEach((lines, columnIndex) =>
    lines.forEach((text, lineIndex) =>
      page.drawText(text, { x: 30 + columnIndex * 140, y: 800 - lineIndex * lineHeight, size: 10 }),
    ),
  );
  return pdf.save();
}

/** Each of `parts` is a MIME type and its content. */
export function buildMail(subtype: 'mixed' | 'alternative', parts: [string, string | Uint8Array][]): string {
  const encodedParts = parts.map(
    ([type, content]) =>
      `--part\nContent-Type: ${type}\nContent-Transfer-Encoding: base64\n\n${Buffer.from(content).toString('base64')}\n`,
  );
  return `Content-Type: multipart/${subtype}; boundary=part\n\n${encodedParts.join('')}--part--`;
}
