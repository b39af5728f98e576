import { startLoopbackServer } from '@business-travel/test/loopback-server';
import { describe, expect, it } from 'vitest';
import { createProviderClient } from '../provider-client';
import { createCdcFeed } from './cdc';
import { findCountryCodes } from './country-names';
import { createFcdoFeed } from './fcdo';
import { createGdacsFeed } from './gdacs';
import { createMeteoAlarmFeed } from './meteoalarm';
import { createNwsFeed } from './nws';

const SENT = '2027-03-16T05:00:00+00:00';
const EXPIRES = '2027-03-17T05:00:00+00:00';

async function fetchFeed(createFeed, countryCode, handleRequest) {
  const { url } = await startLoopbackServer(handleRequest);
  const feed = createFeed(
    createProviderClient({ name: 'Feed', baseUrl: url, operatorContact: 'operator@example.com' }),
  );
  return feed.fetchAlerts({
    now: Date.parse('2027-03-16T06:00Z'),
    destinations: [{ countryCode, lat: 41.85, lng: -87.65 }],
  });
}

describe('createGdacsFeed', () => {
  async function fetchAlerts(fields, geometryResponse = new Response(null, { status: 503 })) {
    const properties = {
      eventtype: 'EQ',
      eventid: 7,
      episodeid: 1,
      name: 'Earthquake in Japan',
      alertlevel: 'Red',
      fromdate: '2027-03-16T03:00:00',
      todate: '2027-03-16T03:00:00',
      ...fields,
    };
    const events = { features: [{ geometry: { coordinates: [140, 36] }, properties }] };
    return (
      await fetchFeed(createGdacsFeed, 'JP', ({ url }) =>
        url.includes('getgeometry') ? geometryResponse : Response.json(events),
      )
    ).alerts;
  }

  it('asks for a safety reply to a red event', async () => {
    expect(await fetchAlerts({})).toMatchObject([
      { key: 'EQ-7', severity: 'critical', needsSafetyReply: true },
    ]);
  });

  it('reads a time without a zone as UTC', async () => {
    expect(await fetchAlerts({})).toMatchObject([{ startsAt: Date.parse('2027-03-16T03:00Z') }]);
  });

  it('uses a radius when the outline is unavailable', async () => {
    expect(await fetchAlerts({})).toMatchObject([
      { area: { center: { lat: 36, lng: 140 }, radiusM: 100_000 } },
    ]);
  });

  it("uses a flood's outline", async () => {
    const ring = [
      [139, 35],
      [140, 35],
      [140, 36],
    ];
    const features = [
      { properties: { Class: 'Poly_Affected' }, geometry: { type: 'MultiPolygon', coordinates: [[ring]] } },
    ];

    expect(await fetchAlerts({ eventtype: 'FL' }, Response.json({ features }))).toMatchObject([
      { area: { rings: [ring] } },
    ]);
  });

  it.each([{ eventtype: 'DR' }, { alertlevel: 'Green' }, { todate: '2027-03-10T00:00:00' }])(
    'omits an event with %o',
    async (fields) => {
      expect(await fetchAlerts(fields)).toEqual([]);
    },
  );

  it('reads status 204 as no events', async () => {
    expect(await fetchFeed(createGdacsFeed, 'JP', () => new Response(null, { status: 204 }))).toEqual({
      alerts: [],
      errors: [],
    });
  });
});

describe('createFcdoFeed', () => {
  it.each([
    ['avoid_all_travel_to_whole_country', { severity: 'critical', shouldNotify: true }],
    ['avoid_all_travel_to_parts', { severity: 'info', shouldNotify: false }],
  ])('maps %s to %o', async (status, expected) => {
    const details = { country: { name: 'Myanmar (Burma)', slug: 'myanmar' }, alert_status: [status] };
    const advice = { title: 'Myanmar travel advice', public_updated_at: SENT, details };

    const { alerts } = await fetchFeed(createFcdoFeed, 'MM', ({ url }) =>
      Response.json(url.endsWith('myanmar') ? advice : { links: { children: [advice] } }),
    );

    expect(alerts).toMatchObject([expected]);
  });
});

