import { S3Client } from '@aws-sdk/client-s3';
import type { Config } from '../config';
import type { ServerAdapters } from '../ports';
import type { BlobStore } from '../ports/blob-store';
import { createDirectoryBlobStore } from './directory-blob-store';
import { createExpenseProviders } from './expense-providers';
import { createExpoPushGateway } from './expo-push-gateway';
import { createGuideProviders } from './guide-providers';
import { createImportProviders } from './import-providers';
import { createMapProviders } from './map-providers';
import { createS3BlobStore } from './s3-blob-store';
import { createSafetyProviders } from './safety-providers';
import { createSmtpMailer } from './smtp-mailer';
import { createTravelDayProviders } from './travel-day-providers';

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
    pushGateway: config.EXPO_ACCESS_TOKEN ? createExpoPushGateway(config.EXPO_ACCESS_TOKEN) : null,
    ...createImportProviders(config),
    ...createTravelDayProviders(config),
    ...createSafetyProviders(config),
    ...createExpenseProviders(config),
    ...createMapProviders(config),
    ...createGuideProviders(config),
  };
}
