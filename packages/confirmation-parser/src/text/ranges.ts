import { getTextBetween, type SourceText } from './source-text';
import type { Span } from './spans';

const RANGE_GAP =
  /^\.?(?: ?[-–~〜] ?| (?:to|through|until|bis|au|al?|à|às|alle|t\/m|tot|till|do|до|по|and|und|et|y|en?|och|и) )$/;

/** True for two times or weekdays that read as "from one to the other" or "between one and the other". */
export function isRange(source: SourceText, first: Span, last: Span): boolean {
  return RANGE_GAP.test(getTextBetween(source, first, last));
}
