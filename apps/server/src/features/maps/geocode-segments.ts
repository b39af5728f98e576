import { findCoveringRegion, type RegionPack } from '@business-travel/domain/maps';
import type { Location } from '@business-travel/domain/places';
import { segmentsTable, type Segment } from '@business-travel/domain/trips';
import { geocodeLocation, type PlaceIndex } from '@business-travel/routing/place-index';
import { memoize } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { findRecord, lockUsers, saveRecord } from '../../sync';
import { loadPlaceIndex } from './place-search';

/** A hotel's title names its building, but a meeting's or a train's title names no place. */
function addCoordinates(index: PlaceIndex, { type, title }: Segment, location: Location): Location {
  const place = geocodeLocation(index, {
    ...location,
    ...(type === 'hotel' && { name: location.name ?? title, kind: 'hotel' }),
    ...(type === 'rail' && { kind: 'station' }),
  });
  return place ? { ...location, coordinates: { lat: place.lat, lng: place.lng } } : location;
}

/** `updatedAt` grows by only 1 ms, so that an edit made offline in the meantime still wins. */
async function saveUnlessEdited(
  { database }: ServerContext,
  userId: string,
  segment: Segment,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId]);
    const stored = await findRecord(transaction, segmentsTable, userId, segment.id);
    if (stored?.updatedAt !== segment.updatedAt) return;
    await saveRecord(transaction, segmentsTable, userId, { ...segment, updatedAt: segment.updatedAt + 1 });
  });
}

/** Fills in the missing coordinates of `segments` where `packs` have an unambiguous match. */
export async function geocodeSegments(
  context: ServerContext,
  userId: string,
  segments: Segment[],
  packs: RegionPack[],
): Promise<void> {
  const getPlaceIndex = memoize((pack: RegionPack) => loadPlaceIndex(context, pack));

  async function resolveLocation(segment: Segment, location: Location): Promise<Location> {
    const pack = findCoveringRegion(packs, location.city);
    return pack && !location.coordinates
      ? addCoordinates(await getPlaceIndex(pack), segment, location)
      : location;
  }

  for (const segment of segments) {
    const startLocation = await resolveLocation(segment, segment.startLocation);
    const endLocation = segment.endLocation && (await resolveLocation(segment, segment.endLocation));
    if (startLocation !== segment.startLocation || endLocation !== segment.endLocation) {
      await saveUnlessEdited(context, userId, { ...segment, startLocation, endLocation });
    }
  }
}
