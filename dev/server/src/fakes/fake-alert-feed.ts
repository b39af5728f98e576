import type { AlertFeed, FeedAlert, FeedResult } from '@business-travel/server/src/ports/alert-feed';

/** Returns `alerts`, or rejects while `isFailing` is set. */
export class FakeAlertFeed implements AlertFeed {
  alerts: FeedAlert[] = [];
  isFailing = false;

  fetchAlerts(): Promise<FeedResult> {
    if (this.isFailing) return Promise.reject(new Error('The fake feed is set to fail'));
    return Promise.resolve({ alerts: this.alerts, errors: [] });
  }
}
