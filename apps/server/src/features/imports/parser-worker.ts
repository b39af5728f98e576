import { convertToDraft, parseConfirmation } from '@business-travel/confirmation-parser';
import type { Instant, IsoDate } from '@business-travel/domain/time';
import type { SegmentDraft } from '@business-travel/domain/trips';

export interface ParserInput {
  bytes: Uint8Array;
  receivedOn: IsoDate;
}

export interface ParserOutput {
  drafts: SegmentDraft[];
  issuedAt: Instant | null;
}

export default async function parseDrafts({ bytes, receivedOn }: ParserInput): Promise<ParserOutput> {
  const { segments, issuedAt } = await parseConfirmation(bytes, receivedOn);
  return { drafts: segments.map(convertToDraft), issuedAt };
}
