import { MAX_IMPORT_BYTES } from '@business-travel/domain/imports';
import { getUtcDate, type Instant, type IsoDate } from '@business-travel/domain/time';
import { uniq } from 'es-toolkit';
import { assembleBestReading } from './assemble/assemble-segments';
import { classifyConfirmation, type ConfirmationKind } from './classify/classify-confirmation';
import { readGdsSegments } from './gds/read-gds-segments';
import { readBoardingPassSegments } from './markup/boarding-pass';
import { readEventSegments } from './markup/calendar-events';
import { readSchemaOrgSegments } from './markup/schema-org';
import { mergeEvidence } from './merge-evidence';
import type { Block } from './normalize/block';
import { separatePanels } from './normalize/columns';
import { readDocument } from './normalize/read-document';
import type { ParsedSegment } from './parsed-segment';
import { assertWithinLimit } from './rejected-input-error';
import { resolveCities } from './resolve/segment-cities';

export interface Confirmation {
  kind: ConfirmationKind;
  segments: ParsedSegment[];
  /** The readable text of the input. */
  text: string;
  /** The date of the innermost message, if the input is a mail. */
  issuedAt: Instant | null;
}

interface Evidence {
  structured: ParsedSegment[];
  inferred: ParsedSegment[];
}

function collectEvidence(block: Block, receivedOn: IsoDate): Evidence {
  const { text, alternativeText, html, event, barcode, issuedAt } = block;
  const referenceDate = issuedAt === undefined ? receivedOn : getUtcDate(issuedAt);
  if (event) return { structured: [], inferred: readEventSegments(text, event, referenceDate) };

  return {
    structured: [
      ...(html ? readSchemaOrgSegments(html, text, referenceDate) : []),
      ...(barcode ? readBoardingPassSegments(barcode, referenceDate) : []),
      ...readGdsSegments(text, referenceDate),
    ],
    inferred: assembleBestReading(uniq([text, separatePanels(text), alternativeText ?? text]), referenceDate),
  };
}

/**
 * `receivedOn` resolves dates without a year when the input has no date of its own.
 * Throws `RejectedInputError` for input that exceeds a limit or cannot be read.
 */
export async function parseConfirmation(bytes: Uint8Array, receivedOn: IsoDate): Promise<Confirmation> {
  assertWithinLimit('too_large', 'byteCount', bytes.length, MAX_IMPORT_BYTES);
  const { blocks, attachmentErrors } = await readDocument(bytes);
  const evidence = blocks.map((block) => collectEvidence(block, receivedOn));
  const segments = mergeEvidence(
    evidence.flatMap(({ structured }) => structured),
    evidence.flatMap(({ inferred }) => inferred),
  );
  // An unreadable attachment, such as the terms of carriage, matters only if the rest holds no booking.
  if (segments.length === 0 && attachmentErrors[0]) throw attachmentErrors[0];

  const issueTimes = blocks.flatMap(({ issuedAt }) => issuedAt ?? []);
  return {
    ...classifyConfirmation(blocks, resolveCities(segments)),
    text: blocks
      .map(({ text }) => text)
      .join('\n\n')
      .trim(),
    issuedAt: issueTimes.at(-1) ?? null,
  };
}
