import { sortBy } from 'es-toolkit';
import { normalizeSearchText } from '../text';
import { toSegmentDraft, type Segment, type SegmentDraft } from '../trips';

interface Candidate {
  draft: SegmentDraft;
  segment: Segment;
  differenceMs: number;
}

function normalizeKey(text: string | null): string {
  return normalizeSearchText(text ?? '').replaceAll(' ', '');
}

/** The route of a flight or train; the property or company of anything else. */
function getRouteKey({ type, title, start, end }: SegmentDraft): string {
  if (type === 'flight') return `flight:${start.airportCode}:${end.airportCode}`;
  if (type === 'rail') return `rail:${normalizeKey(start.name)}:${normalizeKey(end.name)}`;
  return `${type}:${normalizeKey(title)}`;
}

function getStartDifferenceMs(draft: SegmentDraft, stored: SegmentDraft): number {
  if (!draft.start.date) return Number.MAX_SAFE_INTEGER;
  const draftStart = Date.parse(`${draft.start.date}T${draft.start.time ?? stored.start.time}Z`);
  return Math.abs(draftStart - Date.parse(`${stored.start.date}T${stored.start.time}Z`));
}

function isSameBooking(draft: SegmentDraft, stored: SegmentDraft): boolean {
  if (getRouteKey(draft) !== getRouteKey(stored)) return false;
  if (draft.confirmationCode && stored.confirmationCode) {
    return normalizeKey(draft.confirmationCode) === normalizeKey(stored.confirmationCode);
  }
  if (draft.type === 'hotel') return draft.start.date === stored.start.date;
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
