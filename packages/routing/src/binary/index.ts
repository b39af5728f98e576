const WORD_SIZE = 4;

function getSectionSize(byteLength: number): number {
  return WORD_SIZE + Math.ceil(byteLength / WORD_SIZE) * WORD_SIZE;
}

/** Typed arrays in one file: a format id, then each array's byte length and little-endian bytes, padded to 4. */
export function encodeSections(formatId: number, sections: ArrayBufferView[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(
    sections.reduce((total, { byteLength }) => total + getSectionSize(byteLength), WORD_SIZE),
  );
  const view = new DataView(bytes.buffer);
  view.setUint32(0, formatId, true);
  let offset = WORD_SIZE;
  for (const { buffer, byteOffset, byteLength } of sections) {
    view.setUint32(offset, byteLength, true);
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), offset + WORD_SIZE);
    offset += getSectionSize(byteLength);
  }
  return bytes;
}

interface ArrayType<TArray> {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): TArray;
  BYTES_PER_ELEMENT: number;
}

/** Returns a function that reads the next section as a view of `bytes`, without copying. */
export function createSectionReader(
  formatId: number,
  bytes: Uint8Array<ArrayBuffer>,
): <TArray>(arrayType: ArrayType<TArray>) => TArray {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (bytes.length < WORD_SIZE || view.getUint32(0, true) !== formatId) {
    throw new RangeError(`bytes do not start with formatId (0x${formatId.toString(16)})`);
  }
  let offset = WORD_SIZE;
  return (arrayType) => {
    const byteLength = view.getUint32(offset, true);
    const start = bytes.byteOffset + offset + WORD_SIZE;
    offset += getSectionSize(byteLength);
    return new arrayType(bytes.buffer, start, byteLength / arrayType.BYTES_PER_ELEMENT);
  };
}

/** The start of each list in their concatenation, followed by its total length. */
export function computeOffsets(lists: { length: number }[]): Uint32Array {
  const offsets = new Uint32Array(lists.length + 1);
  lists.forEach(({ length }, index) => (offsets[index + 1] = (offsets[index] ?? 0) + length));
  return offsets;
}

/** UTF-8 strings that are decoded one at a time. */
export interface StringTable {
  offsets: Uint32Array;
  bytes: Uint8Array;
}

export function encodeStrings(strings: string[]): StringTable {
  const encoder = new TextEncoder();
  const chunks = strings.map((text) => encoder.encode(text));
  const offsets = computeOffsets(chunks);
  const bytes = new Uint8Array(offsets.at(-1) ?? 0);
  chunks.forEach((chunk, index) => bytes.set(chunk, offsets[index]));
  return { offsets, bytes };
}

export function readString({ offsets, bytes }: StringTable, index: number): string {
  return new TextDecoder().decode(bytes.subarray(offsets[index], offsets[index + 1]));
}
