import { getSquareBounds, type Bounds } from '@business-travel/domain/base-map';
import {
  AirportPackSchema,
  type AirportMap,
  type AirportPack,
  type PackStatus,
  type PlaceFeature,
} from '@business-travel/domain/maps';
import { AirportCodeSchema } from '@business-travel/domain/places';
import { MINUTE_MS } from '@business-travel/domain/time';
import { findAirport } from '@business-travel/reference-data/airports';
import * as v from 'valibot';
import type { ServerContext } from '../../context';
import { defineJob, defineWorkerTask } from '../../jobs';
import { OperatorError } from '../../operator-error';
import type { AirportInput } from './airport-worker';
import { markPackEmpty, publishPack, type PackContext } from './pack-store';
import { requestPack } from './request-pack';

const AIRPORT_RADIUS_M = 4000;

const buildInWorker = defineWorkerTask<AirportInput, AirportMap | null>({
  moduleUrl: new URL('airport-worker.ts', import.meta.url),
  timeoutMs: 5 * MINUTE_MS,
  maxHeapMb: 1024,
});

export function getAirportPackId(airport: string): string {
  return `airport_${airport}`;
}

export function getAirportBounds(airport: string): Bounds {
  const center = findAirport(airport);
  if (!center) throw new OperatorError(`airport (${airport}) is not the IATA code of a bundled airport`);
  return getSquareBounds(center, AIRPORT_RADIUS_M);
}

export async function listAdditions({ database }: PackContext, airport: string): Promise<PlaceFeature[]> {
  const row = await database
    .selectFrom('airportAdditions')
    .select('places')
    .where('airport', '=', airport)
    .executeTakeFirst();
  return row?.places ?? [];
}

/** Adds the operator's places to `airportMap`. */
export async function publishAirport(
  context: PackContext,
  { airport, airportMap, isImported }: { airport: string; airportMap: AirportMap; isImported?: boolean },
): Promise<void> {
  const places = [...airportMap.places, ...(await listAdditions(context, airport))];
  const geojson = Buffer.from(JSON.stringify({ ...airportMap, places }));
  await publishPack(context, { id: getAirportPackId(airport), isImported, files: { geojson } });
}

export const buildAirportJob = defineJob(
  {
    name: 'build-airport-pack',
    queueName: 'airport-builds',
    payloadSchema: v.object({ airport: AirportCodeSchema }),
    maxAttemptCount: 7,
  },
  async (context, { airport }) => {
    const bounds = getAirportBounds(airport);
    const document = await context.adapters.osmSource?.fetchAirport(bounds);
    const airportMap = document && (await buildInWorker({ document, bounds }));
    if (airportMap) await publishAirport(context, { airport, airportMap });
    else await markPackEmpty(context, getAirportPackId(airport));
  },
);

export async function requestAirport(
  context: ServerContext,
  userId: string,
  airport: string,
): Promise<PackStatus<AirportPack>> {
  if (!findAirport(airport)) return { pack: null, isPreparing: false };
  return requestPack(context, {
    userId,
    id: getAirportPackId(airport),
    packSchema: AirportPackSchema,
    job: buildAirportJob,
    payload: { airport },
  });
}