describe('createCdcFeed', () => {
  async function fetchAlerts(title, description = 'Take precautions.') {
    const item = `<title>${title}</title><description>${description}</description>
      <link>https://example.com/level2/notice</link><pubDate>Mon, 15 Mar 2027 04:00:00 GMT</pubDate>`;
    return (
      await fetchFeed(
        createCdcFeed,
        'PE',
        () => new Response(`<rss><channel><item>${item}</item></channel></rss>`),
      )
    ).alerts;
  }

  it('takes the country from the title', async () => {
    expect(await fetchAlerts('Level 3 - Cholera in Peru')).toMatchObject([
      { key: 'notice', area: { countryCodes: ['PE'] } },
    ]);
  });

  it('takes the last country list', async () => {
    expect(
      await fetchAlerts('Level 1 - Global Mumps', 'Country List : Chad Country List : Fiji, Peru'),
    ).toMatchObject([{ area: { countryCodes: ['FJ', 'PE'] } }]);
  });

  it('rejects an HTML page', async () => {
    await expect(
      fetchFeed(createCdcFeed, 'PE', () => new Response('<html>Maintenance</html>')),
    ).rejects.toThrow('unexpected body');
  });
});

describe('createNwsFeed', () => {
  async function fetchAlerts(fields) {
    const properties = {
      id: 'b',
      status: 'Actual',
      messageType: 'Update',
      severity: 'Severe',
      event: 'Blizzard Warning',
      areaDesc: 'Cook',
      senderName: 'NWS Chicago',
      references: [{ identifier: 'a' }],
      sent: SENT,
      expires: EXPIRES,
      ...fields,
    };
    return (
      await fetchFeed(createNwsFeed, 'US', () =>
        Response.json({ features: [{ geometry: null, properties }] }),
      )
    ).alerts;
  }

  it('links an update to the message that it replaces', async () => {
    expect(await fetchAlerts({})).toMatchObject([{ key: 'b', replacedKeys: ['a'] }]);
  });

  it('outlines the queried point for a warning without geometry', async () => {
    expect((await fetchAlerts({}))[0].area.rings[0][0]).toEqual([-87.65, expect.closeTo(41.895)]);
  });

  it.each([{ status: 'Test' }, { messageType: 'Cancel' }])('omits a message with %o', async (fields) => {
    expect(await fetchAlerts(fields)).toEqual([]);
  });

  it('reports a failed request', async () => {
    expect(
      (await fetchFeed(createNwsFeed, 'US', () => new Response(null, { status: 503 }))).errors,
    ).toHaveLength(1);
  });
});

describe('createMeteoAlarmFeed', () => {
  function buildWarning(level, { polygon, ...fields } = {}) {
    const info = {
      event: 'Wind warning',
      expires: EXPIRES,
      parameter: [{ valueName: 'awareness_level', value: level }],
      area: [{ areaDesc: 'Coast', polygon }],
    };
    return {
      alert: { identifier: 'a', msgType: 'Alert', status: 'Actual', sent: SENT, info: [info], ...fields },
    };
  }

  async function fetchAlerts(...warnings) {
    return (await fetchFeed(createMeteoAlarmFeed, 'IT', () => Response.json({ warnings }))).alerts;
  }

  it('reads a polygon as latitude first', async () => {
    const [{ area }] = await fetchAlerts(
      buildWarning('2; Yellow; Moderate', { polygon: ['45,9 46,9 46,10'] }),
    );

    expect(area.rings[0][0]).toEqual([9, 45]);
  });

  it('lists an orange warning without a shape silently for the country', async () => {
    expect(await fetchAlerts(buildWarning('3; orange; Severe'))).toMatchObject([
      { area: { countryCodes: ['IT'] }, shouldNotify: false },
    ]);
  });

  it('omits a warning that a green update replaced', async () => {
    const update = buildWarning('1; green; Minor', {
      identifier: 'b',
      references: `sender@example.com,a,${SENT}`,
    });

    expect(await fetchAlerts(buildWarning('3; orange; Severe'), update)).toEqual([]);
  });
});

describe('findCountryCodes', () => {
  it.each([
    ['Republic of South Sudan, Papua New Guinea, Nigeria', ['NG', 'PG', 'SS']],
    ['United Kingdom, including Wales, and Northern Ireland', ['GB']],
    ['the Democratic Republic of the Congo', ['CD']],
    ['Saint Kitts and Nevis', ['KN']],
  ])('reads "%s" as %j', (text, expectedCodes) => {
    expect(findCountryCodes(text)).toEqual(expectedCodes);
  });
});
