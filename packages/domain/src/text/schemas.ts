import * as v from 'valibot';
import { trimToNull } from './normalize';

/** A form field whose blank text means "no value". */
export const OptionalInputSchema = v.pipe(
  v.string(),
  v.transform((text) => trimToNull(text)),
);

/** Non-empty text of at most `maxLength` UTF-16 code units. Optional text is stored as null. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.trim(), v.nonEmpty('required'), v.maxLength(maxLength, 'tooLong'));
}
