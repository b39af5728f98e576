import type { FeedName } from '@business-travel/domain/alerts';
import type { AlertFeed } from './alert-feed';
import type { OidcClient } from './oidc-client';

export interface SafetyProviders {
  alertFeeds: Record<FeedName, AlertFeed | null>;
  oidcClient: OidcClient;
}
