import { DAY_MS, type Instant } from '@business-travel/domain/time';
import type { ServerContext } from '../../context';
import { defineBlobWriter, defineRetentionJob } from '../../jobs';

export type HoldReason = 'unknown_sender' | 'unverified_sender';

/** The raw mail or file of the import with the same `id`. */
export interface ImportFile {
  userId: string;
  id: string;
  storedAt: Instant;
  /** Kept outside the synced record, so that a device cannot release held mail. */
  holdReason: HoldReason | null;
}

declare module '../../database/tables' {
  interface Tables {
    importFiles: ImportFile;
  }
}

const RETENTION_MS = 30 * DAY_MS;

/** The trigger on `import_files` builds the same key. */
export function getBlobKey(userId: string, importId: string): string {
  return `imports/${userId}/${importId}`;
}

export function findImportFile(
  { database }: ServerContext,
  userId: string,
  id: string,
): Promise<ImportFile | undefined> {
  return database
    .selectFrom('importFiles')
    .select(['userId', 'id', 'storedAt', 'holdReason'])
    .where('userId', '=', userId)
    .where('id', '=', id)
    .executeTakeFirst();
}

export const { writeBlob: writeImportBlob, orphanJob: deleteOrphanedImportFileJob } = defineBlobWriter({
  orphanJobName: 'delete-orphaned-import-file',
  getBlobKey,
  findRow: findImportFile,
});

/** The import keeps the readable text. */
export const deleteExpiredImportFilesJob = defineRetentionJob(
  'delete-expired-import-files',
  async ({ database }, now) => {
    await database
      .deleteFrom('importFiles')
      .where('storedAt', '<', now - RETENTION_MS)
      .execute();
  },
);
