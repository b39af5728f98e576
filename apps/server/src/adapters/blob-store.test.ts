import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { S3Client } from '@aws-sdk/client-s3';
import S3rver from 's3rver';
import { afterAll, describe, expect, it } from 'vitest';
import { createDirectoryBlobStore } from './directory-blob-store';
import { createS3BlobStore } from './s3-blob-store';

const directory = mkdtempSync(path.join(tmpdir(), 'blob-store-'));
const s3Server = new S3rver({
  address: '127.0.0.1',
  port: 0,
  silent: true,
  directory,
  configureBuckets: [{ name: 'files' }],
});
const { port } = await s3Server.run();
const s3Client = new S3Client({
  endpoint: `http://127.0.0.1:${port}`,
  forcePathStyle: true,
  region: 'us-east-1',
  defaultsMode: 'standard',
  credentials: { accessKeyId: 'S3RVER', secretAccessKey: 'S3RVER' },
});
const directoryStore = createDirectoryBlobStore(path.join(directory, 'blobs'));

afterAll(async () => {
  s3Client.destroy();
  await s3Server.close();
  rmSync(directory, { recursive: true });
});

describe.each([
  ['directory', directoryStore],
  ['S3', createS3BlobStore(s3Client, 'files')],
])('%s blob store', (_name, store) => {
  it('reads the bytes that were written', async () => {
    await store.writeBlob('receipts/written', Uint8Array.of(0, 255, 7));

    expect([...(await store.readBlob('receipts/written'))]).toEqual([0, 255, 7]);
  });

  it('returns null for a deleted key', async () => {
    await store.writeBlob('receipts/deleted', Uint8Array.of(1));

    await store.deleteBlob('receipts/deleted');

    expect(await store.readBlob('receipts/deleted')).toBeNull();
  });
});

it('refuses a key outside the directory', async () => {
  await expect(directoryStore.readBlob('../files')).rejects.toThrow('must resolve to a path inside');
});
