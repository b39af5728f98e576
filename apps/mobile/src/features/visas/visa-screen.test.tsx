import { buildFlight, buildTrip } from '@business-travel/dev-server/src/builders/trips';
import { DAY_MS } from '@business-travel/domain/time';
import { pressButton, renderApp, typeText } from '@business-travel/test/app/render-app';
import { screen } from '@testing-library/react-native';

const NOW = Date.parse('2027-03-01T12:00Z');
const trip = buildTrip({ cityName: 'New York' });
const flight = buildFlight(trip, {
  designator: 'BA 117',
  from: 'LHR 2027-03-15 08:20',
  to: 'JFK 2027-03-15 12:15',
});
const rule = {
  passportCountry: 'GB',
  destinationCountry: 'US',
  requirement: 'eta',
  maxStayDays: 90,
  checkedAt: '2026-12-23',
};

function renderVisas({ rules = [rule], cachedAt = NOW, passportCountries = ['GB'] } = {}) {
  const records = { trips: [trip], segments: [flight], visaRuleSets: [{ id: trip.id, rules, cachedAt }] };
  return renderApp(`/visas?tripId=${trip.id}`, { now: NOW, records, profile: { passportCountries } });
}

describe('VisaScreen', () => {
  it('tells a UK passport holder who flies to the US to get an authorisation', async () => {
    await renderVisas();

    expect(await screen.findByText('Travel authorisation needed before boarding')).toBeVisible();
  });

  it.each(['Source dated 23 Dec 2026', 'Saved more than 30 days ago'])(
    'shows "%s" for an expired cache',
    async (expected) => {
      await renderVisas({ cachedAt: NOW - 31 * DAY_MS });

      expect(await screen.findByText(expected)).toBeVisible();
    },
  );

  it('refers to the consulate without a cached rule', async () => {
    await renderVisas({ rules: [] });

    expect(await screen.findByText('Check with the consulate')).toBeVisible();
  });

  it('applies the first passport without a visit to the profile', async () => {
    await renderVisas({ passportCountries: [] });
    await pressButton('Add a passport');
    await typeText('Search countries', 'united k');

    await pressButton('United Kingdom');

    expect(await screen.findByText('Travel authorisation needed before boarding')).toBeVisible();
  });

  it('asks for a passport when the profile has none', async () => {
    await renderVisas({ passportCountries: [] });

    expect(await screen.findByText('Which passport do you hold?')).toBeVisible();
  });
});
