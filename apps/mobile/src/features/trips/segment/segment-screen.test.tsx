import { buildHotel, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { segmentsTable } from '@business-travel/domain/trips';
import { pressButton, renderApp, selectMenuItem } from '@business-travel/test/app/render-app';
import { screen } from '@testing-library/react-native';

describe('SegmentScreen', () => {
  const trips = [buildTrip(), buildTrip({ title: 'Board meeting' })];
  const hotel = buildHotel(trips[0]);

  async function openMenu() {
    const app = await renderApp(`/segments/${hotel.id}`, { records: { trips, segments: [hotel] } });
    await pressButton('More actions');
    return app;
  }

  it('moves a segment to another trip', async () => {
    const app = await openMenu();
    await selectMenuItem('Move to another trip');

    await pressButton('Board meeting');

    await screen.findByText('Moved to Board meeting');
    expect(await app.listRecords(segmentsTable)).toMatchObject([{ tripId: trips[1].id }]);
  });

  it('moves a segment to a new trip in its city', async () => {
    await openMenu();
    await selectMenuItem('Move to another trip');

    await pressButton('New trip');

    expect(await screen.findByText('Moved to Frankfurt')).toBeVisible();
  });

  it('marks a segment as cancelled', async () => {
    await openMenu();

    await selectMenuItem('Mark as cancelled');

    expect(await screen.findByText('Cancelled')).toBeVisible();
  });
});
