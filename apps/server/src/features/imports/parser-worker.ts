import { randomUUID } from 'node:crypto';
import {
  convertToDraft,
  parseConfirmation,
  RejectedInputError,
  type Confirmation,
} from '@business-travel/confirmation-parser';
import { MAX_IMPORT_TEXT_LENGTH, type ParsedImport } from '@business-travel/domain/imports';
import type { IsoDate } from '@business-travel/domain/time';
import { sanitizeText } from '../../database/sanitize-text';

export interface ParserInput {
  bytes: Uint8Array;
  receivedOn: IsoDate;
}

export type ParserOutput = Pick<ParsedImport, 'failureReason'> &
  Partial<
    Pick<ParsedImport, 'issuedAt' | 'originalText' | 'segments'> & Pick<Confirmation, 'cancelledBooking'>
  >;

export default async function parseBytes({ bytes, receivedOn }: ParserInput): Promise<ParserOutput> {
  try {
    const { kind, segments, swappedSegments, cancelledBooking, text, issuedAt } = await parseConfirmation(
      bytes,
      receivedOn,
    );
    const swappedDrafts = swappedSegments?.map(convertToDraft);
    return {
      failureReason: kind === 'none' ? 'no_booking' : null,
      cancelledBooking,
      issuedAt,
      originalText: sanitizeText(text.slice(0, MAX_IMPORT_TEXT_LENGTH)),
      segments: segments.map((segment, index) => ({
        id: randomUUID(),
        draft: convertToDraft(segment),
        swappedDraft: swappedDrafts?.[index],
        decision: 'undecided',
      })),
    };
  } catch (error) {
    // An error loses its class on the way to the main thread.
    if (error instanceof RejectedInputError) return { failureReason: error.reason };
    throw error;
  }
}
