import { sortBy } from 'es-toolkit';
import { normalizeSearchText } from '../text';
import { isScheduledTransport, toSegmentDraft, type Segment, type SegmentDraft } from '../trips';

interface Candidate {
  draft: SegmentDraft;
  segment: Segment;
  differenceMs: number;
}

function normalizeKey(text: string | null): string {
  return normalizeSearchText(text ?? '').replaceAll(' ', '');
}

export function isSameCode(first: string, second: string | null): boolean {
  return normalizeKey(first) === normalizeKey(second);
}

/** Vendors shorten names: "Hotel Adler" is "Hotel Adler Berlin Mitte". */
function isSameName(first: string | null, second: string | null): boolean {
  const [firstKey, secondKey] = [normalizeKey(first), normalizeKey(second)];
  return (
    firstKey !== '' && secondKey !== '' && (firstKey.includes(secondKey) || secondKey.includes(firstKey))
  );
}

function hasSameFlightNumber(draft: SegmentDraft, stored: SegmentDraft): boolean {
  return (
    draft.type === 'flight' &&
    draft.carrierCode === stored.carrierCode &&
    draft.flightNumber === stored.flightNumber
  );
}

/** Compares the route of a flight or train, and the property or company of anything else. */
function hasSameRoute(draft: SegmentDraft, stored: SegmentDraft): boolean {
  const { type, title, start, end } = draft;
  if (type === 'rail')
    return isSameName(start.name, stored.start.name) && isSameName(end.name, stored.end.name);
  if (type !== 'flight') return isSameName(title, stored.title);
  // A cancellation often names the flight but not its airports.
  if (!start.airportCode || !end.airportCode) return hasSameFlightNumber(draft, stored);
  return start.airportCode === stored.start.airportCode && end.airportCode === stored.end.airportCode;
}

function getStartDifferenceMs(draft: SegmentDraft, stored: SegmentDraft): number {
  if (!draft.start.date) return Number.MAX_SAFE_INTEGER;
  const draftStart = Date.parse(`${draft.start.date}T${draft.start.time ?? stored.start.time}Z`);
  return Math.abs(draftStart - Date.parse(`${stored.start.date}T${stored.start.time}Z`));
}

function isSameBooking(draft: SegmentDraft, stored: SegmentDraft): boolean {
  if (draft.type !== stored.type) return false;
  if (draft.confirmationCode && stored.confirmationCode) {
    const isUnnamed = !isScheduledTransport(draft.type) && draft.title === null;
    const hasSameCode = isSameCode(draft.confirmationCode, stored.confirmationCode);
    return hasSameCode && (isUnnamed || hasSameRoute(draft, stored));
  }
  if (!hasSameRoute(draft, stored)) return false;
  if (draft.type === 'hotel' || hasSameFlightNumber(draft, stored))
    return draft.start.date === stored.start.date;
  return getStartDifferenceMs(draft, stored) === 0;
}

/**
 * Pairs drafts with stored segments one to one, nearest start first. A confirmation code identifies
 * a booking, which can hold several segments and even the same route twice.
 */
export function matchSegments(drafts: SegmentDraft[], segments: Segment[]): Map<SegmentDraft, Segment> {
  const candidates = segments.flatMap((segment): Candidate[] => {
    const stored = toSegmentDraft(segment);
    return drafts
      .filter((draft) => isSameBooking(draft, stored))
      .map((draft) => ({ draft, segment, differenceMs: getStartDifferenceMs(draft, stored) }));
  });

  const matches = new Map<SegmentDraft, Segment>();
  const matchedSegments = new Set<Segment>();
  for (const { draft, segment } of sortBy(candidates, ['differenceMs'])) {
    if (matches.has(draft) || matchedSegments.has(segment)) continue;
    matches.set(draft, segment);
    matchedSegments.add(segment);
  }
  return matches;
}
