import { MAX_IMPORT_BYTES } from '@business-travel/domain/imports';
import { getUtcDate, type Instant, type IsoDate } from '@business-travel/domain/time';
import { compact, isEqual, sumBy, uniq } from 'es-toolkit';
import { assembleBestReading } from './assemble/assemble-segments';
import { classifyConfirmation, type Classification } from './classify/classify-confirmation';
import { listStatements, type Statement } from './classify/statements';
import { readGdsSegments } from './gds/read-gds-segments';
import { readBoardingPassSegments } from './markup/boarding-pass';
import { readEventSegments } from './markup/calendar-events';
import { readSchemaOrgSegments } from './markup/schema-org';
import { mergeEvidence } from './merge-evidence';
import type { Block } from './normalize/block';
import { readMailBody } from './normalize/mail-body';
import { separatePanels } from './normalize/panels';
import { readDocument } from './normalize/read-document';
import { pairStackedLabels } from './normalize/stacked-labels';
import type { ParsedSegment } from './parsed-segment';
import { assertWithinLimit } from './rejected-input-error';
import { resolveCities } from './resolve/segment-cities';
import { precedesReplacementColumn } from './tag/previous-values';
import { tagText, type TextContext } from './tag/tag-text';

export interface Confirmation extends Classification {
  /** The segments with day and month swapped, if the input allows both readings of a date such as "04/07/2027". */
  swappedSegments?: ParsedSegment[];
  /** The readable text of the input. */
  text: string;
  /** The date of the innermost message, if the input is a mail. */
  issuedAt: Instant | null;
}

interface Evidence {
  structured: ParsedSegment[];
  inferred: ParsedSegment[];
  statements: Statement[];
  isDateOrderAmbiguous: boolean;
}

const MAX_TEXT_LENGTH = 1_000_000;

function collectEvidence(block: Block, defaults: TextContext): Evidence {
  const { text, alternativeText, html, event, barcode, senderName, issuedAt } = block;
  const referenceDate = issuedAt === undefined ? defaults.referenceDate : getUtcDate(issuedAt);
  if (event) {
    const inferred = readEventSegments(text, event, referenceDate);
    return { structured: [], inferred, statements: [], isDateOrderAmbiguous: false };
  }

  const tagged = tagText(text, { referenceDate, swapsDateOrder: defaults.swapsDateOrder, senderName });
  const pairedText = pairStackedLabels(tagged);
  // The columns of a table that compares old and new times are not two bookings.
  const comparesTimes = tagged.times.some((time) => precedesReplacementColumn(tagged, tagged, time));
  const readings = compact(uniq([pairedText, !comparesTimes && separatePanels(pairedText), alternativeText]));
  const markup = html && readSchemaOrgSegments(html, tagged);
  return {
    structured: [
      ...(markup?.segments ?? []),
      ...(barcode ? readBoardingPassSegments(barcode, referenceDate) : []),
      ...readGdsSegments(tagged),
    ],
    inferred: assembleBestReading(
      readings.map((reading) => (reading === text ? tagged : tagText(reading, tagged))),
    ),
    statements: listStatements(tagged),
    isDateOrderAmbiguous: markup?.segments.length ? markup.isDateOrderAmbiguous : tagged.isDateOrderAmbiguous,
  };
}

function classifyEvidence(evidence: Evidence[]): Classification {
  const segments = mergeEvidence(
    evidence.flatMap(({ structured }) => structured),
    evidence.flatMap(({ inferred }) => inferred),
  );
  return classifyConfirmation(
    evidence.flatMap(({ statements }) => statements),
    resolveCities(segments),
  );
}

/** Undefined if the other order of day and month changes nothing, or does not give the same number of `segments`. */
function findSwappedSegments(
  blocks: Block[],
  receivedOn: IsoDate,
  segments: ParsedSegment[],
): ParsedSegment[] | undefined {
  const swapped = classifyEvidence(
    blocks.map((block) => collectEvidence(block, { referenceDate: receivedOn, swapsDateOrder: true })),
  ).segments;
  return swapped.length === segments.length && !isEqual(swapped, segments) ? swapped : undefined;
}

function readConfirmation(blocks: Block[], receivedOn: IsoDate): Confirmation {
  const textLength = sumBy(blocks, ({ text }) => text.length);
  assertWithinLimit('too_large', 'textLength', textLength, MAX_TEXT_LENGTH);
  const evidence = blocks.map((block) => collectEvidence(block, { referenceDate: receivedOn }));
  const { kind, segments, cancelledBooking } = classifyEvidence(evidence);
  const isAmbiguous = evidence.some(({ isDateOrderAmbiguous }) => isDateOrderAmbiguous);
  return {
    kind,
    segments,
    cancelledBooking,
    swappedSegments: isAmbiguous ? findSwappedSegments(blocks, receivedOn, segments) : undefined,
    text: compact(blocks.map(({ text }) => text)).join('\n\n'),
    issuedAt: blocks.findLast(({ issuedAt }) => issuedAt !== undefined)?.issuedAt ?? null,
  };
}

/**
 * `receivedOn` resolves dates without a year when the input has no date of its own.
 * Throws `RejectedInputError` for input that exceeds a limit or cannot be read.
 */
export async function parseConfirmation(bytes: Uint8Array, receivedOn: IsoDate): Promise<Confirmation> {
  assertWithinLimit('too_large', 'byteCount', bytes.length, MAX_IMPORT_BYTES);
  const { blocks, plainTextBodies, attachmentErrors } = await readDocument(bytes);
  const confirmation = readConfirmation(blocks, receivedOn);
  if (confirmation.kind !== 'none') return confirmation;
  const plainTextConfirmation = readConfirmation(plainTextBodies.flatMap(readMailBody), receivedOn);
  if (plainTextConfirmation.kind !== 'none') return plainTextConfirmation;
  // An unreadable attachment, such as the terms of carriage, matters only if the rest holds no booking.
  if (attachmentErrors[0]) throw attachmentErrors[0];
  return confirmation;
}
