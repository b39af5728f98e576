import { buildAmbiguousImport, buildParsedImport } from '@business-travel/dev-server/src/builders/imports';
import {
  buildFlight,
  buildFlightDraft,
  buildLocalDraft,
  buildTrip,
} from '@business-travel/dev-server/src/builders/trips';
import { parsedImportsTable } from '@business-travel/domain/imports';
import { segmentsTable, tripsTable } from '@business-travel/domain/trips';
import { pressButton, renderApp, typeText } from '@business-travel/test/app/render-app';
import { screen, userEvent } from '@testing-library/react-native';

describe('ImportScreen', () => {
  const parsedImports = [
    buildParsedImport([buildFlightDraft({ from: 'JFK 2027-03-15 15:50', to: 'FRA 2027-03-16 05:20' })]),
  ];
  const cancellation = buildParsedImport([buildFlightDraft({ isCancelled: true })]);

  it('queues text that is pasted offline', async () => {
    await renderApp('/import');
    await typeText('Or paste a confirmation here', 'Flight LH 401');

    await pressButton('Find bookings');

    expect(await screen.findByText('Saved for later')).toBeVisible();
  });

  it('adds an accepted booking to the matching trip', async () => {
    const trip = buildTrip({ cityName: 'Frankfurt' });
    const app = await renderApp('/import', { records: { trips: [trip], parsedImports } });

    await pressButton('Accept');

    await screen.findByText('Add to trip');
    expect(await app.listRecords(segmentsTable)).toMatchObject([{ tripId: trip.id }]);
  });

  it('creates a trip when none matches', async () => {
    const app = await renderApp('/import', { records: { parsedImports } });

    await pressButton('Accept');

    await screen.findByText('Add to trip');
    expect(await app.listRecords(tripsTable)).toMatchObject([
      { destinationCity: 'Frankfurt', startDate: '2027-03-15' },
    ]);
  });

  it('stores no segment for a discarded booking', async () => {
    const app = await renderApp('/import', { records: { parsedImports } });

    await pressButton('Discard');

    await screen.findByText('History');
    expect(await app.listRecords(segmentsTable)).toEqual([]);
  });

  it('shows the edited booking for review', async () => {
    await renderApp('/import', { records: { parsedImports } });
    await pressButton('Edit');
    await typeText(/Flight number/, 'lh405');

    await pressButton('Save');

    expect(await screen.findByText('JFK → FRA · LH 405')).toBeVisible();
  });

  it('extends the chosen trip to a booking outside its dates', async () => {
    const trip = buildTrip({ cityName: 'Frankfurt', startDate: '2027-03-17', endDate: '2027-03-19' });
    const app = await renderApp('/import', { records: { trips: [trip], parsedImports } });

    await pressButton('Accept');

    await screen.findByText('Add to trip');
    expect(await app.listRecords(tripsTable)).toMatchObject([
      { startDate: '2027-03-15', endDate: '2027-03-19' },
    ]);
  });

  it('shows the previous value of a changed field', async () => {
    const trip = buildTrip();
    const change = buildParsedImport([buildFlightDraft({ seat: '2A' })]);

    await renderApp('/import', {
      records: { trips: [trip], segments: [buildFlight(trip, { seat: '14C' })], parsedImports: [change] },
    });

    expect(await screen.findByLabelText('Previously 14C')).toBeVisible();
  });

  it('marks the matching segment as cancelled', async () => {
    const trip = buildTrip();
    const app = await renderApp('/import', {
      records: { trips: [trip], segments: [buildFlight(trip)], parsedImports: [cancellation] },
    });

    await pressButton('Mark as cancelled');

    await screen.findByText('Add to trip');
    expect(await app.listRecords(segmentsTable)).toMatchObject([{ isCancelled: true }]);
  });

  it('creates no trip for a cancellation that matches nothing', async () => {
    const app = await renderApp('/import', { records: { parsedImports: [cancellation] } });

    await pressButton('Done');

    await screen.findByText('History');
    expect(await app.listRecords(tripsTable)).toEqual([]);
  });

  it('names a missing field', async () => {
    const hotel = buildLocalDraft('hotel', { title: null, from: '2027-03-16', to: '2027-03-19' });

    await renderApp('/import', { records: { parsedImports: [buildParsedImport([hotel])] } });

    expect(await screen.findByText('Hotel name')).toBeVisible();
  });

  it('offers no booking until the order of day and month is chosen', async () => {
    await renderApp('/import', { records: { parsedImports: [buildAmbiguousImport()] } });

    await screen.findByText('Which date is right?');

    expect(screen.queryByText('Accept')).toBeNull();
  });

  it.each([
    [/Apr/, '2027-04-07'],
    [/Jul/, '2027-07-04'],
  ])('accepts a booking with the date that matches %s as %s', async (dateLabel, expectedDate) => {
    const app = await renderApp('/import', { records: { parsedImports: [buildAmbiguousImport()] } });
    await pressButton(dateLabel);

    await pressButton('Accept');

    await screen.findByText('Add to trip');
    expect(await app.listRecords(tripsTable)).toMatchObject([{ startDate: expectedDate }]);
  });

  it('explains held mail', async () => {
    const heldMail = buildParsedImport([], {
      source: 'mail',
      state: 'failed',
      failureReason: 'unknown_sender',
    });

    await renderApp('/import', { records: { parsedImports: [heldMail] } });

    expect(await screen.findByText('Forward from your registered address')).toBeVisible();
  });

  it.each([
    [1000, 'Saved for later'],
    [25_000_001, 'This file is too large. The limit is 25 MB.'],
  ])('answers a file of %i bytes, picked offline, with "%s"', async (sizeBytes, expectedText) => {
    const pickFile = async () => ({ uri: `file://${__filename}`, name: 'ticket.pdf', sizeBytes });
    await renderApp('/import', { adapters: { mediaPicker: { pickFile } } });

    await pressButton(/Choose a file/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('deletes an import from the history', async () => {
    const app = await renderApp('/import', {
      records: { parsedImports: [buildParsedImport([], { state: 'reviewed' })] },
    });
    await pressButton(/Pasted text/);

    await userEvent.press(await screen.findByRole('button', { name: 'Delete this import' }));

    await screen.findByText('Nothing to review');
    expect(await app.listRecords(parsedImportsTable)).toEqual([]);
  });
});
