import { Q } from '@nozbe/watermelondb';
import * as v from 'valibot';
import type { LocalDatabase } from './local-database';
import { fetchModels, findRecord } from './read-records';
import { localValuesTable } from './schema';

/** A JSON value that stays on this device. A query observes it by listing `localValuesTable`. */
export interface LocalValue<TValue> {
  readValue: (database: LocalDatabase) => Promise<TValue>;
  writeValue: (database: LocalDatabase, value: TValue) => Promise<void>;
  /** Reads and writes without another write in between. */
  updateValue: (database: LocalDatabase, getNextValue: (value: TValue) => TValue) => Promise<void>;
}

export function defineLocalValue<TValue>(
  key: string,
  schema: v.GenericSchema<unknown, TValue>,
  defaultValue: NoInfer<TValue>,
): LocalValue<TValue> {
  async function readValue(database: LocalDatabase): Promise<TValue> {
    const record = await findRecord(database, localValuesTable, key);
    return record ? v.parse(schema, record.value) : defaultValue;
  }

  function updateValue(database: LocalDatabase, getNextValue: (value: TValue) => TValue): Promise<void> {
    return database.watermelon.write(async () => {
      const storedValue = await readValue(database);
      const value = JSON.stringify(getNextValue(storedValue));
      if (value === JSON.stringify(storedValue)) return;
      const [model] = await fetchModels(database, localValuesTable, Q.where('id', key));
      const collection = database.watermelon.get(localValuesTable.name);
      await database.watermelon.batch(
        model?.prepareUpdate(() => model._setRaw('value', value)) ??
          collection.prepareCreateFromDirtyRaw({ id: key, value }),
      );
    });
  }

  return { readValue, updateValue, writeValue: (database, value) => updateValue(database, () => value) };
}
