import { compact, dropWhile } from 'es-toolkit';
import type { ParsedSegment } from '../parsed-segment';
import type { CodeTag } from '../tag/codes';
import { createPhraseIndex, findPhrases } from '../text/phrases';
import { getText } from '../text/source-text';
import { listSpansIn } from '../text/spans';
import type { Statement } from './statements';

/** The first code of the itinerary stands for the whole trip if it is a general reference or a record locator. */
function selectByCode(statement: Statement, segments: ParsedSegment[], codes: CodeTag[]): ParsedSegment[] {
  const text = getText(statement.tagged, statement).toUpperCase();
  const namedSegments = segments.filter(
    ({ confirmationCode }) => confirmationCode && text.includes(confirmationCode),
  );
  if (namedSegments.length === 0) return [];
  const tags = dropWhile(codes, ({ line }) => line === statement.line);
  const startsWithTripCode =
    tags[0]?.kind === 'otherCode' || namedSegments.some(({ type }) => type === 'flight');
  const ownCodes = tags
    .map(({ code }) => code)
    .filter((code) => !startsWithTripCode || code !== tags[0]?.code);
  return namedSegments.filter(({ confirmationCode = '' }) => ownCodes.includes(confirmationCode));
}

function selectByName(statement: Statement, segments: ParsedSegment[]): ParsedSegment[] {
  const { tagged } = statement;
  const index = createPhraseIndex(
    segments.map(
      (segment) =>
        [segment, segment.name ?? compact([segment.carrierCode, segment.flightNumber]).join(' ')] as const,
    ),
  );
  return findPhrases(tagged, listSpansIn(tagged.words, statement), index).flatMap(({ values }) => values);
}

/** Those of `segments` whose code, or else whose name, `statement` has. `codes` are those of its whole text. */
export function listIdentifiedSegments(
  statement: Statement,
  segments: ParsedSegment[],
  codes: CodeTag[],
): ParsedSegment[] {
  const codedSegments = selectByCode(statement, segments, codes);
  return codedSegments.length > 0 ? codedSegments : selectByName(statement, segments);
}
