import { MAX_IMPORT_PDF_PAGE_COUNT } from '@business-travel/domain/imports';
import { range } from 'es-toolkit';
import { getDocumentProxy } from 'unpdf';
import { assertWithinLimit, RejectedInputError } from '../rejected-input-error';
import type { Block } from './block';
import { readInDrawingOrder, readInPositionOrder, type TextRun } from './pdf-layout';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

async function readRuns(pdf: PdfDocument, pageNumber: number): Promise<TextRun[]> {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const { str: text, width, height, transform } = item;
    return { text, width, height, x: Number(transform[4]), y: Number(transform[5]) };
  });
}

async function openPdf(bytes: Uint8Array): Promise<PdfDocument> {
  try {
    // PDF.js takes ownership of the buffer, so it gets a copy.
    return await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  } catch (error) {
    if (!(error instanceof Error) || error.name !== 'PasswordException') throw error;
    throw new RejectedInputError('encrypted', 'The PDF requires a password', { cause: error });
  }
}

export async function readPdf(bytes: Uint8Array): Promise<Block> {
  const pdf = await openPdf(bytes);
  try {
    assertWithinLimit('too_many_pages', 'pageCount', pdf.numPages, MAX_IMPORT_PDF_PAGE_COUNT);
    const pages = await Promise.all(range(pdf.numPages).map((index) => readRuns(pdf, index + 1)));
    if (pages.flat().length === 0) throw new RejectedInputError('no_text', 'The PDF has no text layer');
    return {
      text: pages.map(readInPositionOrder).join('\n'),
      alternativeText: pages.map(readInDrawingOrder).join('\n'),
    };
  } finally {
    await pdf.loadingTask.destroy();
  }
}
