import { range, uniq } from 'es-toolkit';
import { getDistanceM } from '../places';
import { normalizeTypedText } from '../text';
import type { AirportPlace } from './airport-map';

/** Gates of one name that are farther apart are in different terminals. */
const MAX_GATE_DOOR_DISTANCE_M = 150;
const MAX_GATE_RANGE_LENGTH = 20;

/** "b-07" and "B 7" both become "B7". */
export function normalizeGate(gate: string): string {
  return normalizeTypedText(gate)
    .toUpperCase()
    .replace(/[A-ZÀ-Ž]{4,}/g, '')
    .replace(/[^A-Z\d]/g, '')
    .replace(/(^|\D)0+(?=\d)/g, '$1');
}

function expandGateRange(text: string): string[] {
  const [, prefix = '', first, last] = /([A-Z]?)\s*(\d+)\s*[-–]\s*[A-Z]?(\d+)$/.exec(text.trim()) ?? [];
  const length = Number(last) - Number(first) + 1;
  const isRange = length > 1 && length <= MAX_GATE_RANGE_LENGTH;
  return isRange
    ? range(length).map((offset) => `${prefix}${Number(first) + offset}`)
    : [normalizeGate(text)];
}

/** The gates that a mapped label stands for: "3-4" is 3 and 4, and "C10 A/B" is C10A and C10B. */
export function expandGateLabel(label: string): string[] {
  const gates = label
    .replace(/(\d\s*[A-Z])-(?=[A-Z]$)/, '$1/')
    .split(/[;,/&]/)
    .flatMap(expandGateRange)
    .filter(Boolean);
  const [, concourse = '', number = ''] = /^([A-Z]*)(\d+)/.exec(gates[0] ?? '') ?? [];
  return uniq(
    gates.map((gate) => {
      if (/^[A-Z]$/.test(gate)) return concourse + number + gate;
      return /^\d/.test(gate) ? concourse + gate : gate;
    }),
  );
}

/** Prefers the exact gate, and else accepts one that differs only in its door letter. Null if that is ambiguous. */
export function findGate<TPlace extends AirportPlace>(places: TPlace[], gate: string): TPlace | null {
  const removeDoorLetter = (name: string): string => name.replace(/(\d)[A-Z]$/, '$1');
  const expected = normalizeGate(gate);
  const listMatches = (isMatch: (name: string) => boolean): TPlace[] =>
    places.filter(({ kind, name }) => kind === 'gate' && expandGateLabel(name ?? '').some(isMatch));
  const exactMatches = listMatches((name) => name === expected);
  const matches =
    exactMatches.length > 0
      ? exactMatches
      : listMatches((name) => removeDoorLetter(name) === removeDoorLetter(expected));
  const [match] = matches;
  return match && matches.every((other) => getDistanceM(match, other) <= MAX_GATE_DOOR_DISTANCE_M)
    ? match
    : null;
}
