import { InstantSchema } from '@business-travel/domain/time';
import type { Email } from 'postal-mime';
import * as v from 'valibot';
import type { Block } from './block';
import { readHtml } from './html';
import { normalizeLines } from './plain-text';
import { splitAtQuotedHeaders } from './quoted-headers';

export type MailBody = Pick<Email, 'from' | 'subject' | 'date' | 'text' | 'html'>;

/** The subject and the HTML part, or else the plain-text part. */
export function readMailBody({ from, subject = '', date = '', text = '', html }: MailBody): Block[] {
  const content: Block = html ? readHtml(html) : { text: normalizeLines(text) };
  const sentAt = Date.parse(date);
  return splitAtQuotedHeaders({
    text: `${normalizeLines(subject)}\n${content.text}`,
    html: content.html,
    senderName: normalizeLines(from?.name ?? ''),
    issuedAt: v.is(InstantSchema, sentAt) ? sentAt : undefined,
  });
}
