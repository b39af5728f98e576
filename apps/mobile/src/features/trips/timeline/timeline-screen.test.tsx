import {
  buildFlight,
  buildHotel,
  buildMeeting,
  buildTrip,
} from '@business-travel/dev-server/src/builders/trips';
import { segmentsTable } from '@business-travel/domain/trips';
import { pressButton, renderApp, selectMenuItem } from '@business-travel/test/app/render-app';
import { screen } from '@testing-library/react-native';

function renderTimeline(trip, segments) {
  return renderApp(`/trips/${trip.id}`, { records: { trips: [trip], segments } });
}

async function deleteTrip() {
  await pressButton('More actions');
  await selectMenuItem('Delete trip');
  await screen.findByText('No trips yet');
}

describe('TimelineScreen', () => {
  const trip = buildTrip({ startDate: '2027-03-15', endDate: '2027-03-19' });

  it.each(['Mon 8 Mar · Singapore time', '09:00'])(
    'shows "%s" for a Singapore meeting on a device in New York',
    async (text) => {
      await renderTimeline(trip, [buildMeeting(trip, { cityName: 'Singapore', from: '2027-03-08 09:00' })]);

      expect(await screen.findByText(text)).toBeVisible();
    },
  );

  it('marks an arrival on the next day', async () => {
    await renderTimeline(trip, [
      buildFlight(trip, { from: 'JFK 2027-03-15 15:50', to: 'FRA 2027-03-16 05:20' }),
    ]);

    expect(await screen.findByText('LH 401 · Arrives 05:20 +1')).toBeVisible();
  });

  it('extends the trip to a segment outside its dates', async () => {
    await renderTimeline(trip, [buildMeeting(trip, { from: '2027-03-21 10:00' })]);

    await pressButton('Extend trip');

    expect(await screen.findByText(/^15–21 Mar/)).toBeVisible();
  });

  it('states how many segments a deletion removes', async () => {
    const { adapters } = await renderTimeline(trip, [buildFlight(trip), buildHotel(trip)]);

    await deleteTrip();

    expect(adapters.dialogs.shownConfirmations[0].message).toContain('Bookings and plans: 2');
  });

  it('deletes the segments with their trip', async () => {
    const app = await renderTimeline(trip, [buildFlight(trip)]);

    await deleteTrip();

    expect(await app.listRecords(segmentsTable)).toEqual([]);
  });
});
