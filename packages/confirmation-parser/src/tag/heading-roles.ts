import { compact, uniq } from 'es-toolkit';
import { findCellInColumn, findNextCell, getCell } from '../text/cells';
import { getLine, getText, type Line, type SourceText } from '../text/source-text';
import { findSpanAfter, listSpansIn, overlapsAny, type Span } from '../text/spans';
import type { Role } from './keyword-kinds';
import type { Keyword } from './keywords';

const MAX_HEADING_LENGTH = 40;
const MAX_HEADING_ROW_LENGTH = 200;
const MAX_TABLE_ROW_COUNT = 8;

/** The different roles that `heading` names, or none if it has a value of its own. */
function listRoles(source: SourceText, keywords: Keyword[], heading: Span | undefined): Role[] {
  if (!heading || heading.end - heading.start > MAX_HEADING_ROW_LENGTH) return [];
  if (/(?<!\()\d|:.|[.!]$(?<=\p{L}{4}.)/u.test(getText(source, heading))) return [];
  return uniq(compact(listSpansIn(keywords, heading).map(({ role }) => role)));
}

/** Where the text has lost the columns of a table, the values take the roles of its headings in their order. */
function matchByOrder(roles: Role[], values: Span[], value: Span): Role | undefined {
  return roles.length > 1 && roles.length === values.length ? roles[values.indexOf(value)] : undefined;
}

function readHeading(
  source: SourceText,
  keywords: Keyword[],
  heading: Span,
  value: Span,
  siblings: Span[],
): Role | undefined {
  const roles = listRoles(source, keywords, heading);
  const [role] = roles;
  if (!role) return undefined;
  const values = listSpansIn(siblings, getCell(source, value));
  // "Check-in / bag drop closes" heads one deadline.
  if (role === 'checkIn' && roles.at(-1) === 'unrelated' && values.length === 1) return 'unrelated';
  if (roles.length > 1) return matchByOrder(roles, values, value);
  const isLastOfSeveral =
    listRoles(source, keywords, findCellInColumn(source, heading, -1)).includes('departure') &&
    role === 'arrival';
  return values[0] === value && heading.end - heading.start <= MAX_HEADING_LENGTH && !isLastOfSeveral
    ? role
    : undefined;
}

/** The nearest row of labels in the table above `row`. */
function findHeadingRow(source: SourceText, keywords: Keyword[], row: Line): Line | undefined {
  for (let rowCount = 1; rowCount <= Math.min(MAX_TABLE_ROW_COUNT, row.line); rowCount += 1) {
    const line = source.lines[row.line - rowCount];
    if (!line || line.cells.length < 2) return undefined;
    if (/\d/.test(getText(source, line))) continue;
    if (2 * line.cells.filter((cell) => overlapsAny(keywords, cell)).length > line.cells.length) return line;
  }
  return undefined;
}

function labelsNextCell(source: SourceText, label: Span, values: Span[]): boolean {
  const nextCell = findNextCell(source, label);
  return nextCell?.line === label.line && findSpanAfter(values, label.end)?.start === nextCell.start;
}

/** The role that the cell above `value`, or the heading of its column, gives to it. */
export function findHeadingRole(
  source: SourceText,
  keywords: Keyword[],
  value: Span,
  siblings: Span[],
): Role | undefined {
  const row = getLine(source, value);
  // A label and its translation can be two cells above one value.
  const cellAbove = row.cells.length === 1 ? source.lines[row.line - 1] : findCellInColumn(source, value, -1);
  const role =
    cellAbove && !labelsNextCell(source, cellAbove, siblings)
      ? readHeading(source, keywords, cellAbove, value, siblings)
      : undefined;
  const headingRow = !role && row.cells.length > 1 && findHeadingRow(source, keywords, row);
  if (!headingRow) return role;
  const heading = findCellInColumn(source, value, headingRow.line - row.line);
  if (heading) return readHeading(source, keywords, heading, value, siblings);
  const roles = compact(headingRow.cells.map((cell) => listRoles(source, keywords, cell).at(-1)));
  return matchByOrder(roles, listSpansIn(siblings, row), value);
}
