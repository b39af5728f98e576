import { get, set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import * as v from 'valibot';

/**
 * Reports the first issue of each field. Metro loads `@hookform/resolvers` as CommonJS, which would bundle
 * second copies of valibot and react-hook-form.
 */
export function createFormResolver<TInput extends FieldValues, TOutput>(
  schema: v.GenericSchema<TInput, TOutput>,
): Resolver<TInput, unknown, TOutput> {
  return (values) => {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) return { values: result.output, errors: {} };
    const errors: FieldErrors<TInput> = {};
    for (const issue of result.issues) {
      const path = v.getDotPath(issue) ?? '';
      if (!get(errors, path)) set(errors, path, { type: issue.type, message: issue.message });
    }
    return { values: {}, errors };
  };
}
