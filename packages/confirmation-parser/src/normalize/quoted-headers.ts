import { getUtcDate, type Instant } from '@business-travel/domain/time';
import { compact, takeWhile } from 'es-toolkit';
import { tagText } from '../tag/tag-text';
import type { Block } from './block';

function createHeaderPattern(names: string): RegExp {
  return new RegExp(`^(?:${names})\\s?:\\s*`, 'i');
}

const SENDER = createHeaderPattern(
  'from|von|de|da|van|från|fra|lähettäjä|kimden|od|от|от кого|差出人|送信者|보낸 ?사람|发件人|من',
);
const DATE = createHeaderPattern(
  'date|sent|datum|dato|sendt|lähetetty|tarih|gesendet|envoyé|fecha|enviad[oa](?: el| em)?|data|inviato|verzonden|skickat|wysłano|дата|отправлено|日付|日時|送信日時|날짜|보낸 날짜|日期|发送时间|التاريخ|تاريخ الإرسال|تم الإرسال',
);
const SUBJECT = createHeaderPattern(
  'subject|betreff|objet|asunto|oggetto|assunto|onderwerp|ämne|emne|aihe|předmět|konu|temat|тема|件名|제목|主题|الموضوع',
);
const RECIPIENT = createHeaderPattern(
  'to|cc|reply-to|an|antwort an|à|pour|para|a|aan|till|til|vastaanottaja|komu|kime|do|кому|宛先|받는 ?사람|收件人|إلى',
);
/** The line above a quoted reply: "On 7 Sep 2027, at 19:12, Ann wrote:". */
const ATTRIBUTION =
  /^(?:on|am|le|el|il|em|op|den|w dniu) .{0,30}\d{4}.{0,120} (?:wrote|schrieb|a écrit|escribió|ha scritto|escreveu|schreef|skrev|napisał).{0,80}:$/i;
const MAIL_ADDRESS = /"|\s?[<[].*/g;
const MAX_HEADER_COUNT = 7;

function isHeader(line: string): boolean {
  return [SENDER, DATE, SUBJECT, RECIPIENT].some((pattern) => pattern.test(line));
}

/** An itinerary has "From:", "To:" and "Date:" lines too, but neither a subject nor a mail address. */
function listHeadersAt(lines: string[], index: number): string[] {
  const firstLine = lines[index] ?? '';
  if (!firstLine.includes(':')) return [];
  if (ATTRIBUTION.test(firstLine)) return [firstLine];
  if (!SENDER.test(firstLine) && !SUBJECT.test(firstLine)) return [];
  const headers = takeWhile(lines.slice(index, index + MAX_HEADER_COUNT), isHeader);
  // A letter has a subject line too, below its letterhead.
  if (index > 0 && headers.length === 1 && SUBJECT.test(firstLine)) return [];
  return headers.some((line) => SUBJECT.test(line) || line.includes('@')) ? headers : [];
}

/** A quoted date names no reliable zone, so it is read as UTC. */
function parseQuotedDate(line: string, outerIssuedAt: Instant | undefined): Instant | undefined {
  if (!/\d{4}/.test(line)) return undefined;
  const { dates, times } = tagText(line, { referenceDate: getUtcDate(outerIssuedAt ?? 0) });
  return dates[0] && Date.parse(`${dates[0].date}T${times[0]?.time ?? '00:00'}Z`);
}

/**
 * Splits `block` at the headers of forwards and replies, so a note or signature does not mix with the mail below it.
 * Of each header, the subject remains and the date becomes `issuedAt`.
 */
export function splitAtQuotedHeaders({ text, html, senderName, issuedAt }: Block): Block[] {
  const lines = text.split('\n');
  let message = { lines: new Array<string>(), senderName, issuedAt };
  const messages = [message];
  let index = 0;
  while (index < lines.length) {
    const headers = listHeadersAt(lines, index);
    if (headers.length > 0) {
      const dateHeader = headers.find((header) => DATE.test(header) || ATTRIBUTION.test(header)) ?? '';
      message = {
        lines: headers.filter((header) => SUBJECT.test(header)).map((header) => header.replace(SUBJECT, '')),
        senderName: headers
          .find((header) => SENDER.test(header))
          ?.replace(SENDER, '')
          .replace(MAIL_ADDRESS, ''),
        issuedAt: parseQuotedDate(dateHeader, message.issuedAt) ?? message.issuedAt,
      };
      messages.push(message);
    } else {
      message.lines.push(lines[index] ?? '');
    }
    index += Math.max(headers.length, 1);
  }
  return messages.map((part) => ({
    text: compact(part.lines).join('\n'),
    senderName: part.senderName,
    issuedAt: part.issuedAt,
    html: part === message ? html : undefined,
  }));
}
