import { getLocalDate, HOUR_MS, type Instant } from '@business-travel/domain/time';
import {
  formatFlightDesignator,
  type SegmentDraft,
  type SegmentType,
  type TimelineEvent,
} from '@business-travel/domain/trips';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CarFront from 'lucide-react-native/icons/car-front';
import Landmark from 'lucide-react-native/icons/landmark';
import Plane from 'lucide-react-native/icons/plane';
import TrainFront from 'lucide-react-native/icons/train-front';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n';
import { IconTile, type IconComponent, type Tone } from '../../ui';

export const SEGMENT_STYLES: Record<SegmentType, { icon: IconComponent; tone: Tone }> = {
  flight: { icon: Plane, tone: 'accent' },
  hotel: { icon: BedDouble, tone: 'hotel' },
  car: { icon: CarFront, tone: 'ground' },
  rail: { icon: TrainFront, tone: 'ground' },
  meeting: { icon: Users, tone: 'meeting' },
  activity: { icon: Landmark, tone: 'success' },
};

/** What each end of a segment is called. */
const EDGE_NAMES = {
  flight: { start: 'departure', end: 'arrival' },
  rail: { start: 'departure', end: 'arrival' },
  hotel: { start: 'checkIn', end: 'checkOut' },
  car: { start: 'pickUp', end: 'dropOff' },
  meeting: { start: 'start', end: 'end' },
  activity: { start: 'start', end: 'end' },
} as const;

const MAX_COUNTDOWN_MS = 24 * HOUR_MS;

export function SegmentIcon({ type }: { type: SegmentType }): ReactElement {
  return <IconTile {...SEGMENT_STYLES[type]} />;
}

interface SegmentText {
  /** "JFK → FRA", or the name of a hotel or meeting. */
  formatTitle: (draft: SegmentDraft) => string;
  /** "LH 401" or "ICE 521". Null for other types. */
  formatService: (
    segment: Pick<SegmentDraft, 'type' | 'title' | 'carrierCode' | 'flightNumber'>,
  ) => string | null;
  /** "Departure", "Check-out" */
  formatEdgeName: (type: SegmentType, edge: TimelineEvent['edge']) => string;
  /** "Departs in 6 h 34 min", "Check-in tomorrow" */
  formatCountdown: (event: Pick<TimelineEvent, 'segment' | 'edge' | 'time'>, now: Instant) => string;
}

export function useSegmentText(): SegmentText {
  const { t } = useTranslation(['trips', 'common']);
  const { formatLeftToRight, formatDuration, formatRelativeDate } = useFormatter();
  return {
    formatTitle({ type, title, start, end }) {
      const [origin, destination] =
        type === 'flight' ? [start.airportCode, end.airportCode] : [start.name, end.name];
      const hasRoute = (type === 'flight' || type === 'rail') && origin && destination;
      return hasRoute ? formatLeftToRight(`${origin} → ${destination}`) : (title ?? t(`types.${type}`));
    },
    formatService({ type, title, carrierCode, flightNumber }) {
      const service = type === 'rail' ? title : formatFlightDesignator(carrierCode, flightNumber);
      return service && formatLeftToRight(service);
    },
    formatEdgeName: (type, edge) => t(`edges.${EDGE_NAMES[type][edge]}`),
    formatCountdown({ segment, edge, time }, now) {
      const edgeName = EDGE_NAMES[segment.type][edge];
      const remainingMs = time.instant - now;
      if (remainingMs <= 0) return t(`edges.${edgeName}`);
      const when =
        remainingMs < MAX_COUNTDOWN_MS
          ? t('common:time.inDuration', { duration: formatDuration(remainingMs) })
          : formatRelativeDate(getLocalDate(time));
      return t(`countdown.${edgeName}`, { when });
    },
  };
}
