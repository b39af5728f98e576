import { documentsTable } from '@business-travel/domain/documents';
import type { ServerContext } from '../../context';
import { defineBlobWriter } from '../../jobs';
import { findRecord } from '../../sync';

/** The trigger on `documents` builds the same key. */
function getBlobKey(userId: string, documentId: string): string {
  return `documents/${userId}/${documentId}`;
}

export const { writeBlob: storeDocumentContent, orphanJob: deleteOrphanedContentJob } = defineBlobWriter({
  orphanJobName: 'delete-orphaned-document',
  getBlobKey,
  findRow: ({ database }, userId, id) => findRecord(database, documentsTable, userId, id),
});

export async function readDocumentContent(
  { database, adapters }: ServerContext,
  userId: string,
  id: string,
): Promise<Uint8Array<ArrayBuffer> | null> {
  const document = await findRecord(database, documentsTable, userId, id);
  return document ? adapters.blobStore.readBlob(getBlobKey(userId, id)) : null;
}
