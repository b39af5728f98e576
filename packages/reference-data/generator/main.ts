import { mkdirSync, writeFileSync } from 'node:fs';
import { buildAirlines } from './build-airlines';
import { buildAirportIndex } from './build-airports';
import { buildCityIndex, listSourceCities } from './build-cities';
import { buildCountries, buildCurrencies } from './build-names';
import { buildOutlines } from './build-outlines';

const outputDirectory = new URL('../data/', import.meta.url);
const sourceCities = listSourceCities();
const datasets = {
  airlines: buildAirlines(),
  airports: await buildAirportIndex(sourceCities),
  cities: buildCityIndex(sourceCities),
  countries: buildCountries(),
  currencies: buildCurrencies(),
  outlines: buildOutlines(),
};

mkdirSync(outputDirectory, { recursive: true });
for (const [name, dataset] of Object.entries(datasets)) {
  writeFileSync(new URL(`${name}.json`, outputDirectory), `${JSON.stringify(dataset)}\n`);
}
