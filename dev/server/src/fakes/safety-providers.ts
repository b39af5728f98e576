import type { FeedName } from '@business-travel/domain/alerts';
import { createOidcClient } from '@business-travel/server/src/adapters/oidc-client';
import type { Config } from '@business-travel/server/src/config';
import type { AlertFeed, FeedAlert, FeedResult } from '@business-travel/server/src/ports/alert-feed';
import type { Clock } from '@business-travel/server/src/ports/clock';
import type { SafetyProviders } from '@business-travel/server/src/ports/safety-providers';
import { allowInsecureRequests } from 'openid-client';

/** Returns `alerts`, or rejects while `isFailing` is set. */
export class FakeAlertFeed implements AlertFeed {
  alerts: FeedAlert[] = [];
  isFailing = false;

  fetchAlerts(): Promise<FeedResult> {
    if (this.isFailing) return Promise.reject(new Error('The fake feed is set to fail'));
    return Promise.resolve({ alerts: this.alerts, errors: [] });
  }
}

export interface FakeSafetyProviders extends SafetyProviders {
  alertFeeds: Record<FeedName, FakeAlertFeed>;
}

export function createFakeSafetyProviders(_config: Config, _clock: Clock): FakeSafetyProviders {
  return {
    // The real client, allowed to reach the loopback provider without TLS.
    oidcClient: createOidcClient([allowInsecureRequests]),
    alertFeeds: {
      gdacs: new FakeAlertFeed(),
      fcdo: new FakeAlertFeed(),
      cdc: new FakeAlertFeed(),
      nws: new FakeAlertFeed(),
      meteoalarm: new FakeAlertFeed(),
    },
  };
}
