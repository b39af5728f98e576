import { buildExtract, createOsmBuilders } from '@business-travel/dev-server/src/builders/osm';
import { buildTrip, getCity } from '@business-travel/dev-server/src/builders/trips';
import { createMapBackend } from '@business-travel/test/app/map-backend';
import { startAccount } from '@business-travel/test/app/render-app';
import { noop } from 'es-toolkit';
import {
  cancelAreaDownload,
  downloadTripAreas,
  findOfflineRoute,
  freeTripMaps,
  getPackFilePath,
  readMapStorage,
} from '.';
import { updateMapStorage } from './map-storage';
import { listStoredChecksums } from './pack-files';

const city = getCity('Frankfurt');
const { getCoordinates, buildWay } = createOsmBuilders(city);
const extract = buildExtract({ ways: [buildWay('0,0 400,0', { highway: 'residential' })] });
const plan = { trip: buildTrip(), segments: [] };

let backend;
let account;

beforeEach(async () => {
  backend = createMapBackend(city, extract);
  account = (await startAccount({ handleRequest: backend.handleRequest })).accountServices;
});

async function listStates() {
  return (await readMapStorage(account)).areas.map(({ id, state }) => `${id} ${state}`);
}

async function cancelDuringTiles() {
  const { resources, filePaths } = backend;
  const tiles = resources.get(filePaths.tiles);
  resources.set(filePaths.tiles, () => cancelAreaDownload('test/1'));
  await downloadTripAreas(account, plan);
  resources.set(filePaths.tiles, tiles);
}

it('routes in a downloaded area without the backend', async () => {
  await downloadTripAreas(account, plan);
  backend.resources.clear();

  const route = await findOfflineRoute(account, {
    profile: 'foot',
    from: getCoordinates('0,0'),
    to: getCoordinates('400,0'),
  });

  expect(route.durationS).toBeCloseTo(300, 0);
});

it('fails when a captive portal answers for a file', async () => {
  backend.resources.delete(backend.filePaths.tiles);

  await downloadTripAreas(account, plan).catch(noop);

  expect(await listStates()).toEqual(['test/1 failed']);
});

it('queues a cancelled download', async () => {
  await cancelDuringTiles();

  expect(await listStates()).toEqual(['test/1 queued']);
});

it('resumes with the missing files only', async () => {
  await cancelDuringTiles();
  backend.requestedPaths.length = 0;

  await downloadTripAreas(account, plan);

  expect(backend.requestedPaths.filter((path) => path.includes('/packs/'))).toEqual([
    backend.filePaths.tiles,
  ]);
});

it('reports a ready area whose file has disappeared as failed', async () => {
  await downloadTripAreas(account, plan);

  await account.adapters.fileStore.deleteFile(getPackFilePath(account, backend.pack.files.car));

  expect(await listStates()).toEqual(['test/1 failed']);
});

it('deletes the files of a freed trip', async () => {
  await downloadTripAreas(account, plan);

  await freeTripMaps(account, plan, []);

  expect(await listStoredChecksums(account)).toEqual(new Set());
});

it('keeps an area that another trip uses', async () => {
  await downloadTripAreas(account, plan);

  await freeTripMaps(account, plan, [{ trip: buildTrip(), segments: [] }]);

  expect(await listStates()).toEqual(['test/1 ready']);
});

describe('at the 500 MB cap', () => {
  beforeEach(() => {
    const pack = { ...backend.pack, id: 'old' };
    const area = {
      id: 'old/1',
      tripId: buildTrip().id,
      name: 'Tokyo',
      bounds: [0, 0, 1, 1],
      sizeMb: 500,
      state: 'queued',
      createdAt: 0,
      pack,
    };
    return updateMapStorage(account, () => ({ areas: [area] }));
  });

  it('names the area to delete', async () => {
    await downloadTripAreas(account, plan);

    expect(account.adapters.dialogs.shownConfirmations[0].message).toContain('Tokyo (500\u00a0MB)');
  });

  it('replaces the old area when the user agrees', async () => {
    await downloadTripAreas(account, plan);

    expect(await listStates()).toEqual(['test/1 ready']);
  });

  it('changes nothing when the user declines', async () => {
    account.adapters.dialogs.answer = false;

    await downloadTripAreas(account, plan);

    expect(await listStates()).toEqual(['old/1 queued']);
  });

  it('skips an automatic download', async () => {
    await downloadTripAreas(account, plan, { isAutomatic: true });

    expect(await listStates()).toEqual(['old/1 queued']);
  });
});
