import {
  attachmentsTable,
  FILE_EXTENSIONS,
  MAX_ATTACHMENT_BYTES,
  type AttachmentFile,
  type AttachmentMimeType,
} from '@business-travel/domain/attachments';
import { DAY_MS } from '@business-travel/domain/time';
import { omit } from 'es-toolkit';
import * as v from 'valibot';
import { defineLocalValue, listIds, observeChanges, type TableChanges } from '../../database';
import { assertFreeSpace, FileTooLargeError, getAccountPath, shareBytes } from '../../files';
import { reportError } from '../../report-error';
import type { AccountServices } from '../../services';

const MAX_PHOTO_SIDE_PX = 2400;
const DRAFT_LIFETIME_MS = 90 * DAY_MS;

/** When each file that no saved record has yet was stored, by attachment id. */
const draftFileTimes = defineLocalValue('attachment-drafts', v.record(v.string(), v.number()), {});

function getAttachmentDirectory(account: AccountServices): string {
  return getAccountPath(account, 'attachments');
}

export function getAttachmentPath(
  account: AccountServices,
  { id, mimeType }: Pick<AttachmentFile, 'id' | 'mimeType'>,
): string {
  return `${getAttachmentDirectory(account)}/${id}.${FILE_EXTENSIONS[mimeType]}`;
}

/** Null until the file has been downloaded. */
export function getAttachmentUri(account: AccountServices, file: AttachmentFile): Promise<string | null> {
  return account.adapters.fileStore.getDisplayUri(getAttachmentPath(account, file));
}

/** Opens the share sheet for a copy of the file that is named after `title`. */
export async function shareAttachment(
  account: AccountServices,
  file: AttachmentFile,
  title: string,
): Promise<void> {
  const bytes = await account.adapters.fileStore.readBytes(getAttachmentPath(account, file));
  await shareBytes(account, bytes, {
    title,
    extension: FILE_EXTENSIONS[file.mimeType],
    mimeType: file.mimeType,
  });
}

/** A partial download has a second extension, so its entry equals no attachment id. */
export async function listStoredIds(account: AccountServices): Promise<Set<string>> {
  const files = await account.adapters.fileStore.listFiles(getAttachmentDirectory(account));
  return new Set(files.map(({ name }) => name.slice(0, name.lastIndexOf('.'))));
}

/**
 * Copies a picked file into durable storage. It stays a draft until `prepareAttachmentWrites` attaches it to a
 * record. Rejects with `FileTooLargeError` or `StorageFullError`, which `useAction` explains to the user.
 */
export async function storeDraftFile(
  account: AccountServices,
  sourceUri: string,
  mimeType: AttachmentMimeType,
): Promise<AttachmentFile> {
  const {
    database,
    adapters: { fileStore, clock },
  } = account;
  await assertFreeSpace(account, MAX_ATTACHMENT_BYTES);
  const id = database.generateId();
  const path = getAttachmentPath(account, { id, mimeType });
  await draftFileTimes.updateValue(database, (times) => ({ ...times, [id]: clock.now() }));
  const sizeBytes = await fileStore.importFile(sourceUri, path);
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    await fileStore.deleteFile(path);
    throw new FileTooLargeError(sizeBytes, MAX_ATTACHMENT_BYTES);
  }
  return { id, mimeType, sizeBytes, sha256: await fileStore.computeSha256(path) };
}

/** Like `storeDraftFile`, after downscaling the photo and removing its EXIF data. */
export async function storeDraftPhoto(account: AccountServices, sourceUri: string): Promise<AttachmentFile> {
  return storeDraftFile(
    account,
    await account.adapters.mediaPicker.downscalePhoto(sourceUri, MAX_PHOTO_SIDE_PX),
    'image/jpeg',
  );
}

/** Reads files, drafts and records in that order, so a file that is stored or attached meanwhile is never deleted. */
async function deleteUnusedFiles(account: AccountServices): Promise<void> {
  const {
    database,
    adapters: { fileStore, clock },
  } = account;
  const directory = getAttachmentDirectory(account);
  const files = await fileStore.listFiles(directory);
  const drafts = await draftFileTimes.readValue(database);
  const attachedIds = new Set(await listIds(database, attachmentsTable));
  await draftFileTimes.updateValue(database, (times) =>
    Object.fromEntries(
      Object.entries(times).filter(
        ([id, storedAt]) => !attachedIds.has(id) && clock.now() - storedAt < DRAFT_LIFETIME_MS,
      ),
    ),
  );
  for (const { name } of files) {
    const id = name.replace(/\..*/, '');
    if (!attachedIds.has(id) && !(id in drafts)) await fileStore.deleteFile(`${directory}/${name}`);
  }
}

/** Deletes those of `files` that no saved record has. */
export async function discardDraftFiles(account: AccountServices, files: AttachmentFile[]): Promise<void> {
  const drafts = await draftFileTimes.readValue(account.database);
  const ids = files.map(({ id }) => id).filter((id) => id in drafts);
  if (ids.length === 0) return;
  await draftFileTimes.updateValue(account.database, (times) => omit(times, ids));
  await deleteUnusedFiles(account);
}

async function applyRecordChanges(
  account: AccountServices,
  { ids, deletedRecords }: TableChanges<AttachmentFile>,
): Promise<void> {
  for (const file of deletedRecords)
    await account.adapters.fileStore.deleteFile(getAttachmentPath(account, file));
  await draftFileTimes.updateValue(account.database, (times) => omit(times, ids));
}

/**
 * Deletes the unused files once, and then the file of each attachment that is deleted here or on another device.
 * Returns a function that stops.
 */
export function startFileCleanup(account: AccountServices): () => void {
  deleteUnusedFiles(account).catch(reportError);
  return observeChanges(account.database, attachmentsTable, (changes) => {
    applyRecordChanges(account, changes).catch(reportError);
  });
}
