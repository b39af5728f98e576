import {
  AirportMapSchema,
  AirportStatusSchema,
  listPackFiles,
  type AirportMap,
  type AirportPack,
  type PackStatus,
} from '@business-travel/domain/maps';
import * as v from 'valibot';
import type { AccountServices } from '../../services';
import { readMapStorage, updateMapStorage } from './map-storage';
import { downloadPackFiles, downloadSharedAssets, getPackFilePath } from './pack-files';

/** Stores the server's current pack of `airport`, if it has one and the phone lacks it. */
export async function downloadAirportPack(
  account: AccountServices,
  airport: string,
): Promise<PackStatus<AirportPack>> {
  const status = await account.api.requestJson(`map/airports/${airport}`, AirportStatusSchema);
  const { pack } = status;
  const storedPack = (await readMapStorage(account)).airportPacks.find(
    (stored) => stored.airport === airport,
  );
  if (!pack || storedPack?.files.geojson.sha256 === pack.files.geojson.sha256) return status;

  await downloadSharedAssets(account);
  await downloadPackFiles(account, pack.id, listPackFiles(pack));
  const downloadedPack = { ...pack, airport, downloadedAt: account.adapters.clock.now() };
  await updateMapStorage(account, ({ airportPacks }) => ({
    airportPacks: [...airportPacks.filter((stored) => stored.airport !== airport), downloadedPack],
  }));
  return status;
}

export function deleteAirportPack(account: AccountServices, airport: string): Promise<void> {
  return updateMapStorage(account, ({ airportPacks }) => ({
    airportPacks: airportPacks.filter((stored) => stored.airport !== airport),
  }));
}

export async function readAirportMap(account: AccountServices, pack: AirportPack): Promise<AirportMap> {
  const bytes = await account.adapters.fileStore.readBytes(getPackFilePath(account, pack.files.geojson));
  return v.parse(AirportMapSchema, JSON.parse(new TextDecoder().decode(bytes)));
}
