import type { Instant } from '@business-travel/domain/time';
import { memoize } from 'es-toolkit';

const OFFSET = /GMT([+-])(\d\d):(\d\d)/;

const getOffsetFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset', year: 'numeric' }),
);

function computeOffsetMin(instant: Instant, timeZone: string): number {
  const [, sign, hours = 0, minutes = 0] = OFFSET.exec(getOffsetFormat(timeZone).format(instant)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

const getOffsetLookup = memoize((timeZone: string) =>
  memoize((noon: Instant) => computeOffsetMin(noon, timeZone)),
);

/** Equals `utcOffsetMin` of `getZonedTime`, but keeps the result for each zone and day. */
export function getUtcOffsetMin(noon: Instant, timeZone: string): number {
  return getOffsetLookup(timeZone)(noon);
}
