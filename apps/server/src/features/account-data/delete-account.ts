import type { Database } from '../../database';
import type { SessionUser } from '../../http';
import { lockUsers } from '../../sync';
import { assertNotLastManager } from '../companies';

/** Foreign keys erase or anonymize the user's rows, and triggers enqueue the deletion of their files. */
export function deleteAccount(database: Database, user: SessionUser): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await assertNotLastManager(transaction, user.id);
    await lockUsers(transaction, [user.id]);
    await transaction.deleteFrom('users').where('id', '=', user.id).execute();
  });
}
