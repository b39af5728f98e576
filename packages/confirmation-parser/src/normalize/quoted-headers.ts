import { getUtcDate, type Instant } from '@business-travel/domain/time';
import { takeWhile } from 'es-toolkit';
import { tagText } from '../tag/tag-text';
import type { Block } from './block';

function createHeaderPattern(names: string): RegExp {
  return new RegExp(`^\\*?(?:${names})\\s?:\\*?\\s*`, 'i');
}

const SENDER = createHeaderPattern(
  'from|von|de|da|van|från|od|от|от кого|差出人|送信者|보낸 ?사람|发件人|من',
);
const DATE = createHeaderPattern(
  'date|sent|datum|gesendet|envoyé|fecha|enviad[oa](?: el| em)?|data|inviato|verzonden|skickat|wysłano|дата|отправлено|日付|日時|送信日時|날짜|보낸 날짜|日期|发送时间|التاريخ|تاريخ الإرسال|تم الإرسال',
);
const SUBJECT = createHeaderPattern(
  'subject|betreff|objet|asunto|oggetto|assunto|onderwerp|ämne|temat|тема|件名|제목|主题|الموضوع',
);
const RECIPIENT = createHeaderPattern(
  'to|cc|reply-to|an|antwort an|à|pour|para|a|aan|till|do|кому|宛先|받는 ?사람|收件人|إلى',
);
const MAX_HEADER_COUNT = 7;

function isHeader(line: string): boolean {
  return [SENDER, DATE, SUBJECT, RECIPIENT].some((pattern) => pattern.test(line));
}

/** An itinerary has "From:", "To:" and "Date:" lines too, but neither a subject nor a mail address. */
function listHeadersAt(lines: string[], index: number): string[] {
  const firstLine = lines[index] ?? '';
  if (!SENDER.test(firstLine) && !SUBJECT.test(firstLine)) return [];
  const headers = takeWhile(lines.slice(index, index + MAX_HEADER_COUNT), isHeader);
  return headers.some((line) => SUBJECT.test(line) || line.includes('@')) ? headers : [];
}

/** A quoted date names no reliable zone, so it is read as UTC. */
function parseQuotedDate(line: string, outerIssuedAt: Instant | undefined): Instant | undefined {
  if (!/\d{4}/.test(line)) return undefined;
  const { dates, times } = tagText(line, getUtcDate(outerIssuedAt ?? 0));
  return dates[0] && Date.parse(`${dates[0].date}T${times[0]?.time ?? '00:00'}Z`);
}

/** Reduces the headers of inline forwards to their subjects, and takes `issuedAt` from the innermost. */
export function removeQuotedHeaders(block: Block): Block {
  const lines = block.text.split('\n');
  let { issuedAt } = block;
  for (const index of lines.keys()) {
    for (const [offset, header] of listHeadersAt(lines, index).entries()) {
      if (DATE.test(header)) issuedAt = parseQuotedDate(header, issuedAt) ?? issuedAt;
      lines[index + offset] = SUBJECT.test(header) ? header.replace(SUBJECT, '') : '';
    }
  }
  return { ...block, issuedAt, text: lines.filter(Boolean).join('\n') };
}
