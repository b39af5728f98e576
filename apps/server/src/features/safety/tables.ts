import type { Area } from '@business-travel/domain/alerts';
import type { Coordinates } from '@business-travel/domain/places';
import type { ActivePeriod, DevicePosition, SafetyReply } from '@business-travel/domain/safety';
import type { Instant } from '@business-travel/domain/time';
import type { Stop } from '@business-travel/domain/trips';
import type { Generated } from 'kysely';
import type { SyncedRow } from '../../database';
import type { AlertContent } from '../../ports/alert-feed';

/** An alert for an area, from a manager or a feed. */
export interface Incident extends Omit<AlertContent, 'needsSafetyReply'> {
  id: string;
  /** Null for an alert from a feed, which reaches the travellers of every company. */
  issuerCompanyId: string | null;
  /** A traveller who arrives within this time is a recipient. */
  lookaheadMs: number;
  /** When it was created, or its severity last rose. */
  escalatedAt: Instant;
  replyRequestedAt: Instant | null;
}

/** One position of a stop. Managers see the city centre only, never `lat` and `lng`, which can be a hotel. */
export interface TripStop extends Coordinates, Pick<Stop, 'kind' | 'arrivesAt' | 'departsAt'> {
  userId: string;
  tripId: string;
  cityName: string;
  cityLat: number;
  cityLng: number;
  countryCode: string;
}

export type IncidentEvent =
  | 'issued'
  | 'updated'
  | 'closed'
  | 'notified'
  | 'asked_again'
  | 'replied_safe'
  | 'replied_help'
  | 'help_acknowledged'
  | 'help_resolved'
  | 'position_viewed';

export interface LoggedEvent {
  /** Null for a help request, which appears in the log of each incident that lists its traveller. */
  incidentId: string | null;
  /** Null for an event from a feed. */
  companyId: string | null;
  event: IncidentEvent;
  managerId?: string | null;
  travellerId?: string | null;
  note?: string | null;
  occurredAt: Instant;
}

declare module '../../database/tables' {
  interface Tables {
    tripPeriods: ActivePeriod & { userId: string; tripId: string };
    tripStops: TripStop;
    staleItineraries: { id: number; userId: string };
    devicePositions: DevicePosition & { userId: string; countryCode: string | null };
    incidents: Incident & { displayArea: Area };
    companyIncidents: {
      companyId: string;
      incidentId: string;
      areManagersNotified: Generated<boolean>;
      closedAt: Instant | null;
    };
    incidentEvents: LoggedEvent;
    positionReads: {
      companyId: string;
      incidentId: string | null;
      managerId: string;
      travellerIds: string[];
      readAt: Instant;
    };
    safetyReplies: SyncedRow<SafetyReply>;
  }
}
