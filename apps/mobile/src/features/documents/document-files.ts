import { documentsTable, type TravelDocument } from '@business-travel/domain/documents';
import { difference, union } from 'es-toolkit';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { coalesceCalls } from '../../coalesce-calls';
import { defineLocalValue, listRecords } from '../../database';
import { downloadFile, getAccountPath, notifyFilesChanged } from '../../files';
import type { AccountServices } from '../../services';

/** The documents whose files the user removed to free storage. They download again only on request. */
const freedDocumentIds = defineLocalValue('freed-document-ids', v.array(v.string()), []);

/** The download in progress. Documents download one at a time. */
export const activeDownloadStore = createStore<{ documentId: string | null; transferredBytes: number }>(
  () => ({
    documentId: null,
    transferredBytes: 0,
  }),
);

const synchronizersByAccount = new WeakMap<AccountServices, () => Promise<void>>();

export function getDocumentDirectory(account: AccountServices): string {
  return getAccountPath(account, 'documents');
}

export function getDocumentFileName({ id }: TravelDocument): string {
  return `${id}.pdf`;
}

export function getDocumentPath(account: AccountServices, document: TravelDocument): string {
  return `${getDocumentDirectory(account)}/${getDocumentFileName(document)}`;
}

async function downloadDocument(account: AccountServices, document: TravelDocument): Promise<void> {
  activeDownloadStore.setState({ documentId: document.id, transferredBytes: 0 });
  try {
    await downloadFile(account, {
      ...document,
      apiPath: `documents/${document.id}/content`,
      path: getDocumentPath(account, document),
      onProgress: (transferredBytes) => activeDownloadStore.setState({ transferredBytes }),
    });
  } finally {
    activeDownloadStore.setState({ documentId: null });
  }
}

async function deleteFiles(account: AccountServices, fileNames: string[]): Promise<void> {
  for (const fileName of fileNames) {
    await account.adapters.fileStore.deleteFile(`${getDocumentDirectory(account)}/${fileName}`);
    notifyFilesChanged();
  }
}

async function reconcileFiles(account: AccountServices): Promise<void> {
  const documents = await listRecords(account.database, documentsTable);
  const freedIds = await freedDocumentIds.readValue(account.database);
  const storedNames = (await account.adapters.fileStore.listFiles(getDocumentDirectory(account))).map(
    ({ name }) => name,
  );
  await deleteFiles(account, difference(storedNames, documents.map(getDocumentFileName)));

  const errors: unknown[] = [];
  for (const document of documents) {
    if (storedNames.includes(getDocumentFileName(document)) || freedIds.includes(document.id)) continue;
    await downloadDocument(account, document).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

/** Deletes the files of withdrawn documents and downloads the missing ones. It tries all before it rejects. */
export function syncDocumentFiles(account: AccountServices): Promise<void> {
  const synchronize = synchronizersByAccount.get(account) ?? coalesceCalls(() => reconcileFiles(account));
  synchronizersByAccount.set(account, synchronize);
  return synchronize();
}

/** Downloads `documents`, also those whose files were freed. */
export async function downloadDocuments(
  account: AccountServices,
  documents: TravelDocument[],
): Promise<void> {
  const ids = documents.map(({ id }) => id);
  await freedDocumentIds.updateValue(account.database, (freedIds) => difference(freedIds, ids));
  await syncDocumentFiles(account);
}

/** Deletes the files of `documents` from the phone, and keeps them from downloading after a sync. */
export async function freeDocumentFiles(
  account: AccountServices,
  documents: TravelDocument[],
): Promise<void> {
  const ids = documents.map(({ id }) => id);
  await freedDocumentIds.updateValue(account.database, (freedIds) => union(freedIds, ids));
  await deleteFiles(account, documents.map(getDocumentFileName));
}
