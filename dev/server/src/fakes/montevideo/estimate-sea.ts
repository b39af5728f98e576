import type { LngLat } from '@business-travel/domain/base-map';
import { findShortestPaths } from '@business-travel/routing/algorithms';
import { getLngScale, interpolatePosition } from '@business-travel/routing/geometry';
import type { OsmWay } from '@business-travel/routing/osm';
import { range } from 'es-toolkit';
import { DATA_BOUNDS } from './coverage';

const [WEST, SOUTH, EAST, NORTH] = DATA_BOUNDS;
const LAT_STEP = 0.0004;
const LNG_STEP = LAT_STEP / getLngScale(SOUTH);
const COLUMN_COUNT = Math.ceil((EAST - WEST) / LNG_STEP) + 1;
const CELL_COUNT = COLUMN_COUNT * Math.ceil((NORTH - SOUTH) / LAT_STEP);
const MIN_OPEN_WATER_CLEARANCE_CELLS = 10;
const SHORE_WIDTH_CELLS = 2;
const DISC_VERTEX_COUNT = 32;
/** The open water around the southern part of the source tiles. */
const OUTER_SEA: LngLat[] = [
  [-57, -34.75],
  [WEST, -34.88],
  [WEST, SOUTH],
  [EAST, SOUTH],
  [EAST, -34.865],
  [-55.3, -34.78],
  [-55.3, -35.6],
  [-57, -35.6],
  [-57, -34.75],
];

function visitNeighbors(cell: number, visit: (neighbor: number, length: number) => void): void {
  for (const row of [-1, 0, 1]) {
    for (const column of [-1, 0, 1]) {
      const neighborColumn = (cell % COLUMN_COUNT) + column;
      if (neighborColumn >= 0 && neighborColumn < COLUMN_COUNT)
        visit(cell + row * COLUMN_COUNT + column, Math.hypot(row, column));
    }
  }
}

function measureClearances(ways: OsmWay[]): Float64Array {
  const landPositions = ways
    .filter(({ tags }) => tags.highway ?? tags.building ?? tags.landuse)
    .flatMap(({ positions }) =>
      positions.flatMap((from, index) => [
        from,
        interpolatePosition(from, positions[index + 1] ?? from, 0.5),
      ]),
    );
  const sources = landPositions.map(([lng, lat]) => ({
    vertex: Math.round((lat - SOUTH) / LAT_STEP) * COLUMN_COUNT + Math.round((lng - WEST) / LNG_STEP),
    cost: 0,
  }));
  return findShortestPaths({ vertexCount: CELL_COUNT, sources, visitNeighbors }).costs;
}

function createDisc(cell: number, radiusCells: number): LngLat[] {
  return range(DISC_VERTEX_COUNT + 1).map((index) => {
    const angle = (2 * Math.PI * (index % DISC_VERTEX_COUNT)) / DISC_VERTEX_COUNT;
    return [
      WEST + ((cell % COLUMN_COUNT) + radiusCells * Math.cos(angle)) * LNG_STEP,
      SOUTH + (Math.floor(cell / COLUMN_COUNT) + radiusCells * Math.sin(angle)) * LAT_STEP,
    ];
  });
}

/** The source has no coastline. This covers the empty area south of the streets with overlapping discs. */
export function estimateSea(ways: OsmWay[]): OsmWay[] {
  const clearances = measureClearances(ways);
  const seaCells = new Set([COLUMN_COUNT >> 1]);
  for (const cell of seaCells) {
    visitNeighbors(cell, (neighbor) => {
      if ((clearances[neighbor] ?? 0) >= MIN_OPEN_WATER_CLEARANCE_CELLS) seaCells.add(neighbor);
    });
  }
  const isNearShore = (cell: number): boolean => (clearances[cell] ?? 0) < MIN_OPEN_WATER_CLEARANCE_CELLS + 1;
  const isOnLattice = (cell: number): boolean =>
    [cell % COLUMN_COUNT, Math.floor(cell / COLUMN_COUNT)].every((index) => index % 8 === 0);
  const discs = [...seaCells]
    .filter((cell) => isNearShore(cell) || isOnLattice(cell))
    .map((cell) => {
      const clearance = Math.min(clearances[cell] ?? 0, MIN_OPEN_WATER_CLEARANCE_CELLS + 1);
      return createDisc(cell, clearance - SHORE_WIDTH_CELLS);
    });
  return [OUTER_SEA, ...discs].map((positions) => ({ id: 0, tags: { natural: 'water' }, positions }));
}
