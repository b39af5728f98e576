import {
  buildFlight,
  buildHotel,
  buildMeeting,
  buildTrip,
} from '@business-travel/dev-server/src/builders/trips';
import { segmentsTable } from '@business-travel/domain/trips';
import { pressButton, renderApp, selectMenuItem } from '@business-travel/test/app/render-app';
import { screen } from '@testing-library/react-native';

function renderTimeline(trip, segments, now = undefined) {
  return renderApp(`/trips/${trip.id}`, { now, records: { trips: [trip], segments } });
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

  describe('during the trip', () => {
    const meetings = [
      buildMeeting(trip, { title: 'Kick-off', from: '2027-03-15 10:00' }),
      buildMeeting(trip, { title: 'Debrief', from: '2027-03-18 10:00' }),
    ];

    it('hides the days that are over', async () => {
      await renderTimeline(trip, meetings, '2027-03-17T12:00Z');

      await screen.findByText('Debrief');

      expect(screen.queryByText('Kick-off')).toBeNull();
    });

    it('shows the earlier days on request', async () => {
      await renderTimeline(trip, meetings, '2027-03-17T12:00Z');

      await pressButton('Show earlier days');

      expect(screen.getByText('Kick-off')).toBeVisible();
    });

    it("keeps yesterday's flight while it can still be in the air", async () => {
      const flight = buildFlight(trip, { from: 'JFK 2027-03-15 15:50', to: 'FRA 2027-03-16 05:20' });

      await renderTimeline(trip, [flight, meetings[1]], '2027-03-16T07:00+01:00');

      expect(await screen.findByText('JFK → FRA')).toBeVisible();
    });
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
