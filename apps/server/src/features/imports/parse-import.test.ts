import {
  buildAmbiguousImport,
  buildConfirmationText,
  buildParsedImport,
} from '@business-travel/dev-server/src/builders/imports';
import { buildFlight, buildHotel, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { listProposals, parsedImportsTable } from '@business-travel/domain/imports';
import { DAY_MS } from '@business-travel/domain/time';
import { segmentsTable, tripsTable } from '@business-travel/domain/trips';
import { setUpTestServer } from '@business-travel/test/server';
import { createDevice } from '@business-travel/test/sync-device';
import { describe, expect, it } from 'vitest';
import { deleteExpiredImportFilesJob, deleteOrphanedImportFileJob, getBlobKey } from './import-files';
import { storeImportFile } from './store-import-file';

const server = await setUpTestServer();
const CONFIRMATION = buildConfirmationText('2027-04-12');

async function pushImport(fields) {
  const user = await server.createUser();
  const device = createDevice(server, user);
  const pendingImport = buildParsedImport([], { state: 'pending', ...fields });
  await device.createRecords(parsedImportsTable, [pendingImport]);
  await device.runSync();
  return { user, device, id: pendingImport.id };
}

async function uploadFile(body) {
  const pushed = await pushImport({ source: 'file' });
  await pushed.user.api.put(`imports/${pushed.id}/file`, { body });
  await server.runJobs();
  return pushed;
}

async function getResult({ user }) {
  await server.runJobs();
  const [parsedImport] = await server.pullRecords(user, parsedImportsTable);
  return parsedImport;
}

/** PostgreSQL rejects the row, after the blob has been written. */
async function failToStoreFile({ user, id }) {
  const file = { userId: user.userId, id, storedAt: null, holdReason: null };
  await expect(storeImportFile(server.context, file, Buffer.from(CONFIRMATION))).rejects.toThrow('stored_at');
}

async function hasStoredFile({ user, id }) {
  await server.runJobs();
  return (await server.adapters.blobStore.readBlob(getBlobKey(user.userId, id))) !== null;
}

describe('pasted text', () => {
  it('gives partial fields for a hotel mail in an unknown layout', async () => {
    const pushed = await pushImport({
      originalText: 'your room is sorted\ncheck in 15 april, check out 17 april',
    });

    expect((await getResult(pushed)).segments).toMatchObject([
      { draft: { type: 'hotel', title: null, start: { date: '2027-04-15', city: null } } },
    ]);
  });

  it('gives both readings of an ambiguous date', async () => {
    const pushed = await pushImport({ originalText: buildAmbiguousImport().originalText });

    expect((await getResult(pushed)).segments).toMatchObject([
      { draft: { start: { date: '2027-07-04' } }, swappedDraft: { start: { date: '2027-04-07' } } },
    ]);
  });

  it('is kept when it holds no booking', async () => {
    const pushed = await pushImport({ originalText: 'See you at the hotel!' });

    expect(await getResult(pushed)).toMatchObject({
      state: 'failed',
      failureReason: 'no_booking',
      originalText: 'See you at the hotel!',
    });
  });
});

describe('a cancellation that has only a code', () => {
  const confirmationCode = 'X7Q2LM';
  const trip = buildTrip();
  const outbound = buildFlight(trip, { confirmationCode });
  const inbound = buildFlight(trip, {
    confirmationCode,
    designator: 'LH 400',
    from: 'FRA 2027-03-19 10:50',
    to: 'JFK 2027-03-19 14:40',
  });

  async function importCancellation(segments, sentence = 'Your booking has been cancelled.') {
    const pushed = await pushImport({ originalText: `${sentence}\nBooking reference: ${confirmationCode}` });
    await pushed.device.createRecords(tripsTable, [trip]);
    await pushed.device.createRecords(segmentsTable, segments);
    await pushed.device.runSync();
    return getResult(pushed);
  }

  it('proposes to cancel each stored segment with that code', async () => {
    const segments = [inbound, buildHotel(trip, { confirmationCode: '48201937' }), outbound];

    expect(listProposals(await importCancellation(segments), segments)).toMatchObject([
      { kind: 'cancelled', storedSegment: outbound },
      { kind: 'cancelled', storedSegment: inbound },
    ]);
  });

  it('omits the segments of another type than it names', async () => {
    const { segments } = await importCancellation(
      [outbound, buildHotel(trip, { confirmationCode })],
      'Your stay has been cancelled.',
    );

    expect(segments).toMatchObject([{ draft: { type: 'hotel' } }]);
  });

  it('omits a past segment', async () => {
    const pastFlight = buildFlight(trip, {
      confirmationCode,
      from: 'JFK 2027-02-15 15:50',
      to: 'FRA 2027-02-16 05:20',
    });

    expect(await importCancellation([pastFlight])).toMatchObject({ failureReason: 'no_booking' });
  });

  it("omits another user's segment", async () => {
    await importCancellation([outbound]);

    expect(await importCancellation([])).toMatchObject({ failureReason: 'no_booking' });
  });
});

describe('a picked file', () => {
  it('stays pending until it is uploaded', async () => {
    expect(await getResult(await pushImport({ source: 'file' }))).toMatchObject({ state: 'pending' });
  });

  it('is parsed after its upload', async () => {
    expect((await getResult(await uploadFile(CONFIRMATION))).segments).toHaveLength(3);
  });

  it('reaches the phone as text without markup', async () => {
    const uploaded = await uploadFile('<p>Hello <b>Dana</b></p><script>track()</script>');

    expect((await getResult(uploaded)).originalText).toBe('Hello Dana');
  });

  it('fails with a reason when it is corrupt', async () => {
    expect(await getResult(await uploadFile('%PDF-1.7 truncated'))).toMatchObject({
      state: 'failed',
      failureReason: 'unreadable',
    });
  });

  it('is dated no later than its arrival', async () => {
    const uploaded = await uploadFile(`Date: 1 Jan 2040 00:00 +0000\nMIME-Version: 1.0\n\n${CONFIRMATION}`);

    expect((await getResult(uploaded)).issuedAt).toBe(Date.UTC(2027, 2, 1));
  });
});

describe('retention', () => {
  it.each([
    [29, true],
    [31, false],
  ])('after %i days, the raw file exists: %s', async (dayCount, expected) => {
    const uploaded = await uploadFile(CONFIRMATION);
    server.adapters.clock.advanceTime(dayCount * DAY_MS);

    await deleteExpiredImportFilesJob.runJob(server.context);

    expect(await hasStoredFile(uploaded)).toBe(expected);
  });

  it('keeps the raw file when a second upload of it fails', async () => {
    const uploaded = await uploadFile(CONFIRMATION);
    await failToStoreFile(uploaded);

    await deleteOrphanedImportFileJob.runJob(server.context, {
      userId: uploaded.user.userId,
      id: uploaded.id,
    });

    expect(await hasStoredFile(uploaded)).toBe(true);
  });

  it('erases a raw file whose only upload failed', async () => {
    const pushed = await pushImport({ source: 'file' });
    await failToStoreFile(pushed);

    await deleteOrphanedImportFileJob.runJob(server.context, { userId: pushed.user.userId, id: pushed.id });

    expect(await hasStoredFile(pushed)).toBe(false);
  });

  it('erases the raw file with its import', async () => {
    const uploaded = await uploadFile(CONFIRMATION);

    await uploaded.device.deleteRecord(parsedImportsTable, uploaded.id);
    await uploaded.device.runSync();

    expect(await hasStoredFile(uploaded)).toBe(false);
  });
});
