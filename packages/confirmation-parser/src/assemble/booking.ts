import type { ParsedSegment } from '../parsed-segment';
import type { Span } from '../tag/spans';

/** A segment with the part of the text that states it. */
export interface Booking extends Span {
  segment: ParsedSegment;
  /** The departure time, or the date on which a stay or rental starts. */
  anchor: Span;
  /** How well the text supports this reading. */
  score: number;
}
