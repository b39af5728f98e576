import type { LngLat } from '@business-travel/domain/base-map';
import { partition } from 'es-toolkit';
import { getPositionKey, isInsidePolygon } from '../geometry';
import type { OsmExtract, Tags } from '../osm';

export interface TaggedPolygon {
  tags: Tags;
  /** The outer ring, followed by its holes. */
  rings: LngLat[][];
}

function isSamePosition(first: LngLat | undefined, second: LngLat | undefined): boolean {
  return first !== undefined && second !== undefined && getPositionKey(first) === getPositionKey(second);
}

function isRing(line: LngLat[]): boolean {
  return line.length > 3 && isSamePosition(line[0], line.at(-1));
}

/** Joins `lines` end to end, and drops those that do not close. */
function assembleRings(lines: LngLat[][]): LngLat[][] {
  const remainingLines = [...lines];
  const rings: LngLat[][] = [];
  for (let line = remainingLines.pop(); line; line = remainingLines.pop()) {
    if (isRing(line)) {
      rings.push(line);
      continue;
    }
    const end = line.at(-1);
    const nextIndex = remainingLines.findIndex(
      (other) => isSamePosition(other[0], end) || isSamePosition(other.at(-1), end),
    );
    const next = remainingLines[nextIndex];
    if (next)
      remainingLines[nextIndex] = [
        ...line,
        ...(isSamePosition(next[0], end) ? next : [...next].reverse()).slice(1),
      ];
  }
  return rings;
}

export function listPolygons(extract: OsmExtract, isSelected: (tags: Tags) => boolean): TaggedPolygon[] {
  const simplePolygons = extract.ways
    .filter(({ tags, positions }) => isSelected(tags) && isRing(positions))
    .map(({ tags, positions }) => ({ tags, rings: [positions] }));
  const assembledPolygons = extract.multipolygons
    .filter(({ tags }) => isSelected(tags))
    .flatMap(({ tags, members }) => {
      const [innerMembers, outerMembers] = partition(members, ({ role }) => role === 'inner');
      const holes = assembleRings(innerMembers.map(({ positions }) => positions));
      return assembleRings(outerMembers.map(({ positions }) => positions)).map((outerRing) => ({
        tags,
        rings: [
          outerRing,
          ...holes.filter((hole) => hole.some((position) => isInsidePolygon(position, [outerRing]))),
        ],
      }));
    });
  return [...simplePolygons, ...assembledPolygons];
}
