import { randomBytes } from 'node:crypto';
import { renameSync } from 'node:fs';
import { buildExpense } from '@business-travel/dev-server/src/builders/expenses';
import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { attachmentsTable } from '@business-travel/domain/attachments';
import { expensesTable } from '@business-travel/domain/expenses';
import { tripsTable } from '@business-travel/domain/trips';
import {
  discardDraftFiles,
  getAttachmentPath,
  listStoredIds,
  startFileCleanup,
  storeDraftFile,
} from '@business-travel/mobile/src/features/attachments/attachment-files';
import { transferAttachments } from '@business-travel/mobile/src/features/attachments/transfer-attachments';
import { FileTooLargeError, StorageFullError } from '@business-travel/mobile/src/files';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDirectoryFileStore } from '../support/directory-file-store';
import { setUpTestServer } from '../support/server';
import { createDevice } from '../support/sync-device';

const server = await setUpTestServer();
const FILE_BYTES = new Uint8Array(randomBytes(50_000));

async function storeFile({ account }, bytes) {
  await account.adapters.fileStore.writeBytes('picked.jpg', bytes);
  return storeDraftFile(account, account.adapters.fileStore.getFileUrl('picked.jpg'), 'image/jpeg');
}

async function syncWithFiles(device) {
  await device.runSync();
  await transferAttachments(device.account);
}

/** An expense with a receipt on a device that has not synced since. */
async function attachFile() {
  const user = await server.createUser();
  const trip = buildTrip();
  const expense = buildExpense(trip);
  await server.seedTrip(user, trip);
  const device = createDevice(server, user);
  await device.runSync();
  const file = await storeFile(device, FILE_BYTES);
  await device.createRecords(expensesTable, [expense]);
  await device.createRecords(attachmentsTable, [{ ...file, recordId: expense.id, sortIndex: 0 }]);
  return { user, trip, device, file };
}

async function readOnSecondDevice(user, file) {
  const device = createDevice(server, user);
  await syncWithFiles(device);
  return device.account.adapters.fileStore.readBytes(getAttachmentPath(device.account, file));
}

describe('attachment transfers', () => {
  it('delivers the same bytes to a second device after an interrupted upload', async () => {
    const { user, device, file } = await attachFile();
    device.fetch = (request) =>
      fetch(request, request.method === 'PUT' ? { body: FILE_BYTES.slice(0, 100) } : undefined);
    await syncWithFiles(device);
    device.fetch = fetch;

    await syncWithFiles(device);

    expect(await readOnSecondDevice(user, file)).toEqual(FILE_BYTES);
  });

  it('uploads a queued file after the root directory of the app changed', async () => {
    const { user, device, file } = await attachFile();
    const { directory } = device.databaseDriver;
    renameSync(`${directory}/files`, `${directory}/moved-files`);
    device.account.adapters.fileStore = createDirectoryFileStore(`${directory}/moved-files`, fetch);

    await syncWithFiles(device);

    expect(await readOnSecondDevice(user, file)).toEqual(FILE_BYTES);
  });

  it('stores nothing when a captive portal answers a download', async () => {
    const { user, device } = await attachFile();
    await syncWithFiles(device);
    const secondDevice = createDevice(server, user);
    secondDevice.fetch = (request) =>
      request.url.includes('/content') ? new Response('Hotel Wi-Fi') : fetch(request);

    await syncWithFiles(secondDevice);

    expect(await listStoredIds(secondDevice.account)).toEqual(new Set());
  });

  it('does not scan the files again while nothing changes', async () => {
    const { device } = await attachFile();
    await syncWithFiles(device);
    await syncWithFiles(device);
    const listFiles = vi.spyOn(device.account.adapters.fileStore, 'listFiles');

    await syncWithFiles(device);

    expect(listFiles).not.toHaveBeenCalled();
  });

  it('downloads a new file on a device whose queues were empty', async () => {
    const { user, device } = await attachFile();
    const secondDevice = createDevice(server, user);
    await syncWithFiles(secondDevice);
    await syncWithFiles(device);

    await syncWithFiles(secondDevice);

    expect((await listStoredIds(secondDevice.account)).size).toBe(1);
  });

  it('does not scan the files for a new download', async () => {
    const { user, device } = await attachFile();
    const secondDevice = createDevice(server, user);
    await syncWithFiles(secondDevice);
    await syncWithFiles(device);
    const listFiles = vi.spyOn(secondDevice.account.adapters.fileStore, 'listFiles');

    await syncWithFiles(secondDevice);

    expect(listFiles).not.toHaveBeenCalled();
  });

  it('deletes the file with the trip', async () => {
    const { device, trip } = await attachFile();
    onTestFinished(startFileCleanup(device.account));

    await device.deleteRecord(tripsTable, trip.id);

    await expect.poll(() => listStoredIds(device.account), { timeout: 10_000 }).toEqual(new Set());
  });

  it('returns 404 for the attachment of another user', async () => {
    const { device, file } = await attachFile();
    await syncWithFiles(device);
    const { api } = await server.createUser();

    expect((await api.get(`attachments/${file.id}/content`)).status).toBe(404);
  });

  it('deletes the blob with the trip', async () => {
    const { user, trip, device, file } = await attachFile();
    await syncWithFiles(device);
    await device.deleteRecord(tripsTable, trip.id);

    await device.runSync();
    await server.runJobs();

    expect(await server.adapters.blobStore.readBlob(`attachments/${user.userId}/${file.id}`)).toBeNull();
  });
});

describe('draft files', () => {
  it('deletes a discarded draft', async () => {
    const device = createDevice(server, await server.createUser());

    await discardDraftFiles(device.account, [await storeFile(device, FILE_BYTES)]);

    expect(await listStoredIds(device.account)).toEqual(new Set());
  });

  it('refuses a file over 15 MB', async () => {
    const device = createDevice(server, await server.createUser());

    await expect(storeFile(device, new Uint8Array(15_000_001))).rejects.toThrow(FileTooLargeError);
  });

  it('refuses a file when the disk is full', async () => {
    const device = createDevice(server, await server.createUser());
    device.account.adapters.fileStore.getFreeBytes = async () => 0;

    await expect(storeFile(device, FILE_BYTES)).rejects.toThrow(StorageFullError);
  });
});
