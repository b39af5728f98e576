import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { parseConfirmation } from './parse-confirmation';

const fixturesDirectory = new URL('../fixtures/', import.meta.url);

function readFixture(name) {
  const directory = new URL(`${name}/`, fixturesDirectory);
  const inputName = readdirSync(directory).find((fileName) => fileName.startsWith('input.'));
  return {
    input: readFileSync(new URL(inputName, directory)),
    expected: JSON.parse(readFileSync(new URL('expected.json', directory), 'utf8')),
  };
}

describe('parseConfirmation', () => {
  it.each(readdirSync(fixturesDirectory))('returns the expected segments for %s', async (name) => {
    const { input, expected } = readFixture(name);

    const { segments } = await parseConfirmation(input, '2027-03-01');

    expect(segments).toEqual(expected);
  });
});
