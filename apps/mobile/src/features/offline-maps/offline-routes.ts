import { containsPoint, type Bounds, type MapFile } from '@business-travel/domain/base-map';
import type { RegionPack } from '@business-travel/domain/maps';
import { decodeGraph, type TravelProfile } from '@business-travel/routing/graph';
import { decodePlaceIndex } from '@business-travel/routing/place-index';
import { findRoute, type Journey, type Route } from '@business-travel/routing/router';
import { compact, maxBy } from 'es-toolkit';
import type { AccountServices } from '../../services';
import { listGraphFiles, readMapStorage, updateMapStorage } from './map-storage';
import { downloadPackFiles, getPackFilePath, listStoredChecksums } from './pack-files';

export type RoutesByProfile = Record<TravelProfile, Route | null>;

const MAX_PREFERRED_WALK_S = 25 * 60;

/** Returns a function that reads and decodes a file, and keeps the last result in memory. */
function createFileLoader<TValue>(
  decodeBytes: (bytes: Uint8Array<ArrayBuffer>) => TValue,
): (account: AccountServices, file: MapFile) => Promise<TValue> {
  let latest: { path: string; value: Promise<TValue> } | undefined;
  return (account, file) => {
    const path = getPackFilePath(account, file);
    if (latest?.path !== path) {
      latest = { path, value: account.adapters.fileStore.readBytes(path).then(decodeBytes) };
      latest.value.catch(() => (latest = undefined));
    }
    return latest.value;
  };
}

const graphLoaders = { foot: createFileLoader(decodeGraph), car: createFileLoader(decodeGraph) };
export const loadPlaceIndex = createFileLoader(decodePlaceIndex);

async function findPackRoute(
  account: AccountServices,
  pack: RegionPack,
  journey: Journey,
): Promise<Route | null> {
  return findRoute(await graphLoaders[journey.profile](account, pack.files[journey.profile]), journey);
}

/** Uses only the graphs on the phone. Null when none covers the journey, or when it has no route. */
export async function findOfflineRoute(account: AccountServices, journey: Journey): Promise<Route | null> {
  const { areas, cachedRegion } = await readMapStorage(account);
  const countEnds = (bounds: Bounds): number =>
    [journey.from, journey.to].filter((end) => containsPoint(bounds, end)).length;
  const packs = compact([...areas.map(({ state, pack }) => state === 'ready' && pack), cachedRegion]);
  const pack = maxBy(
    packs.filter(({ outerBounds }) => countEnds(outerBounds) === 2),
    ({ bounds }) => countEnds(bounds),
  );
  return pack ? findPackRoute(account, pack, journey) : null;
}

/** Fetches the graphs of `pack` if the phone lacks them, so that the traveller's position is never sent. */
export async function findRegionRoutes(
  account: AccountServices,
  pack: RegionPack,
  ends: Omit<Journey, 'profile'>,
): Promise<RoutesByProfile> {
  const checksums = await listStoredChecksums(account);
  if (listGraphFiles(pack).some(({ sha256 }) => !checksums.has(sha256))) {
    await updateMapStorage(account, () => ({ cachedRegion: pack }));
    await downloadPackFiles(account, pack.id, listGraphFiles(pack));
  }
  return {
    foot: await findPackRoute(account, pack, { ...ends, profile: 'foot' }),
    car: await findPackRoute(account, pack, { ...ends, profile: 'car' }),
  };
}

/** Walking, unless that takes long or is impossible and driving is not. */
export function selectProfile({ foot, car }: RoutesByProfile): TravelProfile {
  return car && (foot?.durationS ?? Infinity) > MAX_PREFERRED_WALK_S ? 'car' : 'foot';
}
