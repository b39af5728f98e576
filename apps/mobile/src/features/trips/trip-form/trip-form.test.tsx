import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { tripsTable } from '@business-travel/domain/trips';
import { pickDateOrTime, pressButton, renderApp, typeText } from '@business-travel/test/app/render-app';
import { screen } from '@testing-library/react-native';

async function pickTokyo() {
  await pressButton('Destination');
  await typeText('Search cities', 'tokyo');
  await pressButton('Tokyo');
}

describe('TripForm', () => {
  it.each([
    ['destinationCountry', 'JP'],
    ['destinationTimeZone', 'Asia/Tokyo'],
    ['title', 'Tokyo'],
  ])('takes %s from the picked city', async (field, expected) => {
    const app = await renderApp('/add-trip');
    await pickTokyo();
    await pickDateOrTime('Start date', '2027-06-14');
    await pickDateOrTime('End date', '2027-06-17');

    await pressButton('Save trip');

    await screen.findByText('Nothing planned yet');
    expect(await app.listRecords(tripsTable)).toMatchObject([{ [field]: expected }]);
  });

  it('keeps a typed title when a city is picked', async () => {
    await renderApp('/add-trip');
    await typeText('Title', 'Board meeting');

    await pickTokyo();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Board meeting');
  });

  it('shows an error for an end date before the start date', async () => {
    const trip = buildTrip({ startDate: '2027-03-15' });
    await renderApp(`/edit-trip?tripId=${trip.id}`, { records: { trips: [trip] } });
    await pickDateOrTime('End date', '2027-03-10');

    await pressButton('Save trip');

    expect(await screen.findByText("The end date can't be before the start date.")).toBeVisible();
  });

  it('asks before discarding typed text', async () => {
    const { adapters } = await renderApp('/add-trip');
    adapters.dialogs.answer = false;
    await typeText('Title', 'Board meeting');

    await pressButton('Close');

    expect(adapters.dialogs.shownConfirmations).toMatchObject([{ title: 'Discard your changes?' }]);
  });
});
