import type { FeedName } from '@business-travel/domain/alerts';
import type { Config } from '../../config';
import type { AlertFeed } from '../../ports/alert-feed';
import { createProviderClient, type ProviderClient } from '../provider-client';
import { createCdcFeed } from './cdc';
import { createFcdoFeed } from './fcdo';
import { createGdacsFeed } from './gdacs';
import { createMeteoAlarmFeed } from './meteoalarm';
import { createNwsFeed } from './nws';

export function createAlertFeeds(config: Config): Record<FeedName, AlertFeed | null> {
  function configureFeed(
    name: string,
    baseUrl: string | undefined,
    createFeed: (client: ProviderClient) => AlertFeed,
  ): AlertFeed | null {
    if (!baseUrl) return null;
    return createFeed(createProviderClient({ name, baseUrl, operatorContact: config.OPERATOR_CONTACT }));
  }

  return {
    gdacs: configureFeed('GDACS', config.GDACS_URL, createGdacsFeed),
    fcdo: configureFeed('FCDO', config.FCDO_URL, createFcdoFeed),
    cdc: configureFeed('CDC', config.CDC_URL, createCdcFeed),
    nws: configureFeed('NWS', config.NWS_URL, createNwsFeed),
    meteoalarm: configureFeed('MeteoAlarm', config.METEOALARM_URL, createMeteoAlarmFeed),
  };
}
