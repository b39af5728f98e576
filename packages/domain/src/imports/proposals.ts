import { isNotNil, pickBy } from 'es-toolkit';
import type { Instant } from '../time';
import {
  resolveSegmentDraft,
  toSegmentDraft,
  type DraftResolution,
  type Segment,
  type SegmentDraft,
} from '../trips';
import { listChangedFields } from './changes';
import { matchSegments } from './match-segments';
import type { ImportedSegment, ParsedImport } from './parsed-import';

/**
 * `outdated` means that a newer confirmation was already applied to the stored segment, and
 * `unmatched` that a cancellation refers to no stored segment.
 */
export type ProposalKind = 'new' | 'changed' | 'cancelled' | 'unchanged' | 'outdated' | 'unmatched';

/** What accepting one imported segment would do. `draft` includes the stored values that the import omits. */
export interface Proposal extends ImportedSegment {
  kind: ProposalKind;
  storedSegment: Segment | null;
  resolution: DraftResolution;
}

export function getIssuedAt(parsedImport: ParsedImport): Instant {
  return parsedImport.issuedAt ?? parsedImport.receivedAt;
}

/** False if accepting `proposal` would leave the itinerary as it is. */
export function changesItinerary({ kind }: Proposal): boolean {
  return kind === 'new' || kind === 'changed' || kind === 'cancelled';
}

/** The seat, terminals and operator of one flight do not carry over to the flight that replaces it. */
function clearFlightDetails(draft: SegmentDraft): SegmentDraft {
  return {
    ...draft,
    seat: null,
    operatingCarrierCode: null,
    operatingFlightNumber: null,
    start: { ...draft.start, terminal: null },
    end: { ...draft.end, terminal: null },
  };
}

function mergeDrafts(previous: SegmentDraft, imported: SegmentDraft): SegmentDraft {
  if (imported.isCancelled) return { ...previous, isCancelled: true };
  const isRebooked = imported.flightNumber !== null && imported.flightNumber !== previous.flightNumber;
  const stored = isRebooked ? clearFlightDetails(previous) : previous;
  return {
    ...stored,
    ...pickBy(imported, isNotNil),
    start: { ...stored.start, ...pickBy(imported.start, isNotNil) },
    end: { ...stored.end, ...pickBy(imported.end, isNotNil) },
  };
}

function classifyChange(storedSegment: Segment, mergedDraft: SegmentDraft, issuedAt: Instant): ProposalKind {
  if (listChangedFields(toSegmentDraft(storedSegment), mergedDraft).length === 0) return 'unchanged';
  if (issuedAt < (storedSegment.confirmationIssuedAt ?? 0)) return 'outdated';
  return mergedDraft.isCancelled ? 'cancelled' : 'changed';
}

function createProposal(
  imported: ImportedSegment,
  storedSegment: Segment | null,
  issuedAt: Instant,
): Proposal {
  if (!storedSegment) {
    const kind = imported.draft.isCancelled ? 'unmatched' : 'new';
    return { ...imported, kind, storedSegment, resolution: resolveSegmentDraft(imported.draft) };
  }
  const draft = mergeDrafts(toSegmentDraft(storedSegment), imported.draft);
  const kind = classifyChange(storedSegment, draft, issuedAt);
  return { ...imported, draft, kind, storedSegment, resolution: resolveSegmentDraft(draft) };
}

/** One proposal for each segment of `parsedImport`, in the same order. */
export function listProposals(parsedImport: ParsedImport, storedSegments: Segment[]): Proposal[] {
  const drafts = parsedImport.segments.map(({ draft }) => draft);
  const matches = matchSegments(drafts, storedSegments);
  return parsedImport.segments.map((imported) =>
    createProposal(imported, matches.get(imported.draft) ?? null, getIssuedAt(parsedImport)),
  );
}
