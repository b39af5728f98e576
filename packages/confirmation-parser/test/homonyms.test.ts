import { describe, expect, it } from 'vitest';
import { parseSegments } from './fixtures';

function buildConfirmation({ code = 'X7Q2LM', flight = 'Flight LH 400' } = {}) {
  return `Booking reference: ${code}
${flight}
Departure: Frankfurt (FRA), 21 June 2027 09:00
Arrival: Rome (FCO), 21 June 2027 10:50`;
}

describe('a value that is spelled like something else', () => {
  it.each(['AR', 'AS', 'IT', 'ME', 'MS', 'TO'])(
    'is the carrier code %s after a label',
    async (carrierCode) => {
      const segments = await parseSegments(buildConfirmation({ flight: `Flight ${carrierCode} 26` }));

      expect(segments).toMatchObject([{ carrierCode, flightNumber: '26' }]);
    },
  );

  it.each(['EN', 'RJ'])('is the carrier code %s before a route', async (carrierCode) => {
    const segments = await parseSegments(`PNR: X7Q2LM\n${carrierCode} 470 21 Jun FRA 09:00 - FCO 10:50`);

    expect(segments).toMatchObject([{ type: 'flight', carrierCode }]);
  });

  it.each(['DFM6PM', 'SEP6RF', '2AUG4D', 'A22DUB'])('is the confirmation code %s', async (code) => {
    expect(await parseSegments(buildConfirmation({ code }))).toMatchObject([{ confirmationCode: code }]);
  });

  it.each(['INN', 'MAN', 'MRS', 'VIE'])('is the airport %s before a date', async (airportCode) => {
    const input = buildConfirmation().replace('Rome (FCO),', airportCode);

    expect(await parseSegments(input)).toMatchObject([{ arrAirport: airportCode }]);
  });

  it.each([
    ['CAN', '15:30'],
    ['KWI', '04:30'],
  ])('is the airport %s after a day offset', async (airportCode, arrivalTime) => {
    const input = `Flight LH 400, 21 June 2027\n22:00 FRA\n${arrivalTime} +1 ${airportCode}`;

    expect(await parseSegments(input)).toMatchObject([{ arrAirport: airportCode }]);
  });

  it('is the city of Goa before the code of its airport', async () => {
    const input = 'Flight AI 883, 21 June 2027\n09:00 Delhi (DEL)\n11:35 Goa (GOI)';

    expect(await parseSegments(input)).toMatchObject([{ arrAirport: 'GOI' }]);
  });

  it('is the city of Goa in a text without airport codes', async () => {
    const input = 'Flight AI 883, 21 June 2027\n09:00 Delhi\n11:35 Goa';

    expect(await parseSegments(input)).toMatchObject([{ arrAirport: 'GOI' }]);
  });

  it('is the airport GOA beside another code', async () => {
    const input = 'Flight AZ 1383, 21 June 2027\n09:00 FCO\n10:05 GOA';

    expect(await parseSegments(input)).toMatchObject([{ arrAirport: 'GOA' }]);
  });

  it.each(['21 June 2027', '21 June'])('is the airport SAT before %s, which is a Monday', async (date) => {
    const input = `Flight AA 2410\nDeparture: DFW ${date} 09:00\nArrival: SAT ${date} 10:10`;

    expect(await parseSegments(input)).toMatchObject([{ arrAirport: 'SAT' }]);
  });

  it('is the parent of two airlines with one name', async () => {
    const segments = await parseSegments(buildConfirmation({ flight: 'Aer Lingus flight 402' }));

    expect(segments).toMatchObject([{ carrierCode: 'EI' }]);
  });

  it.each(['21 Jun', '21 Jun 27', '21JUN27'])('is the time 2035 after %s', async (date) => {
    const input = `Flight LH 400\nDeparture: Frankfurt ${date} 1845\nArrival: Rome (FCO) ${date} 2035`;

    expect(await parseSegments(input)).toMatchObject([{ endLocal: '2027-06-21T20:35' }]);
  });

  it('is a French time before a name that starts like the unit of minutes', async () => {
    const input = 'Vol AF 1630, 21 juin 2027\nDépart 09h00 Paris CDG\nArrivée 11h40 Málaga AGP';

    expect(await parseSegments(input)).toMatchObject([{ endLocal: '2027-06-21T11:40' }]);
  });

  it('is a Polish month after a weekday', async () => {
    const input = buildConfirmation().replaceAll('21 June 2027', 'wt., 16 lis');

    expect(await parseSegments(input)).toMatchObject([{ startLocal: '2027-11-16T09:00' }]);
  });
});
