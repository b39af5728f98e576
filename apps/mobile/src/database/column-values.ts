import type { Column, Table } from '@business-travel/domain/records';

/** A value as SQLite stores it. */
export type ColumnValue = string | number | boolean | null;

export function decodeColumnValue(column: Column, value: unknown): unknown {
  return column.type === 'json' && typeof value === 'string' ? JSON.parse(value) : value;
}

/** Encodes the columns that `record` has. It ignores other keys, such as columns of a newer server. */
export function encodeRecord(table: Table, record: object): Record<string, ColumnValue> {
  const row: Record<string, ColumnValue> = {};
  for (const column of table.columns) {
    const value = Reflect.get(record, column.name) as ColumnValue | undefined;
    if (value === undefined) continue;
    row[column.name] = column.type === 'json' && value !== null ? JSON.stringify(value) : value;
  }
  return row;
}
