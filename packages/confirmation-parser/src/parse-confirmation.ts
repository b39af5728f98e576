import { getUtcDate, type Instant, type IsoDate } from '@business-travel/domain/time';
import { readSchemaOrgSegments } from './markup/schema-org';
import { mergeEvidence } from './merge-evidence';
import { readDocument } from './normalize/read-document';
import type { ParsedSegment } from './parsed-segment';
import { assembleFlights } from './text/assemble-flights';

export interface Confirmation {
  segments: ParsedSegment[];
  /** The readable text of the input. */
  text: string;
  /** The date of the innermost message, if the input is a mail. */
  issuedAt: Instant | null;
}

/** `receivedOn` resolves dates without a year when the input has no date of its own. */
export async function parseConfirmation(bytes: Uint8Array, receivedOn: IsoDate): Promise<Confirmation> {
  const { text, htmlDocument, issuedAt } = await readDocument(bytes);
  const referenceDate = issuedAt === null ? receivedOn : getUtcDate(issuedAt);
  const markupSegments = htmlDocument ? readSchemaOrgSegments(htmlDocument) : [];
  const textSegments = assembleFlights(text, referenceDate);
  return { segments: mergeEvidence(markupSegments, textSegments), text, issuedAt };
}
