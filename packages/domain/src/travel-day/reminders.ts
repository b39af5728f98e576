import { sortBy } from 'es-toolkit';
import { getCheckInWindow, isAwaitingDeparture, type Flight } from '../flights';
import { MINUTE_MS, type Instant } from '../time';
import type { TravelDay } from './next-step';

export interface Reminder {
  kind: 'checkIn' | 'leaveBy';
  flight: Flight;
  showAt: Instant;
  /** When check-in opens, or when to leave. */
  dueAt: Instant;
}

const LEAVE_REMINDER_LEAD_MS = 15 * MINUTE_MS;
/** iOS keeps at most 64 scheduled notifications per app. */
const MAX_REMINDER_COUNT = 40;

function listFlightReminders(day: TravelDay, flight: Flight): Reminder[] {
  const reminders: Reminder[] = [];
  const { opensAt } = getCheckInWindow(flight);
  const leaveAt = day.leavePlans[flight.segment.id]?.leaveAt;
  if (!day.checkedInSegmentIds.includes(flight.segment.id))
    reminders.push({ kind: 'checkIn', flight, showAt: opensAt, dueAt: opensAt });
  if (leaveAt !== undefined)
    reminders.push({ kind: 'leaveBy', flight, showAt: leaveAt - LEAVE_REMINDER_LEAD_MS, dueAt: leaveAt });
  return reminders;
}

/** The earliest reminders of the flights that have not departed. `showAt` can precede `now`. */
export function listReminders(days: TravelDay[], now: Instant): Reminder[] {
  const reminders = days
    .flatMap((day) => day.flights.flatMap((flight) => listFlightReminders(day, flight)))
    .filter(({ flight }) => flight.departsAt > now && isAwaitingDeparture(flight.status));
  return sortBy(reminders, ['showAt']).slice(0, MAX_REMINDER_COUNT);
}
