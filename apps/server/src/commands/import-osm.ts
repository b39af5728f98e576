import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { createProductionAdapters } from '../adapters';
import { createFileOsmSource } from '../adapters/file-osm-source';
import { readConfig } from '../config';
import { importAdditions, importAirport, importRegion } from '../features/maps';
import { OperatorError } from '../operator-error';
import { runCommand } from './run-command';
import { runWithDatabase } from './run-with-database';

const USAGE = `Usage:
  npm run import-osm -- EXTRACT --city NAME
  npm run import-osm -- EXTRACT --airport IATA_CODE
  npm run import-osm -- POINTS.geojson --additions IATA_CODE
EXTRACT is an .osm.pbf or Overpass JSON file.`;

const CodeSchema = v.pipe(v.string(), v.toUpperCase());
const ArgumentsSchema = v.object({
  positionals: v.strictTuple([v.string()]),
  values: v.union([
    v.strictObject({ city: v.string() }),
    v.strictObject({ airport: CodeSchema }),
    v.strictObject({ additions: CodeSchema }),
  ]),
});

await runCommand(async () => {
  const options = {
    city: { type: 'string' },
    airport: { type: 'string' },
    additions: { type: 'string' },
  } as const;
  const result = v.safeParse(ArgumentsSchema, parseArgs({ strict: false, options }));
  if (!result.success) throw new OperatorError(USAGE);
  const { values, positionals } = result.output;
  const [path] = positionals;
  const adapters = createProductionAdapters(readConfig(process.env));

  await runWithDatabase(async (database) => {
    const context = { database, adapters };
    if ('city' in values) return importRegion(context, createFileOsmSource(path), values.city, console.log);
    if ('airport' in values)
      return importAirport(context, createFileOsmSource(path), values.airport, console.log);
    const geojsonText = await readFile(path, 'utf8').catch(() => {
      throw new OperatorError(`path (${path}) is not a readable file`);
    });
    console.log(`Saved ${await importAdditions(context, values.additions, geojsonText)} places`);
  });
});
