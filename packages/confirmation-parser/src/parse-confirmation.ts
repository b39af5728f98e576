import { MAX_IMPORT_BYTES } from '@business-travel/domain/imports';
import { getUtcDate, type Instant, type IsoDate } from '@business-travel/domain/time';
import { compact, sumBy, uniq } from 'es-toolkit';
import { assembleBestReading } from './assemble/assemble-segments';
import { classifyConfirmation, type ConfirmationKind } from './classify/classify-confirmation';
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
import type { ParsedSegment } from './parsed-segment';
import { assertWithinLimit } from './rejected-input-error';
import { resolveCities } from './resolve/segment-cities';
import { tagText } from './tag/tag-text';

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
  statements: Statement[];
}

const MAX_TEXT_LENGTH = 1_000_000;

function collectEvidence(block: Block, receivedOn: IsoDate): Evidence {
  const { text, alternativeText, html, event, barcode, issuedAt } = block;
  const referenceDate = issuedAt === undefined ? receivedOn : getUtcDate(issuedAt);
  if (event)
    return { structured: [], inferred: readEventSegments(text, event, referenceDate), statements: [] };

  const tagged = tagText(text, referenceDate);
  const otherTexts = compact(uniq([text, separatePanels(text), alternativeText]).slice(1));
  const structured = [
    ...(html ? readSchemaOrgSegments(html, tagged) : []),
    ...(barcode ? readBoardingPassSegments(barcode, referenceDate) : []),
    ...readGdsSegments(text, referenceDate),
  ];
  const inferred = assembleBestReading([tagged, ...otherTexts.map((other) => tagText(other, referenceDate))]);

  return { structured, inferred, statements: listStatements(tagged) };
}

function readConfirmation(blocks: Block[], receivedOn: IsoDate): Confirmation {
  assertWithinLimit(
    'too_large',
    'textLength',
    sumBy(blocks, ({ text }) => text.length),
    MAX_TEXT_LENGTH,
  );
  const evidence = blocks.map((block) => collectEvidence(block, receivedOn));
  const segments = mergeEvidence(
    evidence.flatMap(({ structured }) => structured),
    evidence.flatMap(({ inferred }) => inferred),
  );
  return {
    ...classifyConfirmation(
      evidence.flatMap(({ statements }) => statements),
      resolveCities(segments),
    ),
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
