import { MAX_IMPORT_NESTING_DEPTH } from '@business-travel/domain/imports';
import { InstantSchema, type Instant } from '@business-travel/domain/time';
import { sumBy } from 'es-toolkit';
import PostalMime, { type Attachment } from 'postal-mime';
import * as v from 'valibot';
import { assertWithinLimit, RejectedInputError } from '../rejected-input-error';
import type { Block } from './block';
import { readCalendar } from './calendar';
import { readHtml } from './html';
import { readPdf } from './pdf';
import { readPkpass } from './pkpass';
import { decodeText, normalizeLines } from './plain-text';
import { removeQuotedHeaders } from './quoted-headers';

export interface NormalizedDocument {
  blocks: Block[];
  attachmentErrors: RejectedInputError[];
}

const MAX_TEXT_LENGTH = 1_000_000;
const MAX_HEADER_SECTION_LENGTH = 100_000;
const MAX_FILE_SIGNATURE_LENGTH = 16;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const HEADER_LINE = /^(?:[\w-]+:|From )/;
const MIME_HEADER = /^(?:content-type|mime-version|message-id|received):/im;
const HTML_TAG = /<(?:html|body|table|div|script|p|br)[\s/>]/i;
const READABLE_MIME_TYPE =
  /^(?:text\/(?:plain|html|calendar)|message\/rfc822|application\/(?:pdf|ics|vnd\.apple\.pkpass))$/;
const READABLE_FILE_NAME = /\.(?:pdf|ics|pkpass|eml|html?|txt)$/i;
const ENCRYPTED_MIME_TYPE = /^application\/(?:(?:x-)?pkcs7-mime|pgp-encrypted)$/;

function isMimeMessage(content: string): boolean {
  const [headerSection = ''] = content.slice(0, MAX_HEADER_SECTION_LENGTH).split(/\r?\n\r?\n/, 1);
  return HEADER_LINE.test(headerSection) && MIME_HEADER.test(headerSection);
}

/** The MIME, PDF, ZIP and iCalendar libraries each throw their own errors for corrupt input. */
function toRejection(error: unknown): RejectedInputError {
  if (error instanceof RejectedInputError) return error;
  return new RejectedInputError('unreadable', `The input is corrupt: ${String(error)}`, { cause: error });
}

async function readAttachment(attachment: Attachment, depth: number): Promise<NormalizedDocument> {
  const { mimeType, filename, content } = attachment;
  if (ENCRYPTED_MIME_TYPE.test(mimeType)) {
    return {
      blocks: [],
      attachmentErrors: [new RejectedInputError('encrypted', `mimeType (${mimeType}) is encrypted`)],
    };
  }
  if (!READABLE_MIME_TYPE.test(mimeType) && !READABLE_FILE_NAME.test(filename ?? '')) {
    return { blocks: [], attachmentErrors: [] };
  }
  try {
    return await readContent(
      typeof content === 'string' ? Buffer.from(content) : new Uint8Array(content),
      depth,
    );
  } catch (error) {
    return { blocks: [], attachmentErrors: [toRejection(error)] };
  }
}

/** A mail that was saved with bare carriage returns has no line that a MIME parser recognizes. */
function restoreLineFeeds(bytes: Uint8Array): Uint8Array {
  return bytes.includes(LINE_FEED)
    ? bytes
    : bytes.map((byte) => (byte === CARRIAGE_RETURN ? LINE_FEED : byte));
}

function parseDateHeader(header: string | undefined): Instant | undefined {
  const instant = Date.parse(header ?? '');
  return v.is(InstantSchema, instant) ? instant : undefined;
}

async function readMessage(bytes: Uint8Array, depth: number): Promise<NormalizedDocument> {
  assertWithinLimit('too_deeply_nested', 'nestingDepth', depth, MAX_IMPORT_NESTING_DEPTH);
  const message = await PostalMime.parse(restoreLineFeeds(bytes), { forceRfc822Attachments: true });
  const content = message.html ? readHtml(message.html) : { text: normalizeLines(message.text ?? '') };
  const body = removeQuotedHeaders({
    ...content,
    text: `${normalizeLines(message.subject ?? '')}\n${content.text}`,
    issuedAt: parseDateHeader(message.date),
  });

  const document: NormalizedDocument = { blocks: [body], attachmentErrors: [] };
  for (const attachment of message.attachments) {
    const { blocks, attachmentErrors } = await readAttachment(attachment, depth + 1);
    document.blocks.push(...blocks.map((block) => ({ ...block, issuedAt: block.issuedAt ?? body.issuedAt })));
    document.attachmentErrors.push(...attachmentErrors);
  }
  return document;
}

async function readFile(bytes: Uint8Array, content: string): Promise<Block[]> {
  if (content.startsWith('%PDF-')) return [await readPdf(bytes)];
  if (content.startsWith('PK\x03\x04')) return [readPkpass(bytes)];
  if (content.slice(0, MAX_FILE_SIGNATURE_LENGTH).includes('\0'))
    throw new RejectedInputError('no_text', 'The input is a binary file of an unsupported format');
  if (/^BEGIN:VCALENDAR/i.test(content)) return readCalendar(content);
  return [
    removeQuotedHeaders(HTML_TAG.test(content) ? readHtml(content) : { text: normalizeLines(content) }),
  ];
}

async function readContent(bytes: Uint8Array, depth: number): Promise<NormalizedDocument> {
  const content = decodeText(bytes);
  if (isMimeMessage(content)) return readMessage(bytes, depth);
  return { blocks: await readFile(bytes, content.trimStart()), attachmentErrors: [] };
}

/** Recognizes the format by content, because file names and MIME types are unreliable. */
export async function readDocument(bytes: Uint8Array): Promise<NormalizedDocument> {
  try {
    const document = await readContent(bytes, 0);
    assertWithinLimit(
      'too_large',
      'textLength',
      sumBy(document.blocks, ({ text }) => text.length),
      MAX_TEXT_LENGTH,
    );
    return document;
  } catch (error) {
    throw toRejection(error);
  }
}
