import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { pressButton, renderApp } from '@business-travel/test/app/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

describe('TripListScreen', () => {
  it('shows the empty state for an account without trips', async () => {
    await renderApp('/');

    expect(await screen.findByText('No trips yet')).toBeVisible();
  });

  it('shows the offline banner behind a captive portal', async () => {
    await renderApp('/');

    expect(await screen.findByText('Offline')).toBeVisible();
  });

  it('counts down to the next departure', async () => {
    const trip = buildTrip();
    const flight = buildFlight(trip, { from: 'JFK 2027-03-15 15:50' });

    await renderApp('/', { now: '2027-03-12T09:16-05:00', records: { trips: [trip], segments: [flight] } });

    expect(await screen.findByText('Departs in 3 days')).toBeVisible();
  });

  it('lists an ended trip under Past', async () => {
    await renderApp('/', {
      now: '2027-04-01T12:00Z',
      records: { trips: [buildTrip({ endDate: '2027-03-19' })] },
    });

    expect(await screen.findByText('Past')).toBeVisible();
  });

  it('finds only the trip that holds a booking code', async () => {
    const trips = [buildTrip({ cityName: 'Frankfurt' }), buildTrip({ cityName: 'Lisbon' })];
    await renderApp('/', {
      records: { trips, segments: [buildFlight(trips[0], { confirmationCode: 'X7Q2LM' })] },
    });
    await pressButton('Search trips');

    fireEvent.changeText(screen.getByRole('searchbox'), 'x7q2');

    expect(screen.getByText(/client week/)).toHaveTextContent('Frankfurt client week');
  });

  if (Platform.OS === 'android') {
    it('closes the search on the back button', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderApp('/', { records: { trips: [buildTrip()] } });
      await pressButton('Search trips');
      const [, handleBackPress] = addListener.mock.lastCall;

      act(() => void handleBackPress());

      expect(screen.queryByRole('searchbox')).toBeNull();
    });
  }
});
