import { chunk, sortBy } from 'es-toolkit';
import { decodeBase93, encodeBase93 } from './base93';

export interface KeyEntry {
  /** ASCII without "|" or a line break. */
  key: string;
  rowIndex: number;
}

interface KeyBlocks {
  blocks: string[];
  firstKeys: string[];
}

const BLOCK_SIZE = 8;
const HEADER_LENGTH = 3;
const MAX_SHARED_LENGTH = 23;
/** The headers of this many rows fit in `HEADER_LENGTH` digits. */
const MAX_ROW_COUNT = 32_768;

function getSharedLength(key: string, previousKey: string): number {
  const maxLength = Math.min(key.length, MAX_SHARED_LENGTH);
  let length = 0;
  while (length < maxLength && key[length] === previousKey[length]) length += 1;
  return length;
}

function encodeEntry({ key, rowIndex }: KeyEntry, previousKey = ''): string {
  if (rowIndex >= MAX_ROW_COUNT)
    throw new RangeError(`rowIndex (${rowIndex}) must be less than MAX_ROW_COUNT (${MAX_ROW_COUNT})`);
  const sharedLength = getSharedLength(key, previousKey);
  const header = encodeBase93(sharedLength * MAX_ROW_COUNT + rowIndex).padStart(HEADER_LENGTH, '0');
  return header + key.slice(sharedLength);
}

/**
 * Sorts the keys and front-codes them, one block per line. An entry is a header, which holds the row index and
 * the length of the prefix shared with the previous key of the block, and the rest of the key.
 */
export function serializeKeyBlocks(entries: KeyEntry[]): string {
  return chunk(sortBy(entries, ['key']), BLOCK_SIZE)
    .map((block) => block.map((entry, index) => encodeEntry(entry, block[index - 1]?.key)).join('|'))
    .join('\n');
}

export function loadKeyBlocks(serializedBlocks: string): KeyBlocks {
  const blocks = serializedBlocks.split('\n');
  return { blocks, firstKeys: blocks.map((block) => block.split('|', 1).join().slice(HEADER_LENGTH)) };
}

/** The index of the last block whose first key is less than `prefix`, or 0. */
function findStartBlockIndex(firstKeys: string[], prefix: string): number {
  let low = 0;
  let high = firstKeys.length;
  while (high - low > 1) {
    const middle = (low + high) >>> 1;
    if ((firstKeys[middle] ?? '') < prefix) low = middle;
    else high = middle;
  }
  return low;
}

/** The entries whose keys start with `prefix`. */
export function findKeyEntries({ blocks, firstKeys }: KeyBlocks, prefix: string): KeyEntry[] {
  const entries: KeyEntry[] = [];
  let key = '';
  for (let blockIndex = findStartBlockIndex(firstKeys, prefix); blockIndex < blocks.length; blockIndex += 1) {
    for (const entry of blocks[blockIndex]?.split('|') ?? []) {
      const header = decodeBase93(entry.slice(0, HEADER_LENGTH));
      key = key.slice(0, Math.floor(header / MAX_ROW_COUNT)) + entry.slice(HEADER_LENGTH);
      if (key < prefix) continue;
      if (!key.startsWith(prefix)) return entries;
      entries.push({ key, rowIndex: header % MAX_ROW_COUNT });
    }
  }
  return entries;
}
