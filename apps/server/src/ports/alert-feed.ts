import type { AlertSeverity, Area } from '@business-travel/domain/alerts';
import type { Coordinates } from '@business-travel/domain/places';
import type { IncidentKind } from '@business-travel/domain/safety';
import type { Instant } from '@business-travel/domain/time';

export interface AlertContent {
  kind: IncidentKind;
  severity: AlertSeverity;
  title: string;
  body: string;
  area: Area;
  areaName: string;
  sourceName: string;
  sourceUrl: string | null;
  issuedAt: Instant;
  startsAt: Instant;
  /** Null for standing advice, which lasts until its feed omits it. */
  expiresAt: Instant | null;
  needsSafetyReply: boolean;
  /** False adds the alert to travellers' feeds without a push message. */
  shouldNotify: boolean;
}

export interface FeedAlert extends AlertContent {
  key: string;
  /** The keys of the earlier messages that this one revises. */
  replacedKeys: string[];
}

export interface FeedRequest {
  now: Instant;
  /** The cities where travellers are or soon will be, for feeds that are queried by place. */
  destinations: (Coordinates & { countryCode: string })[];
}

export interface FeedResult {
  /** Every alert in force. */
  alerts: FeedAlert[];
  /** The failures of single requests. With any, `alerts` is incomplete. */
  errors: unknown[];
}

export interface AlertFeed {
  fetchAlerts(request: FeedRequest): Promise<FeedResult>;
}
