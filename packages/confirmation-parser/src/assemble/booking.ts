import type { ParsedSegment } from '../parsed-segment';
import type { Span } from '../text/spans';

/** A segment with the part of the text that states it. */
export interface Booking extends Span {
  segment: ParsedSegment;
  /** The departure time, or the date on which a stay or rental starts. */
  anchor: Span;
  /** How well the text supports this reading. */
  score: number;
}

export function createBooking(
  { start, end, line }: Span,
  anchor: Span,
  score: number,
  segment: ParsedSegment,
): Booking {
  return { start, end, line, anchor, score, segment };
}

export function hasSeveralTypes(bookings: Booking[]): boolean {
  return bookings.some(({ segment }) => segment.type !== bookings[0]?.segment.type);
}
