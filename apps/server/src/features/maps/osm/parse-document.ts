import { pipeline } from 'node:stream/promises';
import type { OsmExtract } from '@business-travel/routing/osm';
import { OSMTransform } from 'osm-pbf-parser-node';
import * as v from 'valibot';
import { OperatorError } from '../../../operator-error';
import { MAX_OSM_DOCUMENT_BYTES, type OsmDocument } from '../../../ports/osm-source';
import { OsmElementSchema } from './elements';
import { ExtractBuilder } from './extract-builder';

export type ProgressListener = (message: string) => void;

const CHUNK_BYTES = 64 * 1024;
const PROGRESS_STEP_COUNT = 10;
const MAX_ELEMENT_COUNT = 12_000_000;
const OverpassResponseSchema = v.object({ remark: v.optional(v.string()), elements: v.array(v.unknown()) });

async function readPbf(
  bytes: Uint8Array,
  builder: ExtractBuilder,
  onProgress?: ProgressListener,
): Promise<void> {
  const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);
  let elementCount = 0;
  await pipeline(
    function* splitBytes() {
      for (let index = 0; index < chunkCount; index += 1) {
        if (index % Math.ceil(chunkCount / PROGRESS_STEP_COUNT) === 0) {
          onProgress?.(`Reading the extract: ${Math.round((100 * index) / chunkCount)}%`);
        }
        yield bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
      }
    },
    new OSMTransform(),
    async (batches: AsyncIterable<object[]>) => {
      for await (const batch of batches) {
        elementCount += batch.length;
        if (elementCount > MAX_ELEMENT_COUNT)
          throw new RangeError(`it has more than ${MAX_ELEMENT_COUNT} elements`);
        // The file header is the only item without a type.
        for (const item of batch) if ('type' in item) builder.addElement(v.parse(OsmElementSchema, item));
      }
    },
  );
}

/** Overpass reports a timeout with status 200, a `remark` and incomplete elements. */
function readOverpassJson(bytes: Uint8Array, builder: ExtractBuilder): void {
  const { remark, elements } = v.parse(OverpassResponseSchema, JSON.parse(new TextDecoder().decode(bytes)));
  if (remark?.includes('error')) throw new Error(remark);
  for (const element of elements) builder.addElement(v.parse(OsmElementSchema, element));
}

export async function parseOsmDocument(
  { format, bytes }: OsmDocument,
  onProgress?: ProgressListener,
): Promise<OsmExtract> {
  const maxBytes = MAX_OSM_DOCUMENT_BYTES[format];
  if (bytes.length === 0 || bytes.length > maxBytes) {
    throw new OperatorError(`The extract has ${bytes.length} bytes, but must have between 1 and ${maxBytes}`);
  }
  const builder = new ExtractBuilder();
  try {
    if (format === 'pbf') await readPbf(bytes, builder, onProgress);
    else readOverpassJson(bytes, builder);
  } catch (cause) {
    throw new OperatorError(`The extract is not a complete, valid ${format} document (${String(cause)})`, {
      cause,
    });
  }
  return builder.buildExtract();
}
