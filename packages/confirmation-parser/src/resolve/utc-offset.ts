import type { Instant } from '@business-travel/domain/time';
import { memoize } from 'es-toolkit';

const OFFSET = /GMT([+-])(\d\d):(\d\d)/;

const getOffsetFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset', year: 'numeric' }),
);

/** Equals `utcOffsetMin` of `getZonedTime`, which takes ten times as long because it formats a whole date. */
export function getUtcOffsetMin(instant: Instant, timeZone: string): number {
  const [, sign, hours = 0, minutes = 0] = OFFSET.exec(getOffsetFormat(timeZone).format(instant)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}
