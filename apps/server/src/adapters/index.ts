import { S3Client } from '@aws-sdk/client-s3';
import type { Config } from '../config';
import type { ServerAdapters } from '../ports';
import type { BlobStore } from '../ports/blob-store';
import { createAlertFeeds } from './alert-feeds';
import { createDirectoryBlobStore } from './directory-blob-store';
import { createDnsResolver } from './dns-resolver';
import { createExpoPushGateway } from './expo-push-gateway';
import { createFrankfurterSource } from './frankfurter-source';
import { createOidcClient } from './oidc-client';
import { createOverpassOsmSource } from './overpass-osm-source';
import { createPmtilesTileStore } from './pmtiles-tile-store';
import { createS3BlobStore } from './s3-blob-store';
import { createSmtpMailer } from './smtp-mailer';
import { createFlightStatusSource, createWaitTimeSources, createWeatherSource } from './travel-day';
import { createWikivoyageSource } from './wikivoyage-source';

function createBlobStore({ BLOB_DIRECTORY, S3_BUCKET, S3_ENDPOINT }: Config): BlobStore {
  if (!S3_BUCKET) return createDirectoryBlobStore(BLOB_DIRECTORY);
  const client = new S3Client({ endpoint: S3_ENDPOINT, forcePathStyle: S3_ENDPOINT !== undefined });
  return createS3BlobStore(client, S3_BUCKET);
}

export function createProductionAdapters(config: Config): ServerAdapters {
  const { EXPO_ACCESS_TOKEN, FRANKFURTER_URL, OVERPASS_URL, TILE_ARCHIVE, WIKIVOYAGE_URL } = config;
  const operatorContact = config.OPERATOR_CONTACT;
  return {
    dnsResolver: createDnsResolver(config),
    alertFeeds: createAlertFeeds(config),
    blobStore: createBlobStore(config),
    clock: Date,
    exchangeRateSource: FRANKFURTER_URL
      ? createFrankfurterSource({ baseUrl: FRANKFURTER_URL, operatorContact })
      : null,
    flightStatusSource: createFlightStatusSource(config),
    guideSource: WIKIVOYAGE_URL
      ? createWikivoyageSource({ urlTemplate: WIKIVOYAGE_URL, operatorContact })
      : null,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    oidcClient: createOidcClient(),
    osmSource: OVERPASS_URL ? createOverpassOsmSource(OVERPASS_URL, operatorContact) : null,
    pushGateway: EXPO_ACCESS_TOKEN ? createExpoPushGateway(EXPO_ACCESS_TOKEN) : null,
    tileStore: TILE_ARCHIVE ? createPmtilesTileStore(TILE_ARCHIVE) : null,
    waitTimeSources: createWaitTimeSources(config),
    weatherSource: createWeatherSource(config),
  };
}
