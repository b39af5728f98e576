import { S3Client } from '@aws-sdk/client-s3';
import type { Config } from '../config';
import type { ServerAdapters } from '../ports';
import type { BlobStore } from '../ports/blob-store';
import { createDirectoryBlobStore } from './directory-blob-store';
import { createS3BlobStore } from './s3-blob-store';
import { createSmtpMailer } from './smtp-mailer';

function createBlobStore({ BLOB_DIRECTORY, S3_BUCKET, S3_ENDPOINT }: Config): BlobStore {
  if (!S3_BUCKET) return createDirectoryBlobStore(BLOB_DIRECTORY);
  const client = new S3Client({ endpoint: S3_ENDPOINT, forcePathStyle: S3_ENDPOINT !== undefined });
  return createS3BlobStore(client, S3_BUCKET);
}

export function createProductionAdapters(config: Config): ServerAdapters {
  return {
    blobStore: createBlobStore(config),
    clock: Date,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  };
}
