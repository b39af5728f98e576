import { getLocalDate, type Instant, type IsoDate, type ZonedTime } from '@business-travel/domain/time';

export function getDeviceTime(instant: Instant): ZonedTime {
  return { instant, timeZone: 'system', utcOffsetMin: -new Date(instant).getTimezoneOffset() };
}

export function getDeviceDate(instant: Instant): IsoDate {
  return getLocalDate(getDeviceTime(instant));
}
