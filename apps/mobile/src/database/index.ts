export { type LocalDatabase, openLocalDatabase } from './local-database';
export { defineLocalValue, type LocalValue } from './local-value';
export { observeChanges, type TableChanges } from './observe-changes';
export { countRecords, findRecord, listIds, listRecords, listUnsyncedIds } from './read-records';
export { localValuesTable } from './schema';
export {
  applyWrites,
  createRecord,
  deleteRecord,
  prepareCreate,
  prepareDelete,
  prepareUpdate,
  updateRecord,
  type Write,
} from './write-records';
