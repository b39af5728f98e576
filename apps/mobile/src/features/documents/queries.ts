import { documentsTable, type TravelDocument } from '@business-travel/domain/documents';
import { tripsTable } from '@business-travel/domain/trips';
import { Q } from '@nozbe/watermelondb';
import { compact, sumBy, uniq } from 'es-toolkit';
import { useStore } from 'zustand';
import { findRecord, listRecords, type LocalDatabase } from '../../database';
import { defineLocalQuery, useAccountServices, useFileList } from '../../services';
import { activeDownloadStore, getDocumentDirectory, getDocumentFileName } from './document-files';

export interface DownloadSummary {
  /** The documents whose verified file is on disk. */
  storedIds: string[];
  storedBytes: number;
  totalBytes: number;
  isDownloading: boolean;
}

export const documentLibraryQuery = defineLocalQuery([documentsTable, tripsTable], async (database) => {
  const documents = await listRecords(database, documentsTable, Q.sortBy('title'));
  const tripIds = uniq(compact(documents.map(({ tripId }) => tripId)));
  return {
    documents,
    trips: await listRecords(database, tripsTable, Q.where('id', Q.oneOf(tripIds)), Q.sortBy('startDate')),
  };
});

/** The trip's own documents, and those that belong to no trip. */
export function listTripDocuments(database: LocalDatabase, tripId: string): Promise<TravelDocument[]> {
  return listRecords(
    database,
    documentsTable,
    Q.or(Q.where('tripId', tripId), Q.where('tripId', null)),
    Q.sortBy('title'),
  );
}

export const tripDocumentsQuery = defineLocalQuery([documentsTable], listTripDocuments);

export const documentQuery = defineLocalQuery([documentsTable], (database, id: string) =>
  findRecord(database, documentsTable, id),
);

/** Computed from the files on disk. Undefined while they are being listed. */
export function useDownloadSummary(documents: TravelDocument[]): DownloadSummary | undefined {
  const files = useFileList(getDocumentDirectory(useAccountServices()));
  const activeId = useStore(activeDownloadStore, ({ documentId }) => documentId);
  if (!files) return undefined;
  const storedDocuments = documents.filter((document) =>
    files.some(({ name }) => name === getDocumentFileName(document)),
  );
  return {
    storedIds: storedDocuments.map(({ id }) => id),
    storedBytes: sumBy(storedDocuments, ({ sizeBytes }) => sizeBytes),
    totalBytes: sumBy(documents, ({ sizeBytes }) => sizeBytes),
    isDownloading: documents.some(({ id }) => id === activeId),
  };
}
