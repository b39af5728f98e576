import { filterKeywords, hasKind } from '../tag/keywords';
import { listSpansBetween } from '../tag/spans';
import type { TaggedText } from '../tag/tag-text';

const OPENING_LENGTH = 300;
const PRODUCT_KINDS = [
  'airportService',
  'flight',
  'train',
  'hotel',
  'lodging',
  'car',
  'rentalBrand',
] as const;

/**
 * True if the first product that the text names is parking, a transfer or a lounge. Such a booking quotes a flight
 * number or a vehicle beside times of its own.
 */
export function isAirportService({ keywords }: TaggedText): boolean {
  const [product] = filterKeywords(listSpansBetween(keywords, 0, OPENING_LENGTH), ...PRODUCT_KINDS);
  return product !== undefined && hasKind(product, 'airportService');
}
