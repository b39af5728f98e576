import { readFile } from 'node:fs/promises';
import { CoordinatesSchema } from '@business-travel/domain/places';
import {
  decodeGraph,
  encodeGraph,
  TRAVEL_PROFILES,
  type TravelProfile,
} from '@business-travel/routing/graph';
import { buildGraph } from '@business-travel/routing/graph-builder';
import { findRoute } from '@business-travel/routing/router';
import { memoize } from 'es-toolkit';
import * as v from 'valibot';
import { readOsmFile } from '../adapters/file-osm-source';
import { parseOsmDocument } from '../features/maps';
import { OperatorError } from '../operator-error';
import { runCommand } from './run-command';

const RequestsSchema = v.pipe(
  v.string('The file is not readable'),
  v.parseJson(),
  v.array(
    v.object({
      profile: v.picklist(TRAVEL_PROFILES),
      origin: CoordinatesSchema,
      destination: CoordinatesSchema,
    }),
  ),
);

await runCommand(async () => {
  const [extractPath, requestsPath] = process.argv.slice(2);
  if (!extractPath || !requestsPath)
    throw new OperatorError('Usage: npm run find-routes -- EXTRACT REQUESTS.json');
  const requests = v.safeParse(RequestsSchema, await readFile(requestsPath, 'utf8').catch(() => null));
  if (!requests.success)
    throw new OperatorError(`${requestsPath} is invalid:\n${v.summarize(requests.issues)}`);

  const extract = await parseOsmDocument(await readOsmFile(extractPath));
  const getGraph = memoize((profile: TravelProfile) =>
    decodeGraph(encodeGraph(buildGraph(extract, profile))),
  );
  const results = requests.output.map(({ profile, origin, destination }) => {
    const route = findRoute(getGraph(profile), { from: origin, to: destination, profile });
    return route && { distanceM: Math.round(route.distanceM), durationS: Math.round(route.durationS) };
  });
  console.log(JSON.stringify(results));
});
