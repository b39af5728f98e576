import { documentsTable } from '@business-travel/domain/documents';
import { tripsTable } from '@business-travel/domain/trips';
import {
  downloadDocuments,
  freeDocumentFiles,
  getDocumentDirectory,
  syncDocumentFiles,
} from '@business-travel/mobile/src/features/documents/document-files';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCompany, PDF_BYTES, readErrorCode } from '../support/companies';
import { setUpTestServer } from '../support/server';
import { createDevice } from '../support/sync-device';

const server = await setUpTestServer();
const company = await createTestCompany(server);
let traveller, device;

beforeEach(async () => {
  traveller = await company.createTraveller();
  device = createDevice(server, traveller);
});

/** Syncs, and returns the ids of the documents whose file is on the device. */
async function syncFiles() {
  await device.runSync();
  await Promise.allSettled([syncDocumentFiles(device.account)]);
  const files = await device.account.adapters.fileStore.listFiles(getDocumentDirectory(device.account));
  return files.map(({ name }) => name.replace('.pdf', ''));
}

describe('uploading a document', () => {
  it.each([
    ['not_a_pdf', new TextEncoder().encode('<html>')],
    ['not_a_pdf', new Uint8Array()],
    ['body_too_large', Buffer.alloc(25_000_001, PDF_BYTES)],
  ])('is refused with %s', async (expectedCode, body) => {
    const { response } = await company.uploadDocument(traveller, { body });

    expect(await readErrorCode(response)).toBe(expectedCode);
  });

  it("is refused for another member's trip", async () => {
    const { response } = await company.uploadDocument(traveller, {
      tripId: (await company.createTraveller()).trip.id,
    });

    expect(response.status).toBe(404);
  });

  it('pushes once when the request is repeated', async () => {
    const token = await server.registerPushToken(traveller);

    await company.uploadDocument(traveller, { id: (await company.uploadDocument(traveller)).id });
    await server.runJobs();

    expect(server.adapters.pushGateway.listMessages(token)).toMatchObject([{ body: 'Travel policy' }]);
  });
});

describe('a published document', () => {
  let id;

  beforeEach(async () => {
    ({ id } = await company.uploadDocument(traveller, { tripId: traveller.trip.id }));
  });

  function withdrawDocument() {
    return company.manager.api.delete(`company/members/${traveller.userId}/documents/${id}`);
  }

  it('downloads on sync', async () => {
    expect(await syncFiles()).toEqual([id]);
  });

  it('is the only one skipped when its checksum differs', async () => {
    const intactDocument = await company.uploadDocument(traveller);
    await server.adapters.blobStore.writeBlob(`documents/${traveller.userId}/${id}`, PDF_BYTES.toReversed());

    expect(await syncFiles()).toEqual([intactDocument.id]);
  });

  it('gives way to its replacement', async () => {
    await syncFiles();

    const replacement = await company.uploadDocument(traveller, { replacesId: id });

    expect(await syncFiles()).toEqual([replacement.id]);
  });

  it('leaves the device when it is withdrawn', async () => {
    await syncFiles();

    await withdrawDocument();

    expect(await syncFiles()).toEqual([]);
  });

  it('leaves the blob store when it is withdrawn', async () => {
    await withdrawDocument();
    await server.runJobs();

    expect(await server.adapters.blobStore.readBlob(`documents/${traveller.userId}/${id}`)).toBeNull();
  });

  it('outlives its trip', async () => {
    await syncFiles();

    await device.deleteRecord(tripsTable, traveller.trip.id);

    expect(await syncFiles()).toEqual([id]);
  });

  describe('whose file was freed', () => {
    beforeEach(async () => {
      await syncFiles();
      await freeDocumentFiles(device.account, await device.listRecords(documentsTable));
    });

    it('does not download on sync', async () => {
      expect(await syncFiles()).toEqual([]);
    });

    it('downloads on request', async () => {
      await downloadDocuments(device.account, await device.listRecords(documentsTable));

      expect(await syncFiles()).toEqual([id]);
    });
  });
});
