import { SYNCED_TABLES } from '@business-travel/domain/sync';
import type { Model } from '@nozbe/watermelondb';
import type { LocalDatabase } from '../database';
import { fetchModels } from '../database/read-records';
import { needsDeletionReplay, needsFullPull, serverEpoch } from './sync-state';

/** Adding 1 ms makes WatermelonDB push the record, and leaves its order among real edits unchanged. */
function prepareMarkAsEdited(model: Model): Model {
  return model.prepareUpdate(() => model._setRaw('updatedAt', Number(model._getRaw('updatedAt')) + 1));
}

/**
 * Prepares the device for a server that was restored from a backup: it uploads all of its own records and
 * recent deletions, and pulls everything again. The epoch is stored last, so an interrupted call repeats.
 */
export async function recoverFromReset(database: LocalDatabase, epoch: string): Promise<void> {
  await database.watermelon.write(async () => {
    for (const table of SYNCED_TABLES) {
      const models = await fetchModels(database, table);
      if (table.owner === 'user') await database.watermelon.batch(models.map(prepareMarkAsEdited));
      else if (!table.isSingleton)
        await database.watermelon.batch(models.map((model) => model.prepareDestroyPermanently()));
    }
  });
  await needsDeletionReplay.writeValue(database, true);
  await needsFullPull.writeValue(database, true);
  await serverEpoch.writeValue(database, epoch);
}
