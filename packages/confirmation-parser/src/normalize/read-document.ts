import { normalizeTypedText } from '@business-travel/domain/text';
import type { Instant } from '@business-travel/domain/time';
import type { Document } from 'domhandler';
import PostalMime from 'postal-mime';
import { extractVisibleText, parseHtml } from './html';

export interface NormalizedDocument {
  /** Trimmed, non-empty lines. */
  text: string;
  htmlDocument: Document | null;
  issuedAt: Instant | null;
}

const MIME_HEADER_BLOCK = /^(?:[\w-]+:.*\r?\n(?:[ \t].*\r?\n)*)*(?:content-type|mime-version):/i;
const HTML_TAG = /<(?:html|body|table|div|script|p)[\s>]/i;

function normalizeLines(text: string): string {
  return normalizeTypedText(text)
    .split(/[\r\n]+/)
    .map((line) =>
      line
        .replace(/\s+/g, ' ')
        .replace(/^[> ]+/, '')
        .trim(),
    )
    .filter(Boolean)
    .join('\n');
}

function readHtml(html: string, issuedAt: Instant | null): NormalizedDocument {
  const htmlDocument = parseHtml(html);
  return { text: normalizeLines(extractVisibleText(htmlDocument)), htmlDocument, issuedAt };
}

async function readMessage(bytes: Uint8Array): Promise<NormalizedDocument> {
  const message = await PostalMime.parse(bytes);
  const issuedAt = Date.parse(message.date ?? '') || null;
  if (message.html) return readHtml(message.html, issuedAt);
  return { text: normalizeLines(message.text ?? ''), htmlDocument: null, issuedAt };
}

export async function readDocument(bytes: Uint8Array): Promise<NormalizedDocument> {
  const content = new TextDecoder().decode(bytes);
  if (MIME_HEADER_BLOCK.test(content)) return readMessage(bytes);
  if (HTML_TAG.test(content)) return readHtml(content, null);
  return { text: normalizeLines(content), htmlDocument: null, issuedAt: null };
}
