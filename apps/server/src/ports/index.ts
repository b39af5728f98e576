import type { FeedName } from '@business-travel/domain/alerts';
import type { AlertFeed } from './alert-feed';
import type { BlobStore } from './blob-store';
import type { Clock } from './clock';
import type { DnsResolver } from './dns-resolver';
import type { ExchangeRateSource } from './exchange-rate-source';
import type { FlightStatusSource } from './flight-status-source';
import type { GuideSource } from './guide-source';
import type { Mailer } from './mailer';
import type { OidcClient } from './oidc-client';
import type { OsmSource } from './osm-source';
import type { PushGateway } from './push-gateway';
import type { TileStore } from './tile-store';
import type { WaitTimeSource } from './wait-time-source';
import type { WeatherSource } from './weather-source';

/** A provider is null when the operator has not configured it. */
export interface ServerAdapters {
  dnsResolver: DnsResolver;
  alertFeeds: Record<FeedName, AlertFeed | null>;
  blobStore: BlobStore;
  clock: Clock;
  exchangeRateSource: ExchangeRateSource | null;
  flightStatusSource: FlightStatusSource | null;
  guideSource: GuideSource | null;
  mailer: Mailer;
  oidcClient: OidcClient;
  osmSource: OsmSource | null;
  pushGateway: PushGateway | null;
  tileStore: TileStore | null;
  waitTimeSources: WaitTimeSource[];
  weatherSource: WeatherSource | null;
}
