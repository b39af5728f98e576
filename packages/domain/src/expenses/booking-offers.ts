import { groupBy, sortBy } from 'es-toolkit';
import { getDateInZone } from '../time';
import type { Segment, SegmentType } from '../trips';
import type { Expense, ExpenseCategory } from './expense';

/** A booking with a price. */
export interface BookingOffer extends Pick<Expense, 'amountMinorUnits' | 'currency' | 'category' | 'date'> {
  /** The booking's first segment. */
  segment: Segment;
  segmentIds: string[];
}

const CATEGORIES_BY_SEGMENT_TYPE: Record<SegmentType, ExpenseCategory> = {
  flight: 'air',
  hotel: 'lodging',
  car: 'transport',
  rail: 'transport',
  meeting: 'other',
  activity: 'other',
};

/** A confirmation can repeat its total on each leg. */
function getBookingKey({ id, type, confirmationCode, priceMinorUnits, priceCurrency }: Segment): string {
  return confirmationCode === null ? id : [type, confirmationCode, priceMinorUnits, priceCurrency].join('/');
}

function createOffer(segments: Segment[]): BookingOffer | null {
  const [segment] = segments;
  if (!segment?.priceMinorUnits || segment.priceCurrency === null) return null;
  return {
    segment,
    segmentIds: segments.map(({ id }) => id),
    amountMinorUnits: segment.priceMinorUnits,
    currency: segment.priceCurrency,
    category: CATEGORIES_BY_SEGMENT_TYPE[segment.type],
    date: getDateInZone(segment.startAt, segment.startTimeZone),
  };
}

function isRecordedBy(offer: BookingOffer, expense: Expense): boolean {
  if (expense.segmentId !== null) return offer.segmentIds.includes(expense.segmentId);
  return expense.amountMinorUnits === offer.amountMinorUnits && expense.currency === offer.currency;
}

/** One offer for each priced booking that is neither wholly cancelled nor among `expenses`. */
export function listBookingOffers(segments: Segment[], expenses: Expense[]): BookingOffer[] {
  return Object.values(groupBy(sortBy(segments, ['startAt']), getBookingKey))
    .filter((booking) => booking.some(({ isCancelled }) => !isCancelled))
    .flatMap((booking) => createOffer(booking) ?? [])
    .filter((offer) => !expenses.some((expense) => isRecordedBy(offer, expense)));
}
