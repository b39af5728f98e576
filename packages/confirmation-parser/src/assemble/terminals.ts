import { compact } from 'es-toolkit';
import type { ParsedSegment } from '../parsed-segment';
import type { AirportTag } from '../tag/airports';
import { hasKind, listKeywords } from '../tag/keywords';
import type { TaggedText } from '../tag/tag-text';
import { findCellInColumn, getCell } from '../text/cells';
import { findMatchSpans, getLine, getText } from '../text/source-text';
import {
  findSpanAfter,
  findSpanBefore,
  listSpansBetween,
  listSpansIn,
  overlapsAny,
  removeOverlaps,
  sortSpans,
  type Span,
} from '../text/spans';
import { readLabelledMatch } from './details';
import type { FlightLeg } from './flight-legs';
import type { Place } from './place-roles';

type Field = 'depTerminal' | 'arrTerminal';

/** A mention of the airport or the time at one end of a flight. */
interface EndMention extends Span {
  field: Field;
}

interface TerminalMention extends Span {
  name: string;
}

const NAME_AFTER_LABEL = /[ \t:]*(t?\d{1,2}[a-z]?|[a-z](?! \p{L}{2}))(?![\p{L}\d]|[:.]\d)/uy;
/** "T2", "North Terminal" and "第2ターミナル". */
const OTHER_NAME =
  /\bt[1-9][a-z]?\b(?!:)|\b(?:north|south)(?= terminal)|(?<=第|제)\d(?=ターミナル|航|터미널|여객)/g;
const MAX_LINE_DISTANCE = 2;

function listTerminals(tagged: TaggedText, section: Span): TerminalMention[] {
  const labelled = listSpansIn(listKeywords(tagged, 'terminal'), section).map((label) => {
    const name = readLabelledMatch(tagged, label, NAME_AFTER_LABEL);
    return name && { start: label.start, end: label.end + name.length + 1, line: label.line, name };
  });
  const others = findMatchSpans(tagged, OTHER_NAME, section).map((span) => ({
    name: getText(tagged, span),
    ...span,
  }));
  return removeOverlaps([...compact(labelled), ...others]);
}

function listEndMentions(
  airports: AirportTag[],
  place: Place,
  time: Span | undefined,
  field: Field,
): EndMention[] {
  const spans = compact([...airports.filter(({ code }) => code === place.key), time]);
  return spans.map(({ start, end, line }) => ({ start, end, line, field }));
}

function findOnlyField(mentions: EndMention[]): Field | undefined {
  const firstField = mentions[0]?.field;
  return mentions.every(({ field }) => field === firstField) ? firstField : undefined;
}

/** "Arrival terminal: 2". */
function findLabelledField(tagged: TaggedText, terminal: Span): Field | undefined {
  const line = getLine(tagged, terminal);
  const label = listSpansBetween(tagged.keywords, line.start, terminal.start).findLast((keyword) =>
    hasKind(keyword, 'departure', 'arrival'),
  );
  if (!label || findSpanAfter(listKeywords(tagged, 'terminal'), label.end)?.start !== label.end + 1)
    return undefined;
  return hasKind(label, 'departure') ? 'depTerminal' : 'arrTerminal';
}

/** The end that is named before `terminal` or above it. Undefined below a row that names both. */
function findNearbyField(tagged: TaggedText, terminal: Span, mentions: EndMention[]): Field | undefined {
  const previous = findSpanBefore(mentions, terminal.start);
  if (previous && previous.start >= getCell(tagged, terminal).start) return previous.field;
  const line = getLine(tagged, terminal);
  const mentionsBefore = listSpansBetween(mentions, line.start, terminal.start);
  if (mentionsBefore.length > 0) return findOnlyField(mentionsBefore.slice(-2));
  if (!previous || terminal.line - previous.line > MAX_LINE_DISTANCE) return undefined;
  const cellAbove = findCellInColumn(tagged, terminal, previous.line - terminal.line);
  if (cellAbove && overlapsAny(mentions, cellAbove)) return findOnlyField(listSpansIn(mentions, cellAbove));
  const isInFirstCell = getCell(tagged, terminal).start === line.start;
  return isInFirstCell ? findOnlyField(listSpansIn(mentions, getLine(tagged, previous))) : undefined;
}

/** The terminals that `section` of the text assigns to one end of `leg` without doubt. */
export function findTerminals(
  tagged: TaggedText,
  airports: AirportTag[],
  leg: FlightLeg,
  section: Span,
): Pick<ParsedSegment, Field> {
  const terminals = listTerminals(tagged, section);
  if (terminals.length === 0) return {};
  const sectionAirports = listSpansIn(airports, section);
  const mentions = sortSpans([
    ...listEndMentions(sectionAirports, leg.origin, leg.departure, 'depTerminal'),
    ...listEndMentions(sectionAirports, leg.destination, leg.arrival, 'arrTerminal'),
  ]);
  const names: Pick<ParsedSegment, Field> = {};
  for (const terminal of terminals) {
    const field = findLabelledField(tagged, terminal) ?? findNearbyField(tagged, terminal, mentions);
    if (field) names[field] ??= terminal.name.toUpperCase();
  }
  return names;
}
