import { listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { getCellContext } from '../text/cells';
import { getText } from '../text/source-text';
import { overlapsAny, type Span } from '../text/spans';

const NOTICE_KINDS = ['unrelated', 'terms', 'advertisement'] as const;

/** True in a sentence about a discount, a deadline, a fee or a closure. */
export function isInNotice(tagged: TaggedText, span: Span): boolean {
  const context = getCellContext(tagged, span);
  return (
    getText(tagged, context).includes('%') ||
    NOTICE_KINDS.some((kind) => overlapsAny(listKeywords(tagged, kind), context))
  );
}
