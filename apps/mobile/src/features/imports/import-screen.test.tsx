import { buildParsedImport } from '@business-travel/dev-server/src/builders/imports';
import { buildFlightDraft, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { segmentsTable, tripsTable } from '@business-travel/domain/trips';
import { pressButton, renderApp, typeText } from '@business-travel/test/app/render-app';
import { screen } from '@testing-library/react-native';

describe('ImportScreen', () => {
  const parsedImports = [
    buildParsedImport([buildFlightDraft({ from: 'JFK 2027-03-15 15:50', to: 'FRA 2027-03-16 05:20' })]),
  ];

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

    await screen.findByText('Nothing to review');
    expect(await app.listRecords(segmentsTable)).toEqual([]);
  });

  it('shows the edited booking for review', async () => {
    await renderApp('/import', { records: { parsedImports } });
    await pressButton('Edit');
    await typeText(/Flight number/, 'lh405');

    await pressButton('Save');

    expect(await screen.findByText('JFK → FRA · LH 405')).toBeVisible();
  });
});
