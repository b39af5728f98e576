import { buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { segmentsTable, tripsTable } from '@business-travel/domain/trips';
import { pickDateOrTime, pressButton, renderApp, typeText } from '@business-travel/test/app/render-app';
import { screen } from '@testing-library/react-native';

describe('SegmentForm', () => {
  const trip = buildTrip({ cityName: 'Frankfurt', startDate: '2027-03-15', endDate: '2027-03-19' });

  function renderForm(type) {
    return renderApp(`/add-segment?tripId=${trip.id}&type=${type}`, { records: { trips: [trip] } });
  }

  async function saveMeeting(date, time) {
    await typeText('Subject', 'Quarterly review');
    await pickDateOrTime('Date', date);
    await pickDateOrTime('Local time', time);
    await pressButton('Save');
    await screen.findByText(trip.title);
  }

  it('reads the time in the zone of the destination', async () => {
    const app = await renderForm('meeting');

    await saveMeeting('2027-03-16', '10:00');

    expect(await app.listRecords(segmentsTable)).toMatchObject([
      { startAt: Date.parse('2027-03-16T09:00Z') },
    ]);
  });

  it('extends the trip when the traveller accepts the offer', async () => {
    const app = await renderForm('meeting');

    await saveMeeting('2027-03-22', '10:00');

    expect(await app.listRecords(tripsTable)).toMatchObject([{ endDate: '2027-03-22' }]);
  });

  it('stores a typed price in the currency of the city', async () => {
    const app = await renderForm('hotel');
    await typeText('Hotel name', 'Hotel am Mainufer');
    await typeText('Price', '412,50');

    await pressButton('Save');

    await screen.findByText(trip.title);
    expect(await app.listRecords(segmentsTable)).toMatchObject([
      { priceMinorUnits: 41_250, priceCurrency: 'EUR' },
    ]);
  });

  it('names the cause of an invalid price', async () => {
    await renderForm('hotel');
    await typeText('Hotel name', 'Hotel am Mainufer');
    await typeText('Price', '18.405');

    await pressButton('Save');

    expect(await screen.findByText("That's too many decimals for EUR.")).toBeVisible();
  });

  it('explains the format of a flight number that it cannot read', async () => {
    await renderForm('flight');
    await typeText('Flight number', 'Lufthansa');

    await pressButton('Save');

    expect(await screen.findByText('Enter the airline code and number, like LH 400.')).toBeVisible();
  });
});
