import type { AirportPack, Place, PlaceFeature, RegionPack } from '@business-travel/domain/maps';
import type { Instant } from '@business-travel/domain/time';
import type { Generated, JSONColumnType } from 'kysely';

declare module '../../database/tables' {
  interface Tables {
    mapPacks: {
      id: string;
      /** Null until a build succeeds, and after an unused pack is deleted. */
      manifest: JSONColumnType<RegionPack | AirportPack | null, string | undefined, string | null>;
      /** Outlives the manifest, so that a phone sees a rebuilt pack as newer than its own. */
      version: Generated<number>;
      /** An operator's import is never replaced from `OsmSource`. */
      isImported: Generated<boolean>;
      preparingUntil: Generated<Instant>;
      /** The first request after this instant starts a build. */
      refreshAt: Generated<Instant>;
    };
    airportAdditions: { airport: string; places: JSONColumnType<PlaceFeature[]> };
    listedPlaces: { listId: string; place: Place; lat: number; lng: number };
  }
}
