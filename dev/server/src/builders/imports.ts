import { randomUUID } from 'node:crypto';
import type { ParsedImport } from '@business-travel/domain/imports';
import type { SegmentDraft } from '@business-travel/domain/trips';

export function buildParsedImport(drafts: SegmentDraft[], fields: Partial<ParsedImport> = {}): ParsedImport {
  return {
    id: randomUUID(),
    updatedAt: Date.UTC(2020, 0, 1),
    state: 'parsed',
    failureReason: null,
    rawFrom: null,
    receivedAt: Date.UTC(2027, 2, 1),
    issuedAt: null,
    originalText: '',
    segments: drafts.map((draft) => ({ id: randomUUID(), draft, decision: 'undecided' })),
    ...fields,
  };
}
