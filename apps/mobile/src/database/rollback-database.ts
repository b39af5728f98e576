import { Database, Q, type Model } from '@nozbe/watermelondb';
import { sanitizedRaw, type DirtyRaw } from '@nozbe/watermelondb/RawRecord';
import { compact, groupBy, keyBy } from 'es-toolkit';

type BatchEntry = Model | null | void | false;

/**
 * WatermelonDB changes its cached models before it writes them, and keeps those changes when the write fails,
 * as on a full disk. It would then push unsaved edits, and skip pulled changes as already stored.
 */
export class RollbackDatabase extends Database {
  override async batch(...entries: (BatchEntry | BatchEntry[])[]): Promise<void> {
    const models = compact(entries.flat()) as Model[];
    try {
      await super.batch(models);
    } catch (error) {
      await this.reloadModels(models);
      throw error;
    }
  }

  private async reloadModels(models: Model[]): Promise<void> {
    for (const [tableName, tableModels] of Object.entries(groupBy(models, (model) => model.table))) {
      const collection = this.get(tableName);
      const query = collection.query(Q.where('id', Q.oneOf(tableModels.map(({ id }) => id))));
      const rowsById = keyBy((await query.unsafeFetchRaw()) as DirtyRaw[], (row) => String(row.id));
      for (const model of tableModels) {
        const row = rowsById[model.id];
        if (row) model._raw = sanitizedRaw(row, collection.schema);
      }
    }
  }
}
