import type { TaggedText } from '../tag/tag-text';
import { isNameWord } from '../tag/word-classes';
import { createSpan } from '../text/source-text';
import { listSpansIn, type Span } from '../text/spans';

/** "Reservations - Hotel Adler" has two parts. */
const PART_SEPARATOR = / [-–] |[\t,:]\s?/;

const LINE_OF_BUSINESS = / (?:car rentals?|car hire|rent a car|reservations)$/;

/** The first mention of each part of the sender's name that the text has as a name. */
export function listSenderMentions(tagged: TaggedText): Span[] {
  return (tagged.senderName ?? '')
    .toLowerCase()
    .split(PART_SEPARATOR)
    .flatMap((part) => {
      const name = [part, part.replace(LINE_OF_BUSINESS, '')].find(
        (spelling) => spelling && tagged.text.includes(spelling),
      );
      return name ? createSpan(tagged, tagged.text.indexOf(name), name.length) : [];
    })
    .filter((span) => listSpansIn(tagged.words, span).some(isNameWord));
}
