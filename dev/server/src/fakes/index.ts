import type { FeedName } from '@business-travel/domain/alerts';
import { createDirectoryBlobStore } from '@business-travel/server/src/adapters/directory-blob-store';
import { createOidcClient } from '@business-travel/server/src/adapters/oidc-client';
import type { Config } from '@business-travel/server/src/config';
import type { ServerAdapters } from '@business-travel/server/src/ports';
import { allowInsecureRequests } from 'openid-client';
import { FakeAlertFeed } from './fake-alert-feed';
import { FakeClock } from './fake-clock';
import { FakeDnsResolver } from './fake-dns-resolver';
import { FakeExchangeRateSource } from './fake-exchange-rate-source';
import { FakeFlightStatusSource } from './fake-flight-status-source';
import { FakeGuideSource } from './fake-guide-source';
import { FakeMailer } from './fake-mailer';
import { createFakeOsmSource, createFakeTileStore } from './fake-map-sources';
import { FakePushGateway } from './fake-push-gateway';
import { createFakeWaitTimeSource } from './fake-wait-time-source';
import { createFakeWeatherSource } from './fake-weather-source';

/** Narrows the adapters that a test or a dev route controls. */
export interface FakeAdapters extends ServerAdapters {
  alertFeeds: Record<FeedName, FakeAlertFeed>;
  clock: FakeClock;
  dnsResolver: FakeDnsResolver;
  exchangeRateSource: FakeExchangeRateSource;
  flightStatusSource: FakeFlightStatusSource;
  guideSource: FakeGuideSource;
  mailer: FakeMailer;
  pushGateway: FakePushGateway;
}

export function createFakeAdapters(config: Config): FakeAdapters {
  const clock = new FakeClock();
  return {
    alertFeeds: {
      gdacs: new FakeAlertFeed(),
      fcdo: new FakeAlertFeed(),
      cdc: new FakeAlertFeed(),
      nws: new FakeAlertFeed(),
      meteoalarm: new FakeAlertFeed(),
    },
    blobStore: createDirectoryBlobStore(config.BLOB_DIRECTORY),
    clock,
    dnsResolver: new FakeDnsResolver(),
    exchangeRateSource: new FakeExchangeRateSource(),
    flightStatusSource: new FakeFlightStatusSource(clock),
    guideSource: new FakeGuideSource(),
    mailer: new FakeMailer(),
    // The real client, allowed to reach the loopback provider without TLS.
    oidcClient: createOidcClient([allowInsecureRequests]),
    osmSource: createFakeOsmSource(),
    pushGateway: new FakePushGateway(),
    tileStore: createFakeTileStore(),
    waitTimeSources: [createFakeWaitTimeSource(clock)],
    weatherSource: createFakeWeatherSource(clock),
  };
}
