import { describe, expect, it } from 'vitest';
import { getUtcOffsetMin } from '../src/resolve/utc-offset';

describe('getUtcOffsetMin', () => {
  it.each([
    ['Europe/London', '2027-01-15', 0],
    ['Europe/London', '2027-07-15', 60],
    ['Europe/London', '2027-03-27', 0],
    ['Europe/London', '2027-03-29', 60],
    ['Asia/Kathmandu', '2027-01-15', 345],
    ['America/St_Johns', '2027-01-15', -210],
  ])('returns the offset of %s on %s', (timeZone, date, expected) => {
    expect(getUtcOffsetMin(Date.parse(date), timeZone)).toBe(expected);
  });
});
