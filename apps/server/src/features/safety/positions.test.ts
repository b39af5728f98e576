import { DAY_MS, MINUTE_MS } from '@business-travel/domain/time';
import { createTestCompany, readErrorCode } from '@business-travel/test/companies';
import { setUpTestServer } from '@business-travel/test/server';
import { strFromU8, unzipSync } from 'fflate';
import { beforeEach, describe, expect, it } from 'vitest';
import { matchOpenIncidents } from './match-incidents';

const server = await setUpTestServer();
const { clock } = server.adapters;
const POSITION = { lat: 35.44, lng: 139.64 };
let company, traveller;

beforeEach(async () => {
  clock.setTime('2027-03-16T06:00Z');
  company = await createTestCompany(server);
  traveller = await company.createTraveller({ shareLocation: true });
});

function sendPosition() {
  return traveller.api.put('position', { json: POSITION });
}

function switchSharingOff() {
  const consent = { id: traveller.userId, updatedAt: clock.now() + 1, shareLocation: false };
  return server.pushChanges(traveller, { locationConsents: { updated: [consent] } });
}

function listStoredPositions() {
  return server.database
    .selectFrom('devicePositions')
    .selectAll()
    .where('userId', '=', traveller.userId)
    .execute();
}

describe('PUT /position', () => {
  it('is refused before a new member has consented', async () => {
    const { api } = await company.createTraveller();

    expect(await readErrorCode(await api.put('position', { json: POSITION }))).toBe('sharing_off');
  });

  it('is refused while sharing is off', async () => {
    await switchSharingOff();

    expect(await readErrorCode(await sendPosition())).toBe('sharing_off');
  });

  it('is refused without an active trip', async () => {
    clock.advanceTime(3 * DAY_MS);

    expect(await readErrorCode(await sendPosition())).toBe('no_active_trip');
  });

  it('is refused within 30 minutes of the last position', async () => {
    await sendPosition();
    clock.advanceTime(29 * MINUTE_MS);

    expect(await readErrorCode(await sendPosition())).toBe('too_soon');
  });

  it('keeps the latest position only', async () => {
    await sendPosition();
    clock.advanceTime(30 * MINUTE_MS);

    await sendPosition();

    expect(await listStoredPositions()).toMatchObject([
      { cityName: 'Yokohama', countryCode: 'JP', recordedAt: clock.now() },
    ]);
  });
});

describe('a stored position', () => {
  beforeEach(async () => void (await sendPosition()));

  it('is erased when sharing is switched off', async () => {
    await switchSharingOff();

    expect(await listStoredPositions()).toEqual([]);
  });

  it('is not restored by a help reply while sharing is off', async () => {
    await switchSharingOff();

    await traveller.sendReply('help', null, { position: POSITION });

    expect(await listStoredPositions()).toEqual([]);
  });

  it("is part of the traveller's data export", async () => {
    const files = unzipSync(new Uint8Array(await traveller.api.get('account/export').arrayBuffer()));

    expect(JSON.parse(strFromU8(files['devicePosition.json']))).toMatchObject(POSITION);
  });

  it('is erased when the trip ends', async () => {
    clock.advanceTime(3 * DAY_MS);

    await matchOpenIncidents(server.context);

    expect(await listStoredPositions()).toEqual([]);
  });

  it('is erased when the member leaves the company', async () => {
    await traveller.api.delete('membership');

    expect(await listStoredPositions()).toEqual([]);
  });

  it('shows as location off once sharing is off', async () => {
    const alertId = await company.issueAlert();

    await switchSharingOff();

    expect(await company.listRecipients(alertId)).toMatchObject([{ position: null, isLocationOff: true }]);
  });

  it('is hidden once the alert is closed', async () => {
    const alertId = await company.issueAlert();

    await company.manager.api.post(`incidents/${alertId}/close`);

    expect(await company.listRecipients(alertId)).toMatchObject([{ position: null }]);
  });

  it('is hidden once the alert has expired', async () => {
    const alertId = await company.issueAlert({ durationDays: 1 });

    clock.advanceTime(DAY_MS);

    expect(await company.listRecipients(alertId)).toMatchObject([{ position: null }]);
  });

  it('has each read in the log', async () => {
    const alertId = await company.issueAlert();

    await company.listRecipients(alertId);
    await company.listRecipients(alertId);

    expect(await company.manager.api.get(`incidents/${alertId}/log`).text()).toContain(
      `Location viewed,Alex Morgan,${traveller.email},Sam Rivera,×2`,
    );
  });
});
