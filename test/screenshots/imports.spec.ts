import {
  buildAmbiguousImport,
  buildConfirmationText,
  buildParsedImport,
} from '@business-travel/dev-server/src/builders/imports';
import { buildFlightDraft, buildLocalDraft } from '@business-travel/dev-server/src/builders/trips';
import { parsedImportsTable } from '@business-travel/domain/imports';
import { addDays, DAY_MS } from '@business-travel/domain/time';
import { toSegmentDraft } from '@business-travel/domain/trips';
import { test } from '../support/browser/screenshot-fixtures';

function buildMailImport(user, drafts, fields) {
  return buildParsedImport(drafts, {
    source: 'mail',
    rawFrom: user.email,
    receivedAt: Date.now(),
    ...fields,
  });
}

test('import by paste and file', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.manager, { path: '/import' });
  await captureScreen('import-empty', phone.getText(t('imports:empty.title')));
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.getButton(t('imports:file.choose')).click(),
  ]);
  await chooser.setFiles({
    name: 'E-ticket.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.7'),
  });
  await captureScreen('import-pending', phone.getText(t('imports:pending.title')));
  await captureScreen('import-failed', phone.getText(t('imports:failed.title')));
  await phone.goOffline();
  await phone.page.getByRole('textbox').fill(buildConfirmationText(addDays(demo.today, 35)));
  await captureScreen('import-paste', phone.getButton(t('imports:paste.submit')));
  await phone.getButton(t('imports:paste.submit')).click();
  await captureScreen('import-queued', phone.getText(t('imports:queued.title')));
});

test('import review', async ({ openPhone, demo, t, captureScreen }) => {
  const phone = await openPhone(demo.traveller, { path: '/import' });
  await captureScreen('import-review', phone.getText(/LH 1801/));
  await phone.getButton(t('common:actions.more')).click();
  await captureScreen('import-address', phone.getText(t('imports:address.replace')));
});

test('import with an ambiguous date', async ({ openPhone, demo, server, t, captureScreen }) => {
  await server.seedRecords(demo.manager, parsedImportsTable, [
    buildAmbiguousImport({ receivedAt: Date.now() }),
  ]);
  const phone = await openPhone(demo.manager, { path: '/import' });
  const question = phone.getText(t('imports:dateOrder.title'));
  await question.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('import-date-order', question);
});

test('import of changes', async ({ openPhone, demo, server, t, captureScreen }) => {
  const { segments, trip } = demo.plans.helsinki;
  const [, flight, hotel] = segments.map(toSegmentDraft);
  const drafts = [
    {
      ...flight,
      flightNumber: '852',
      seat: '6A',
      start: { ...flight.start, time: '15:10', terminal: '1' },
      end: { ...flight.end, time: '18:35' },
    },
    { ...hotel, isCancelled: true },
    buildLocalDraft('hotel', { title: null, from: trip.startDate, to: trip.endDate, start: { city: null } }),
    buildFlightDraft({ isCancelled: true }),
    toSegmentDraft(segments[0]),
  ];
  const parsedImport = buildMailImport(demo.traveller, drafts, {
    title: 'Fwd: Your itinerary has changed',
    originalText: 'Dear Alex Morgan,\nwe have rebooked you on LH 852 from Frankfurt to Helsinki.',
  });
  await server.seedRecords(demo.traveller, parsedImportsTable, [parsedImport]);
  const phone = await openPhone(demo.traveller, { path: `/imports/${parsedImport.id}` });
  await captureScreen('import-changes', phone.getText(t('imports:review.kinds.changed')));
  const incompleteNote = phone.getText(t('imports:review.incomplete'));
  await incompleteNote.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('import-incomplete', incompleteNote);
  await phone.getText(/Dear Alex/).scrollIntoViewIfNeeded();
  await captureScreen('import-original', phone.getText(/Dear Alex/));
});

test('import history', async ({ openPhone, demo, server, t, captureScreen }) => {
  const { traveller, plans } = demo;
  const reviewedImport = buildMailImport(traveller, plans.lisbon.segments.map(toSegmentDraft), {
    state: 'reviewed',
    title: 'Fwd: Lisbon itinerary',
    receivedAt: Date.now() - 40 * DAY_MS,
  });
  await server.seedRecords(traveller, parsedImportsTable, [
    {
      ...reviewedImport,
      segments: reviewedImport.segments.map((segment) => ({ ...segment, decision: 'accepted' })),
    },
    buildMailImport({ email: 'alex@home.example' }, [], {
      state: 'failed',
      failureReason: 'unknown_sender',
      title: 'Fwd: Hotel booking',
    }),
  ]);
  const phone = await openPhone(traveller, { path: '/import' });
  await captureScreen('import-held', phone.getText(t('imports:failed.held')));
  const historyRow = phone.getButton(/Lisbon itinerary/);
  await historyRow.scrollIntoViewIfNeeded();
  await captureScreen('import-history', historyRow);
  await historyRow.click();
  await captureScreen('import-reviewed', phone.getText(/TP 1011/));
});
