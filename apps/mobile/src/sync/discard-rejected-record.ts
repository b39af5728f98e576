import { USER_OWNED_TABLES, type Rejection } from '@business-travel/domain/sync';
import { Q } from '@nozbe/watermelondb';
import { deleteRecord, type LocalDatabase } from '../database';
import { fetchModels } from '../database/read-records';
import { needsFullPull, rejections } from './sync-state';

/** Deletes a record that never reached the server. Otherwise the next sync restores the server's version. */
export async function discardRejectedRecord(
  database: LocalDatabase,
  { tableName, id }: Rejection,
): Promise<void> {
  const table = USER_OWNED_TABLES.find(({ name }) => name === tableName);
  if (!table) throw new RangeError(`tableName (${tableName}) is not a user-owned table`);
  const [model] = await fetchModels(database, table, Q.where('id', id));
  if (model?.syncStatus === 'created') await deleteRecord(database, table, id);
  if (model?.syncStatus === 'updated') {
    await database.watermelon.write(() => model.destroyPermanently());
    await needsFullPull.writeValue(database, true);
  }
  await rejections.updateValue(database, (stored) => stored.filter((rejection) => rejection.id !== id));
}
