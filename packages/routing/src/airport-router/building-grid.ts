import { containsBounds, getBounds, type Bounds, type LngLat } from '@business-travel/domain/base-map';
import { getLngScale, listRingCrossings, METRES_PER_DEGREE, sampleLine } from '../geometry';

export const CELL_SIZE_M = 2;
/** Empty cells around the building, so that a neighbour's index is never out of range. */
const MARGIN_CELL_COUNT = 2;

/** A raster of one building. Cells are numbered row by row. */
export interface BuildingGrid {
  columnCount: number;
  /** Each cell's distance from the outside, in cells. It is 0 outside the building. */
  clearances: Uint8Array;
  getCell: (position: LngLat) => number;
  getPosition: (cell: number) => LngLat;
}

const MAX_CLEARANCE = 255;

function createEmptyGrid([west, south, east, north]: Bounds): BuildingGrid {
  const latStep = CELL_SIZE_M / METRES_PER_DEGREE;
  const lngStep = latStep / getLngScale(south);
  const columnCount = Math.ceil((east - west) / lngStep) + 2 * MARGIN_CELL_COUNT;
  const rowCount = Math.ceil((north - south) / latStep) + 2 * MARGIN_CELL_COUNT;
  return {
    columnCount,
    clearances: new Uint8Array(columnCount * rowCount),
    getCell: ([lng, lat]) =>
      (Math.round((lat - south) / latStep) + MARGIN_CELL_COUNT) * columnCount +
      Math.round((lng - west) / lngStep) +
      MARGIN_CELL_COUNT,
    getPosition: (cell) => [
      west + ((cell % columnCount) - MARGIN_CELL_COUNT) * lngStep,
      south + (Math.floor(cell / columnCount) - MARGIN_CELL_COUNT) * latStep,
    ],
  };
}

function fillInterior(
  { clearances, columnCount, getCell, getPosition }: BuildingGrid,
  rings: LngLat[][],
): void {
  for (let rowStart = 0; rowStart < clearances.length; rowStart += columnCount) {
    const [, lat] = getPosition(rowStart);
    const cells = listRingCrossings(rings, lat).map((lng) => getCell([lng, lat]));
    for (let index = 0; index < cells.length; index += 2)
      clearances.fill(MAX_CLEARANCE, cells[index], cells[index + 1]);
  }
}

/** Keeps a corridor that is narrower than a cell connected, and joins polygons that touch. */
function fillLine({ clearances, getCell }: BuildingGrid, line: LngLat[]): void {
  for (const position of sampleLine(line, CELL_SIZE_M / 2)) clearances[getCell(position)] = MAX_CLEARANCE;
}

/** A two-pass distance transform in the city-block metric. */
function computeClearances({ clearances, columnCount }: BuildingGrid): void {
  function limitClearance(cell: number, direction: number): void {
    const nearest = Math.min(
      clearances[cell + direction] ?? 0,
      clearances[cell + direction * columnCount] ?? 0,
    );
    clearances[cell] = Math.min(clearances[cell] ?? 0, nearest + 1);
  }
  for (let cell = 0; cell < clearances.length; cell += 1) if (clearances[cell]) limitClearance(cell, -1);
  for (let cell = clearances.length - 1; cell >= 0; cell -= 1) if (clearances[cell]) limitClearance(cell, 1);
}

/** `passages` add the bridges and tunnels between the building's wings, which its outline often omits. */
export function rasterizeBuilding(polygons: LngLat[][][], passages: LngLat[][]): BuildingGrid {
  const bounds = getBounds(polygons.flat().flat());
  const grid = createEmptyGrid(bounds);
  const innerPassages = passages.filter((line) => containsBounds(bounds, getBounds(line)));
  for (const rings of polygons) fillInterior(grid, rings);
  for (const line of [...polygons.flat(), ...innerPassages]) fillLine(grid, line);
  computeClearances(grid);
  return grid;
}
