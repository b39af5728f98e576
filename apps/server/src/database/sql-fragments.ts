import { sql, type RawBuilder } from 'kysely';

/** Like `column IN (…)`, but with one array parameter, so `values` can be empty or long. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${values})`;
}
