import { MAX_IMPORT_PDF_PAGE_COUNT } from '@business-travel/domain/imports';
import { range, sortBy } from 'es-toolkit';
import { getDocumentProxy } from 'unpdf';
import { assertWithinLimit, RejectedInputError } from '../rejected-input-error';
import type { Block } from './block';
import { normalizeLines } from './plain-text';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

interface TextRun {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Gaps as fractions of the font height. */
const MIN_WORD_GAP = 0.15;
const MIN_CELL_GAP = 1;
const MIN_LINE_GAP = 0.5;

function isOnSameLine(first: TextRun, second: TextRun): boolean {
  return Math.abs(first.y - second.y) < MIN_LINE_GAP * Math.max(first.height, second.height);
}

function getSeparator(previous: TextRun | undefined, run: TextRun): string {
  if (!previous || !isOnSameLine(previous, run)) return '\n';
  const gap = Math.abs(run.x - previous.x - previous.width) / run.height;
  if (gap >= MIN_CELL_GAP) return '\t';
  return gap >= MIN_WORD_GAP ? ' ' : '';
}

function joinRuns(runs: TextRun[]): string {
  return normalizeLines(runs.map((run, index) => getSeparator(runs[index - 1], run) + run.text).join(''));
}

function sortByPosition(runs: TextRun[]): TextRun[] {
  const rows: [TextRun, ...TextRun[]][] = [];
  for (const run of sortBy(runs, [({ y }) => -y])) {
    const row = rows.at(-1);
    if (row && isOnSameLine(row[0], run)) row.push(run);
    else rows.push([run]);
  }
  return rows.flatMap((row) => sortBy(row, ['x']));
}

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

/** Position order keeps table rows together, and drawing order keeps side-by-side panels apart. */
export async function readPdf(bytes: Uint8Array): Promise<Block> {
  const pdf = await openPdf(bytes);
  try {
    assertWithinLimit('too_many_pages', 'pageCount', pdf.numPages, MAX_IMPORT_PDF_PAGE_COUNT);
    const pages = await Promise.all(range(pdf.numPages).map((index) => readRuns(pdf, index + 1)));
    if (pages.flat().length === 0) throw new RejectedInputError('no_text', 'The PDF has no text layer');
    return {
      text: pages.map(sortByPosition).map(joinRuns).join('\n'),
      alternativeText: pages.map(joinRuns).join('\n'),
    };
  } finally {
    await pdf.loadingTask.destroy();
  }
}
