import { readdirSync, readFileSync } from 'node:fs';
import type { City } from '@business-travel/domain/places';
import { parseConfirmation, type Confirmation } from '../src';

const FIXTURES_DIRECTORY = new URL('../fixtures/', import.meta.url);

export const FIXTURE_NAMES = readdirSync(FIXTURES_DIRECTORY);

export function readFixture(name: string): { input: string; expected: unknown } {
  const directory = new URL(`${name}/`, FIXTURES_DIRECTORY);
  const inputName = readdirSync(directory).find((fileName) => fileName.startsWith('input.'));
  if (!inputName) throw new Error(`The fixture with name (${name}) has no input file`);
  return {
    input: readFileSync(new URL(inputName, directory), 'utf8'),
    expected: JSON.parse(readFileSync(new URL('expected.json', directory), 'utf8')),
  };
}

export function parseInput(input: string | Uint8Array): Promise<Confirmation> {
  return parseConfirmation(Buffer.from(input), '2027-03-01');
}

function formatCity(city: City | undefined): string | undefined {
  return city && `${city.name}, ${city.timeZone}`;
}

/** The segments of `input` in the form of `expected.json`. */
export async function parseSegments(input: string | Uint8Array): Promise<object[]> {
  const { segments } = await parseInput(input);
  return segments.map((segment) => ({
    ...segment,
    startCity: formatCity(segment.startCity),
    endCity: formatCity(segment.endCity),
  }));
}
