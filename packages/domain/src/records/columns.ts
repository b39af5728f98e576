import * as v from 'valibot';

export type ColumnType = 'string' | 'number' | 'boolean' | 'json';

export interface Column {
  name: string;
  type: ColumnType;
  isNullable: boolean;
}

type NullableSchema = v.NullableSchema<v.GenericSchema, unknown>;

const SCALAR_TYPES_BY_SCHEMA_TYPE: Record<string, ColumnType> = {
  string: 'string',
  picklist: 'string',
  number: 'number',
  boolean: 'boolean',
};

function isNullableSchema(schema: v.GenericSchema): schema is NullableSchema {
  return schema.type === 'nullable';
}

/** One column for each entry except `id`. Objects and arrays are stored as JSON. */
export function listColumns(entries: v.ObjectEntries): Column[] {
  return Object.entries(entries)
    .filter(([name]) => name !== 'id')
    .map(([name, schema]) => {
      const valueSchema = isNullableSchema(schema) ? v.unwrap(schema) : schema;
      const type = SCALAR_TYPES_BY_SCHEMA_TYPE[valueSchema.type] ?? 'json';
      return { name, type, isNullable: isNullableSchema(schema) };
    });
}
