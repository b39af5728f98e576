import { MAX_IMPORT_NESTING_DEPTH } from '@business-travel/domain/imports';
import PostalMime, { type Attachment } from 'postal-mime';
import { assertWithinLimit, RejectedInputError } from '../rejected-input-error';
import type { Block } from './block';
import { readCalendar } from './calendar';
import { joinEventPairs } from './event-pairs';
import { readTextOrHtml } from './html';
import { readMailBody, type MailBody } from './mail-body';
import { readPdf } from './pdf';
import { readPkpass } from './pkpass';
import { decodeText } from './plain-text';
import { splitAtQuotedHeaders } from './quoted-headers';

export interface NormalizedDocument {
  blocks: Block[];
  /** The plain-text parts of HTML mails, which are needed only if `blocks` hold no booking. */
  plainTextBodies: MailBody[];
  attachmentErrors: RejectedInputError[];
}

const MAX_HEADER_SECTION_LENGTH = 100_000;
const MAX_FILE_SIGNATURE_LENGTH = 16;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const HEADER_LINE = /^(?:[\w-]+:|From )/i;
const MIME_HEADER = /^(?:content-type|mime-version|message-id|received):/im;

const READABLE_MIME_TYPE =
  /^(?:text\/(?:plain|html|calendar)|message\/rfc822|application\/(?:pdf|ics|vnd\.apple\.pkpass))$/;
const READABLE_FILE_NAME = /\.(?:pdf|ics|pkpass|eml|html?|txt)$/i;
const ENCRYPTED_MIME_TYPE = /^application\/(?:(?:x-)?pkcs7-mime|pgp-encrypted)$/;

function createDocument(blocks: Block[], attachmentErrors: RejectedInputError[] = []): NormalizedDocument {
  return { blocks, plainTextBodies: [], attachmentErrors };
}

function isMimeMessage(bytes: Uint8Array): boolean {
  const head = decodeText(bytes.subarray(0, MAX_HEADER_SECTION_LENGTH));
  const [headerSection = ''] = head.split(/\r?\n\r?\n/, 1);
  return HEADER_LINE.test(headerSection) && MIME_HEADER.test(headerSection);
}

/** The MIME, PDF, ZIP and iCalendar libraries each throw their own errors for corrupt input. */
function convertToRejection(error: unknown): RejectedInputError {
  if (error instanceof RejectedInputError) return error;
  return new RejectedInputError('unreadable', `The input is corrupt: ${String(error)}`, { cause: error });
}

async function readAttachment(
  { mimeType, filename, content }: Attachment,
  depth: number,
): Promise<NormalizedDocument> {
  if (ENCRYPTED_MIME_TYPE.test(mimeType))
    throw new RejectedInputError('encrypted', `mimeType (${mimeType}) is encrypted`);
  if (!READABLE_MIME_TYPE.test(mimeType) && !READABLE_FILE_NAME.test(filename ?? ''))
    return createDocument([]);
  return readContent(typeof content === 'string' ? Buffer.from(content) : new Uint8Array(content), depth);
}

/** A mail that was saved with bare carriage returns has no line that a MIME parser recognizes. */
function restoreLineFeeds(bytes: Uint8Array): Uint8Array {
  return bytes.includes(LINE_FEED)
    ? bytes
    : bytes.map((byte) => (byte === CARRIAGE_RETURN ? LINE_FEED : byte));
}

async function readMessage(bytes: Uint8Array, depth: number): Promise<NormalizedDocument> {
  assertWithinLimit('too_deeply_nested', 'nestingDepth', depth, MAX_IMPORT_NESTING_DEPTH);
  const message = await PostalMime.parse(restoreLineFeeds(bytes), { forceRfc822Attachments: true });
  const { from, subject, date, text, html, attachments } = message;
  const document = createDocument(readMailBody(message));
  const bodyIssuedAt = document.blocks.at(-1)?.issuedAt;
  if (html && text) document.plainTextBodies.push({ from, subject, date, text });
  for (const attachment of attachments) {
    const part = await readAttachment(attachment, depth + 1).catch((error: unknown) =>
      createDocument([], [convertToRejection(error)]),
    );
    document.blocks.push(
      ...part.blocks.map((block) => ({ ...block, issuedAt: block.issuedAt ?? bodyIssuedAt })),
    );
    document.plainTextBodies.push(...part.plainTextBodies);
    document.attachmentErrors.push(...part.attachmentErrors);
  }
  return document;
}

async function readFile(bytes: Uint8Array): Promise<Block[]> {
  const content = decodeText(bytes).trimStart();
  if (content.startsWith('%PDF-')) return [await readPdf(bytes)];
  if (content.startsWith('PK\x03\x04')) return [readPkpass(bytes)];
  if (content.slice(0, MAX_FILE_SIGNATURE_LENGTH).includes('\0'))
    throw new RejectedInputError('no_text', 'The input is a binary file of an unsupported format');
  if (/^BEGIN:VCALENDAR/i.test(content)) return joinEventPairs(readCalendar(content));
  return splitAtQuotedHeaders(readTextOrHtml(content));
}

async function readContent(bytes: Uint8Array, depth: number): Promise<NormalizedDocument> {
  if (!isMimeMessage(bytes)) return createDocument(await readFile(bytes));
  // An editor can save a mail as UTF-16, which a MIME parser does not read.
  return readMessage(
    bytes.subarray(0, MAX_FILE_SIGNATURE_LENGTH).includes(0) ? Buffer.from(decodeText(bytes)) : bytes,
    depth,
  );
}

/** Recognizes the format by content, because file names and MIME types are unreliable. */
export function readDocument(bytes: Uint8Array): Promise<NormalizedDocument> {
  return readContent(bytes, 0).catch((error: unknown) => {
    throw convertToRejection(error);
  });
}
