import type { Config } from '../config';
import type { AlertFeed } from '../ports/alert-feed';
import type { SafetyProviders } from '../ports/safety-providers';
import { createCdcFeed } from './alert-feeds/cdc';
import { createFcdoFeed } from './alert-feeds/fcdo';
import { createGdacsFeed } from './alert-feeds/gdacs';
import { createMeteoAlarmFeed } from './alert-feeds/meteoalarm';
import { createNwsFeed } from './alert-feeds/nws';
import { createOidcClient } from './oidc-client';
import { createProviderClient, type ProviderClient } from './provider-client';

export function createSafetyProviders(config: Config): SafetyProviders {
  function configureFeed(
    name: string,
    baseUrl: string | undefined,
    createFeed: (client: ProviderClient) => AlertFeed,
  ): AlertFeed | null {
    if (!baseUrl) return null;
    return createFeed(createProviderClient({ name, baseUrl, operatorContact: config.OPERATOR_CONTACT }));
  }

  return {
    oidcClient: createOidcClient(),
    alertFeeds: {
      gdacs: configureFeed('GDACS', config.GDACS_URL, createGdacsFeed),
      fcdo: configureFeed('FCDO', config.FCDO_URL, createFcdoFeed),
      cdc: configureFeed('CDC', config.CDC_URL, createCdcFeed),
      nws: configureFeed('NWS', config.NWS_URL, createNwsFeed),
      meteoalarm: configureFeed('MeteoAlarm', config.METEOALARM_URL, createMeteoAlarmFeed),
    },
  };
}
