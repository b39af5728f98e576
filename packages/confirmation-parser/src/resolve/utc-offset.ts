import { DAY_MS, type Instant } from '@business-travel/domain/time';
import { memoize } from 'es-toolkit';

const WEEK_MS = 7 * DAY_MS;
const OFFSET = /GMT([+-])(\d\d):(\d\d)/;

const getOffsetFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset', year: 'numeric' }),
);

function computeOffsetMin(instant: Instant, timeZone: string): number {
  const [, sign, hours = 0, minutes = 0] = OFFSET.exec(getOffsetFormat(timeZone).format(instant)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** For each zone, a function from the index of a week since 1970 to the offset at its start. */
const getWeeklyOffsetLookup = memoize((timeZone: string) =>
  memoize((weekIndex: number) => computeOffsetMin(weekIndex * WEEK_MS, timeZone)),
);

/** Equals `utcOffsetMin` of `getZonedTime`, but keeps the result for each week without a clock change. */
export function getUtcOffsetMin(instant: Instant, timeZone: string): number {
  const getOffsetMin = getWeeklyOffsetLookup(timeZone);
  const weekIndex = Math.floor(instant / WEEK_MS);
  const offsetMin = getOffsetMin(weekIndex);
  return offsetMin === getOffsetMin(weekIndex + 1) ? offsetMin : computeOffsetMin(instant, timeZone);
}
