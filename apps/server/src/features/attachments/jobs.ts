import * as v from 'valibot';
import { defineJob } from '../../jobs';

export const deleteBlobJob = defineJob(
  { name: 'delete-blob', payloadSchema: v.object({ key: v.string() }), maxAttemptCount: 25 },
  ({ adapters }, { key }) => adapters.blobStore.deleteBlob(key),
);
