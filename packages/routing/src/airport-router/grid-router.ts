import { toLngLat, type LngLat } from '@business-travel/domain/base-map';
import type { AirportMap, TerminalFeature } from '@business-travel/domain/maps';
import type { Coordinates } from '@business-travel/domain/places';
import { memoize, minBy } from 'es-toolkit';
import { findShortestPaths, tracePath } from '../algorithms';
import { measurePolygonDistanceM, projectOntoPolygon, simplifyLine } from '../geometry';
import { CELL_SIZE_M, rasterizeBuilding, type BuildingGrid } from './building-grid';
import type { FindLine } from './walkway-router';

/** A gate is often mapped at the far end of its jet bridge. */
const MAX_TERMINAL_DISTANCE_M = 60;
/** A step costs `1 + WALL_AVOIDANCE_M / clearance` times its length, which keeps routes in mid-corridor. */
const WALL_AVOIDANCE_M = 40;

/** The terminal that contains `point`, or else the nearest one within reach. */
export function findTerminal(terminals: TerminalFeature[], point: Coordinates): TerminalFeature | null {
  const candidates = terminals
    .map((terminal) => ({
      terminal,
      distanceM: measurePolygonDistanceM(toLngLat(point), terminal.geometry.coordinates),
    }))
    .filter(({ distanceM }) => distanceM <= MAX_TERMINAL_DISTANCE_M);
  return minBy(candidates, ({ distanceM }) => distanceM)?.terminal ?? null;
}

function listMoves({ columnCount }: BuildingGrid): { offset: number; length: number }[] {
  return [-1, 0, 1].flatMap((row) =>
    [-1, 0, 1].map((column) => ({ offset: row * columnCount + column, length: Math.hypot(row, column) })),
  );
}

/** A point on the outline can round to a cell just outside it. */
function findInteriorCell(grid: BuildingGrid, terminal: TerminalFeature, point: Coordinates): number {
  const cell = grid.getCell(projectOntoPolygon(toLngLat(point), terminal.geometry.coordinates));
  const moves = listMoves(grid).filter(({ offset }) => grid.clearances[cell + offset]);
  return cell + (minBy(moves, ({ length }) => length)?.offset ?? 0);
}

function searchGrid(grid: BuildingGrid, source: number, target: number): LngLat[] | null {
  const moves = listMoves(grid).filter(({ length }) => length > 0);
  const { costs, parents } = findShortestPaths({
    vertexCount: grid.clearances.length,
    sources: [{ vertex: source, cost: 0 }],
    target,
    visitNeighbors(cell, visit) {
      for (const { offset, length } of moves) {
        const clearance = grid.clearances[cell + offset];
        if (clearance) visit(cell + offset, length * (1 + WALL_AVOIDANCE_M / (clearance * CELL_SIZE_M)));
      }
    },
  });
  if (costs[target] === Infinity) return null;
  return simplifyLine(tracePath(parents, target).map(grid.getPosition), CELL_SIZE_M);
}

/** Routes inside the outline of a building. The result is null when the endpoints are in different buildings. */
export function createGridRouter({ terminals, walkways }: AirportMap): FindLine {
  const getGrid = memoize((buildingIndex: number) =>
    rasterizeBuilding(
      terminals
        .filter(({ properties }) => properties.buildingIndex === buildingIndex)
        .map(({ geometry }) => geometry.coordinates),
      walkways.map(({ geometry }) => geometry.coordinates),
    ),
  );
  return (from, to) => {
    const start = findTerminal(terminals, from);
    const end = findTerminal(terminals, to);
    if (!start || !end || start.properties.buildingIndex !== end.properties.buildingIndex) return null;
    const grid = getGrid(start.properties.buildingIndex);
    return searchGrid(grid, findInteriorCell(grid, start, from), findInteriorCell(grid, end, to));
  };
}
