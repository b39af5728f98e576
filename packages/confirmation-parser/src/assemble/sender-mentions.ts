import type { TaggedText } from '../tag/tag-text';
import { isNameWord } from '../tag/word-classes';
import { createSpan } from '../text/source-text';
import { listSpansIn, type Span } from '../text/spans';

/** "Reservations - Hotel Adler" has two parts. */
const PART_SEPARATOR = / [-–] |[\t,:]\s?/;

/** The first mention of each part of the sender's name that the text has as a name. */
export function listSenderMentions(tagged: TaggedText): Span[] {
  return (tagged.senderName ?? '')
    .toLowerCase()
    .split(PART_SEPARATOR)
    .flatMap((part) => {
      const start = part ? tagged.text.indexOf(part) : -1;
      return start < 0 ? [] : createSpan(tagged, start, part.length);
    })
    .filter((span) => listSpansIn(tagged.words, span).some(isNameWord));
}
