import * as v from 'valibot';

/** Milliseconds since the Unix epoch. */
export type Instant = number;
/** A calendar date as YYYY-MM-DD, so lexicographic order equals chronological order. */
export type IsoDate = string;
/** A wall-clock time as HH:mm. */
export type IsoTime = string;

const MAX_INSTANT = Date.UTC(2200, 0, 1);

function isExistingDate(date: string): boolean {
  return new Date(date).getUTCDate() === Number(date.slice(8));
}

export const InstantSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_INSTANT));
export const IsoDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isExistingDate, 'Invalid date: the day does not exist in that month'),
  v.minValue('1971-01-01'),
  v.maxValue('2198-12-31'),
);
export const IsoTimeSchema = v.pipe(v.string(), v.isoTime());
/** Checks the syntax only, because the server and a phone can hold different tz database versions. */
export const TimeZoneSchema = v.pipe(v.string(), v.regex(/^[A-Za-z][\w+\-/]{1,63}$/));
export const UtcOffsetSchema = v.pipe(v.number(), v.integer(), v.minValue(-720), v.maxValue(840));
