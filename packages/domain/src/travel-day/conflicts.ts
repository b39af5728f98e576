import { maxBy } from 'es-toolkit';
import { isInternational } from '../flights';
import { isSameMetropolitanArea } from '../places';
import { MINUTE_MS, type Instant } from '../time';
import { getLastInstant, isScheduledTransport, type Segment } from '../trips';
import { estimateDriveMs } from './drive-estimate';
import type { Itinerary } from './itinerary';

export interface Conflict {
  previous: Segment;
  next: Segment;
  severity: 'tight' | 'impossible';
  isConnection: boolean;
  /** From the end of `previous` to the start of `next`. Negative when they overlap. */
  availableMs: number;
  recommendedMs: number;
}

interface Allowance {
  minimumMin: number;
  recommendedMin: number;
}

const ALLOWANCES = {
  none: { minimumMin: 0, recommendedMin: 0 },
  platform: { minimumMin: 1, recommendedMin: 5 },
  domesticArrival: { minimumMin: 10, recommendedMin: 20 },
  internationalArrival: { minimumMin: 15, recommendedMin: 45 },
  airsideDeparture: { minimumMin: 15, recommendedMin: 30 },
  landsideDeparture: { minimumMin: 35, recommendedMin: 75 },
} satisfies Record<string, Allowance>;

/** The share of an estimated drive that it takes at best. */
const BEST_CASE_DRIVE_FACTOR = 0.6;
/** A longer distance is probably covered by a flight or train that the trip does not list. */
const MAX_TRANSFER_MS = 180 * MINUTE_MS;

function isAirsideTransfer(previous: Segment, next: Segment): boolean {
  return previous.type === 'flight' && next.type === 'flight' && previous.arrAirport === next.depAirport;
}

function getExitAllowance(previous: Segment): Allowance {
  if (previous.type === 'flight')
    return isInternational(previous) ? ALLOWANCES.internationalArrival : ALLOWANCES.domesticArrival;
  return previous.type === 'rail' ? ALLOWANCES.platform : ALLOWANCES.none;
}

function getEntryAllowance(previous: Segment, next: Segment): Allowance {
  if (next.type === 'flight')
    return isAirsideTransfer(previous, next) ? ALLOWANCES.airsideDeparture : ALLOWANCES.landsideDeparture;
  return next.type === 'rail' ? ALLOWANCES.platform : ALLOWANCES.none;
}

/** The city centre represents a place without coordinates only on a drive between cities, or to or from an airport. */
function estimateTransferMs(previous: Segment, next: Segment): number {
  const from = previous.endLocation ?? previous.startLocation;
  const to = next.startLocation;
  const types = [previous.type, next.type];
  // A station without coordinates can be the airport's own.
  const isAirportDrive = types.includes('flight') && !types.includes('rail');
  const isKnown =
    (from.coordinates && to.coordinates) || isAirportDrive || !isSameMetropolitanArea(from.city, to.city);
  if (!isKnown) return 0;
  return Math.min(estimateDriveMs(from.coordinates ?? from.city, to.coordinates ?? to.city), MAX_TRANSFER_MS);
}

function findConflict(previous: Segment, next: Segment): Conflict | null {
  const exit = getExitAllowance(previous);
  const entry = getEntryAllowance(previous, next);
  const transferMs = estimateTransferMs(previous, next);
  const availableMs = next.startAt - getLastInstant(previous);
  const recommendedMs = (exit.recommendedMin + entry.recommendedMin) * MINUTE_MS + transferMs;
  if (availableMs >= recommendedMs) return null;

  const minimumMs = (exit.minimumMin + entry.minimumMin) * MINUTE_MS + transferMs * BEST_CASE_DRIVE_FACTOR;
  return {
    previous,
    next,
    availableMs,
    recommendedMs,
    severity: availableMs < minimumMs ? 'impossible' : 'tight',
    isConnection: isScheduledTransport(previous.type) && isScheduledTransport(next.type),
  };
}

/** The flights, trains and meetings that the traveller may not reach in time. A conflict ends once both times have passed. */
export function listConflicts({ segments }: Itinerary, now: Instant): Conflict[] {
  const timedSegments = segments.filter(
    ({ type, isCancelled }) => !isCancelled && (isScheduledTransport(type) || type === 'meeting'),
  );
  return timedSegments.flatMap((next, index) => {
    const previous = maxBy(timedSegments.slice(0, index), getLastInstant);
    if (!previous || now >= Math.max(next.startAt, getLastInstant(previous))) return [];
    return findConflict(previous, next) ?? [];
  });
}
