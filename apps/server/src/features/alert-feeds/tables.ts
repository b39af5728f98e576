import type { FeedName } from '@business-travel/domain/alerts';
import type { Instant } from '@business-travel/domain/time';

export interface FeedItem {
  incidentId: string;
  feedName: FeedName;
  /** The key of the latest revision. */
  key: string;
  /** Null once the feed has omitted the item. */
  contentHash: string | null;
}

declare module '../../database/tables' {
  interface Tables {
    feedPolls: { feedName: FeedName; isFailing: boolean; lastSuccessAt: Instant | null };
    feedItems: FeedItem;
  }
}
