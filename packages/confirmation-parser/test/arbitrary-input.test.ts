import { SegmentDraftSchema } from '@business-travel/domain/trips';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { convertToDraft, RejectedInputError } from '../src';
import { FIXTURE_NAMES, parseInput, readFixture } from './fixtures';

const inputs = FIXTURE_NAMES.map((name) => readFixture(name).input);
const mixedLines = fc
  .array(fc.constantFrom(...inputs.flatMap((input) => input.split('\n'))), { size: 'medium' })
  .map((lines) => lines.join('\n'));
const damagedFixtures = fc
  .tuple(
    fc.constantFrom(...inputs),
    fc.nat(600),
    fc.nat(20),
    fc.oneof(fc.string({ unit: 'binary' }), fc.nat().map(String)),
  )
  .map(
    ([input, offset, length, insertion]) => input.slice(0, offset) + insertion + input.slice(offset + length),
  );

function ignoreRejection(error) {
  if (!(error instanceof RejectedInputError)) throw error;
  return { segments: [] };
}

describe('arbitrary input', () => {
  it.each([
    ['random bytes', fc.uint8Array({ size: 'medium' })],
    ['lines of different fixtures', mixedLines],
    ['damaged fixtures', damagedFixtures],
  ])('gives valid drafts or a stated rejection for %s', async (_description, arbitrary) => {
    const property = fc.asyncProperty(arbitrary, async (input) => {
      const { segments } = await parseInput(input).catch(ignoreRejection);

      expect(v.safeParse(v.array(SegmentDraftSchema), segments.map(convertToDraft)).issues).toBeUndefined();
    });

    await fc.assert(property, { seed: 3, numRuns: 300 });
  });
});
