import type { Role } from '../tag/keyword-kinds';
import { hasKind } from '../tag/keywords';
import { findRole } from '../tag/roles';
import type { TaggedText } from '../tag/tag-text';
import { getLine } from '../text/source-text';
import { findSpanBefore, overlapsAny, type Span } from '../text/spans';
import { isTravelRole } from './schedules';

/** An airport or station in the text. */
export interface Place<TTag = unknown> extends Span {
  tag: TTag;
  /** Equal for all mentions of one place. */
  key: string;
  score: number;
  role: Role | undefined;
  /** True if a time is on its line, to which it then most likely belongs. */
  isBesideTime: boolean;
}

const MAX_PREPOSITION_GAP = 3;

function findPlaceRole(tagged: TaggedText, tag: Span, tags: Span[]): Role | undefined {
  const keyword = findSpanBefore(tagged.keywords, tag.start);
  const isHeadingRow =
    keyword && keyword.line !== tag.line && getLine(tagged, keyword).start !== keyword.start;
  if (
    keyword &&
    !isHeadingRow &&
    tag.start - keyword.end <= MAX_PREPOSITION_GAP &&
    hasKind(keyword, 'from', 'to')
  )
    return hasKind(keyword, 'from') ? 'departure' : 'arrival';
  const role = findRole(tagged, tagged.keywords, tag, tags);
  return isTravelRole(role) ? role : undefined;
}

/** Adds the role that "from", "to" or a label gives to each of `tags`. */
export function createPlaces<TTag extends Span & { score: number }>(
  tagged: TaggedText,
  tags: TTag[],
  getKey: (tag: TTag) => string,
): Place<TTag>[] {
  const travelTimes = tagged.times.filter(({ role }) => isTravelRole(role));
  return tags.map((tag) => ({
    start: tag.start,
    end: tag.end,
    line: tag.line,
    tag,
    key: getKey(tag),
    score: tag.score,
    role: findPlaceRole(tagged, tag, tags),
    isBesideTime: overlapsAny(travelTimes, getLine(tagged, tag)),
  }));
}
