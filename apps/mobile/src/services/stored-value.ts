import * as v from 'valibot';
import type { SecureStorage } from '../ports/secure-storage';

/** A JSON value in secure storage. It belongs to the device, not to an account. */
export interface StoredValue<TValue> {
  readValue(): Promise<TValue | null>;
  writeValue(value: TValue | null): Promise<void>;
}

export function createStoredValue<TValue>(
  secureStorage: SecureStorage,
  key: string,
  schema: v.GenericSchema<unknown, TValue>,
): StoredValue<TValue> {
  return {
    readValue: async () =>
      v.parse(v.nullable(schema), JSON.parse((await secureStorage.getItem(key)) ?? 'null')),
    writeValue: (value) => secureStorage.setItem(key, JSON.stringify(value)),
  };
}
