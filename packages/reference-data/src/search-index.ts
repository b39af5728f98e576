import { normalizeSearchText, splitSearchTerms } from '@business-travel/domain/text';
import { once, partition, uniq } from 'es-toolkit';
import { findKeyEntries, loadKeyBlocks, serializeKeyBlocks } from './key-blocks';

/**
 * A searchable table stored as two ASCII strings, which Hermes maps from bytecode without parsing
 * them. Non-ASCII text is percent-encoded, because one such character doubles the size of a string.
 */
export interface SerializedIndex {
  /** One row per line in rank order, with fields separated by "|". */
  rows: string;
  /** One block of search keys per line; see `serializeKeyBlocks`. */
  keys: string;
}

export interface SearchIndex {
  /** True if `findRows` has a result. It takes constant time, after a first call that decodes every name. */
  hasName(name: string): boolean;
  /** The rows with a name equal to `name`, in rank order. */
  findRows(name: string): string[][];
  /** The rows with a name, or a later word of a name, that starts with `query`, in rank order. */
  searchRows(query: string, limit: number): string[][];
  listRows(): string[][];
}

export interface IndexedRow {
  fields: string[];
  names: string[];
}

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
  const entries = rows.flatMap(({ names }, rowIndex) =>
    uniq(names.flatMap(listKeys)).map((key) => ({ key, rowIndex })),
  );
  return {
    rows: rows.map(({ fields }) => fields.map(encodeText).join('|')).join('\n'),
    keys: serializeKeyBlocks(entries),
  };
}

function parseRow(line: string): string[] {
  const fields = line.split('|');
  return line.includes('%') ? fields.map(decodeURIComponent) : fields;
}

export function loadIndex(serializedIndex: SerializedIndex): SearchIndex {
  const rowLines = serializedIndex.rows.split('\n');
  const keyBlocks = loadKeyBlocks(serializedIndex.keys);
  const getNames = once(
    () =>
      new Set(
        findKeyEntries(keyBlocks, '')
          .filter(({ key }) => key.endsWith(WHOLE_NAME_MARKER))
          .map(({ key }) => decodeURIComponent(key.slice(0, -WHOLE_NAME_MARKER.length))),
      ),
  );

  function listRowsByPrefix(prefix: string, limit: number): string[][] {
    const rowIndexes = new Set(findKeyEntries(keyBlocks, prefix).map(({ rowIndex }) => rowIndex));
    const rankedIndexes = Uint32Array.from(rowIndexes).sort();
    return Array.from(rankedIndexes.subarray(0, limit), (rowIndex) => parseRow(rowLines[rowIndex] ?? ''));
  }

  return {
    hasName: (name) => getNames().has(normalizeSearchText(name)),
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
  if (results.length < 2) return results;
  const prefix = normalizeSearchText(query);
  return partition(results, (result) => normalizeSearchText(getName(result)).startsWith(prefix)).flat();
}
