import { buildStatusRecord } from '@business-travel/dev-server/src/builders/flights';
import { buildFlight, buildHotel, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { flightStatusesTable } from '@business-travel/domain/flights';
import { MINUTE_MS } from '@business-travel/domain/time';
import { getDestination } from '@business-travel/domain/trips';
import { pressButton, renderApp, selectMenuItem, startAccount } from '@business-travel/test/app/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import { applyWrites, prepareCreate } from '../../database';

const trip = buildTrip();
const flight = buildFlight(trip, { from: 'JFK 2027-03-15 15:50', to: 'FRA 2027-03-16 05:20' });
const hotel = buildHotel(trip, {
  from: '2027-03-16',
  to: '2027-03-18',
  start: { address: 'Untermainkai 12' },
});
const records = { trips: [trip], segments: [flight, hotel] };

describe('the next-event card, offline', () => {
  it.each([
    ['2027-03-15T10:00-04:00', 'Leave by 13:15'],
    ['2027-03-15T10:00-04:00', 'about 40 min'],
    ['2027-03-16T05:40+01:00', /^Untermainkai 12/],
  ])('at %s shows %s', async (now, expected) => {
    await renderApp('/', { now, records });

    expect(await screen.findByText(expected)).toBeVisible();
  });
});

describe('Trips on a travel day', () => {
  it('lists the event that follows the next one', async () => {
    await renderApp('/', { now: '2027-03-15T10:00-04:00', records });

    expect(await screen.findByText('Check-in · 2 nights')).toBeVisible();
  });

  it('opens the expense form from its shortcut', async () => {
    await renderApp('/', { now: '2027-03-15T10:00-04:00', records });

    await pressButton('Expense');

    expect(await screen.findByLabelText('Amount')).toBeVisible();
  });
});

describe('the timeline', () => {
  it('opens the hotel form at the night that has no hotel', async () => {
    await renderApp(`/trips/${trip.id}`, { records });

    await pressButton(/No hotel in Frankfurt/);

    expect((await screen.findAllByRole('button', { name: 'Date' }))[0]).toHaveTextContent(/Thu 18 Mar/);
  });

  it('warns about a connection that a delay makes tight', async () => {
    const connection = buildFlight(trip, {
      designator: 'LH 848',
      from: 'FRA 2027-03-16 07:45',
      to: 'HEL 2027-03-16 11:10',
    });
    const flightStatuses = [buildStatusRecord(flight, { delayMin: 110 })];

    await renderApp(`/trips/${trip.id}`, {
      records: { ...records, segments: [flight, connection], flightStatuses },
    });

    expect(await screen.findByText('Tight connection')).toBeVisible();
  });

  it('dismisses the notice of a night without a hotel', async () => {
    await renderApp(`/trips/${trip.id}`, { records });

    await pressButton('Not needed');

    await waitFor(() => expect(screen.queryByText('Add hotel')).not.toBeOnTheScreen());
  });

  it('shows the weather in the chosen units', async () => {
    const forecast = [{ date: '2027-03-16', minC: 0, maxC: 10, condition: 'rain' }];
    const cities = [
      {
        city: getDestination(trip),
        hours: [],
        forecast,
        attribution: null,
        fetchedAt: 1,
        isUnavailable: false,
      },
    ];

    await renderApp(`/trips/${trip.id}`, {
      profile: { units: 'imperial' },
      records: { ...records, tripWeather: [{ id: trip.id, tripId: trip.id, cities }] },
    });

    expect(await screen.findByLabelText('Rain · 32° / 50°')).toBeVisible();
  });
});

describe('sharing a trip as text', () => {
  it('lists the local times without the confirmation code', async () => {
    const sharedTexts = [];
    const sharing = { shareText: async (text) => sharedTexts.push(text) };
    await renderApp(`/trips/${trip.id}`, {
      records: { ...records, segments: [{ ...flight, confirmationCode: 'X7Q2LM' }] },
      adapters: { sharing },
    });

    await pressButton('More actions');
    await selectMenuItem(/^Share as text/);

    await waitFor(() =>
      expect(sharedTexts).toEqual([
        'Frankfurt client week · 15–19 Mar\n\nMon 15 Mar · New York time\n15:50 LH 401 JFK → FRA · Arrives 05:20\u00a0+1',
      ]),
    );
  });
});

describe('reminders', () => {
  async function startWithPermission() {
    const permissions = { getStatus: async () => 'granted' };
    const { adapters, accountServices } = await startAccount({
      now: '2027-03-12T12:00Z',
      records,
      adapters: { permissions },
    });
    const listTitles = () =>
      [...adapters.notifications.scheduledNotifications.values()].map(({ content }) => content.title);
    await waitFor(() => expect(listTitles()).toEqual(['Check-in is open', 'Leave by 13:15']));
    return { accountServices, listTitles };
  }

  it.each([
    [{ delayMin: 60 }, ['Check-in is open', 'Leave by 14:15']],
    [{ status: 'cancelled' }, []],
  ])('follow the change %j', async (status, expected) => {
    const { accountServices, listTitles } = await startWithPermission();

    await applyWrites(accountServices.database, [
      prepareCreate(flightStatusesTable, flight.id, buildStatusRecord(flight, status)),
    ]);

    await waitFor(() => expect(listTitles()).toEqual(expected));
  });

  it('appear at once when a change moves them into the past', async () => {
    const { accountServices } = await startWithPermission();
    const { clock, notifications } = accountServices.adapters;
    await notifications.cancelNotification(`reminder-checkIn-${flight.id}`);
    let shownCount = 0;
    notifications.addReceivedListener(() => (shownCount += 1));
    clock.setTime('2027-03-15T12:55-04:00');

    await applyWrites(accountServices.database, [
      prepareCreate(flightStatusesTable, flight.id, buildStatusRecord(flight, { delayMin: -10 })),
    ]);

    await waitFor(() => expect(shownCount).toBe(1));
  });

  it('use the driving time of an offline route', async () => {
    const { accountServices, listTitles } = await startWithPermission();

    accountServices.features = [{ findTravelDurationMs: async () => 70 * MINUTE_MS }];
    await accountServices.syncEngine.requestSync();

    await waitFor(() => expect(listTitles()).toContain('Leave by 12:45'));
  });
});
