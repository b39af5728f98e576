import type { KeywordKind } from '../tag/keyword-kinds';
import { hasKind } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { listSpansBetween } from '../text/spans';

const MAX_PRODUCT_OFFSET = 300;
const PRODUCT_KINDS = [
  'airportService',
  'otherTopic',
  'flight',
  'train',
  'hotel',
  'lodging',
  'car',
  'rentalBrand',
] as const;

/** True if the first product that the text names, which is usually what it books, has one of `kinds`. */
export function isFirstProduct({ keywords }: TaggedText, ...kinds: KeywordKind[]): boolean {
  const product = listSpansBetween(keywords, 0, MAX_PRODUCT_OFFSET).find((keyword) =>
    hasKind(keyword, ...PRODUCT_KINDS),
  );
  return product !== undefined && hasKind(product, ...kinds);
}
