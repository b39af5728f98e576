import type { Locale } from '@business-travel/domain/locales';
import {
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  getZonedTime,
  type Instant,
} from '@business-travel/domain/time';
import { formatFlightDesignator, getStartTime, type Segment } from '@business-travel/domain/trips';
import { findAirport } from '@business-travel/reference-data/airports';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { getTranslator } from '../../i18n';
import type { FlightUpdate } from './apply-reply';

/** The airport's local time on a 24-hour clock, as on a boarding pass, with its offset from the departure date. */
function formatTime(instant: Instant, timeZone: string, segment: Segment): string {
  const time = getZonedTime(instant, timeZone);
  const dayOffset = countDaysBetween(getLocalDate(getStartTime(segment)), getLocalDate(time));
  if (dayOffset === 0) return getLocalTime(time);
  return `${getLocalTime(time)} (${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)})`;
}

function getTitleKey({ changes, previousValues }: FlightUpdate): string {
  if (changes.status) return changes.status;
  if (changes.gate) return previousValues.gate ? 'gateChanged' : 'gateAssigned';
  return 'timeChanged';
}

function listChangedValues(
  t: TFunction,
  { changes, previousValues, info }: FlightUpdate,
  segment: Segment,
): string[] {
  function describeValue(key: string, value: string, previous: string | null): string {
    const text = t(`values.${key}`, { value });
    return previous === null ? text : t('changed', { text, previous });
  }
  function describeTime(key: 'departureAt' | 'arrivalAt', timeZone: string): string | null {
    const [instant, previousInstant] = [changes[key], previousValues[key]];
    if (instant === undefined) return null;
    const previous = previousInstant === null ? null : formatTime(previousInstant, timeZone, segment);
    return describeValue(key, formatTime(instant, timeZone, segment), previous);
  }
  const gate = changes.gate ?? (changes.status === 'boarding' ? info.departure.gate : null);
  return compact([
    describeTime('departureAt', segment.startTimeZone),
    describeTime('arrivalAt', segment.endTimeZone),
    gate && describeValue('gate', gate, changes.gate ? previousValues.gate : null),
    changes.status === 'landed' && info.baggageBelt && describeValue('baggageBelt', info.baggageBelt, null),
    changes.status === 'diverted' &&
      info.diversionAirport &&
      describeValue('diversion', info.diversionAirport, null),
  ]);
}

export function describeUpdate(
  update: FlightUpdate,
  segment: Segment,
  locale: Locale,
): { title: string; body: string } {
  const t = getTranslator(locale, 'flights');
  const { info, previousValues } = update;
  // On a through flight, the tracked leg ends in another time zone than the segment.
  const endTimeZone = findAirport(info.arrival.airport)?.city.timeZone ?? segment.endTimeZone;
  const values = listChangedValues(t, update, { ...segment, endTimeZone });
  const statusValues = [
    `${info.departure.airport} → ${info.arrival.airport}`,
    t('previousStatus', { status: t(`statuses.${previousValues.status}`) }),
  ];
  return {
    title: t(`titles.${getTitleKey(update)}`, {
      flight: formatFlightDesignator(segment.carrierCode, segment.flightNumber),
    }),
    body: (values.length > 0 ? values : statusValues).join(' · '),
  };
}
