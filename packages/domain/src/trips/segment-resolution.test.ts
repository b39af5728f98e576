import { buildFlightDraft, buildLocalDraft } from '@business-travel/dev-server/src/builders/trips';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../time';
import { parseFlightDesignator } from './flight-designator';
import { resolveSegmentDraft } from './segment-resolution';
import { getDayOffset, getDurationMs } from './segment-times';

describe('resolveSegmentDraft', () => {
  it.each([
    ['HND 2027-02-10 17:00', 'LAX 2027-02-10 09:50', 590],
    ['BNE 2027-01-20 09:00', 'SYD 2027-01-20 11:35', 95],
    ['BNE 2027-07-20 09:00', 'SYD 2027-07-20 10:35', 95],
  ])('resolves %s to %s as %i minutes', (from, to, expectedMinutes) => {
    const { content } = resolveSegmentDraft(buildFlightDraft({ from, to }));

    expect(getDurationMs(content) / MINUTE_MS).toBe(expectedMinutes);
  });

  it('accepts an arrival on the previous date across the date line', () => {
    const { content } = resolveSegmentDraft(
      buildFlightDraft({ from: 'HND 2027-02-10 00:30', to: 'LAX 2027-02-09 17:30' }),
    );

    expect(getDayOffset(content)).toBe(-1);
  });

  it('reports an arrival before the departure', () => {
    const { issues } = resolveSegmentDraft(
      buildFlightDraft({ from: 'JFK 2027-03-15 15:50', to: 'FRA 2027-03-15 18:00' }),
    );

    expect(issues).toEqual([{ field: 'endDate', code: 'endBeforeStart' }]);
  });

  it('reports a missing start time', () => {
    const { issues } = resolveSegmentDraft(buildLocalDraft('meeting', { from: '2027-03-16' }));

    expect(issues).toEqual([{ field: 'startTime', code: 'required' }]);
  });
});

describe('parseFlightDesignator', () => {
  it.each(['LH 400', 'lh0400', 'LH-400', 'ＬＨ４００'])('reads %s', (text) => {
    expect(parseFlightDesignator(text)).toEqual({ carrierCode: 'LH', flightNumber: '400' });
  });

  it('returns null for a number without a carrier', () => {
    expect(parseFlightDesignator('400')).toBeNull();
  });
});
