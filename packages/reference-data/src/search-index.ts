import { normalizeSearchText, splitSearchTerms } from '@business-travel/domain/text';
import { partition } from 'es-toolkit';

/**
 * A searchable table stored as two ASCII strings, which Hermes maps from bytecode without parsing
 * them. Non-ASCII text is percent-encoded, because one such character doubles the size of a string.
 */
export interface SerializedIndex {
  /** One row per line in rank order, with fields separated by "|". */
  rows: string;
  /** One `key|rowIndex,rowIndex` line per search key, sorted by key. Row indexes use base 36. */
  keys: string;
}

export interface SearchIndex {
  /** The rows with a name equal to `name`, in rank order. */
  findRows(name: string): string[][];
  /** The rows with a name, or a later word of a name, that starts with `query`, in rank order. */
  searchRows(query: string, limit: number): string[][];
  listRows(): string[][];
}

export interface IndexedRow {
  fields: (string | number)[];
  names: string[];
}

const RADIX = 36;
/** Ends a key that is a whole name. It sorts before every character of a key. */
const WHOLE_NAME_MARKER = '\t';

function encodeText(text: string): string {
  return text.replace(/[^ -~]+|[%|]/g, encodeURIComponent);
}

function toKey(terms: string[]): string {
  return encodeText(terms.join(' '));
}

function listKeys(name: string): string[] {
  const terms = splitSearchTerms(name);
  return terms.map((_term, index) => toKey(terms.slice(index)) + (index === 0 ? WHOLE_NAME_MARKER : ''));
}

export function serializeIndex(rows: IndexedRow[]): SerializedIndex {
  const rowIndexesByKey = new Map<string, Set<string>>();
  rows.forEach(({ names }, rowIndex) => {
    for (const key of names.flatMap(listKeys)) {
      rowIndexesByKey.set(key, (rowIndexesByKey.get(key) ?? new Set<string>()).add(rowIndex.toString(RADIX)));
    }
  });
  const keyLines = [...rowIndexesByKey].map(([key, rowIndexes]) => `${key}|${[...rowIndexes].join(',')}`);
  return {
    rows: rows.map(({ fields }) => fields.map((field) => encodeText(String(field))).join('|')).join('\n'),
    keys: keyLines.sort().join('\n'),
  };
}

function findLowerBound(sortedLines: string[], prefix: string): number {
  let low = 0;
  let high = sortedLines.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((sortedLines[middle] ?? '') < prefix) low = middle + 1;
    else high = middle;
  }
  return low;
}

function parseRow(line: string): string[] {
  const fields = line.split('|');
  return line.includes('%') ? fields.map(decodeURIComponent) : fields;
}

export function loadIndex(serializedIndex: SerializedIndex): SearchIndex {
  const rowLines = serializedIndex.rows.split('\n');
  const keyLines = serializedIndex.keys.split('\n');

  function listRowsByPrefix(prefix: string, limit: number): string[][] {
    const matchingLines = keyLines.slice(
      findLowerBound(keyLines, prefix),
      findLowerBound(keyLines, `${prefix}\x7f`),
    );
    const rowIndexes = new Set(matchingLines.flatMap((line) => line.slice(line.indexOf('|') + 1).split(',')));
    const rankedIndexes = Uint32Array.from(rowIndexes, (rowIndex) => parseInt(rowIndex, RADIX)).sort();
    return Array.from(rankedIndexes.subarray(0, limit), (rowIndex) => parseRow(rowLines[rowIndex] ?? ''));
  }

  return {
    findRows: (name) => listRowsByPrefix(encodeText(normalizeSearchText(name)) + WHOLE_NAME_MARKER, Infinity),
    searchRows(query, limit) {
      const prefix = encodeText(normalizeSearchText(query));
      return prefix ? listRowsByPrefix(prefix, limit) : [];
    },
    listRows: () => rowLines.map(parseRow),
  };
}

/** Moves results whose displayed name starts with `query` ahead of those that matched an alias or a later word. */
export function rankByNamePrefix<TResult extends object>(
  results: TResult[],
  query: string,
  getName: (result: TResult) => string,
): TResult[] {
  const prefix = normalizeSearchText(query);
  return partition(results, (result) => normalizeSearchText(getName(result)).startsWith(prefix)).flat();
}
