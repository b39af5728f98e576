import { getBounds, type Bounds, type LngLat } from '@business-travel/domain/base-map';
import { computeOffsets } from '../binary';

/** A spatial index. Each occupied cell lists the edges that pass through it. */
export interface EdgeGrid {
  /** In ascending order. */
  cellKeys: Int32Array;
  cellOffsets: Uint32Array;
  edges: Uint32Array;
}

const CELLS_PER_DEGREE = 1000;

/** Keys repeat every 65 degrees, which is far more than a region spans. */
function listCellKeys([west, south, east, north]: Bounds): number[] {
  const cellKeys: number[] = [];
  for (let row = Math.floor(south * CELLS_PER_DEGREE); row <= north * CELLS_PER_DEGREE; row += 1) {
    for (let column = Math.floor(west * CELLS_PER_DEGREE); column <= east * CELLS_PER_DEGREE; column += 1) {
      cellKeys.push((row << 16) | (column & 0xffff));
    }
  }
  return cellKeys;
}

/** `edgeLines` is indexed by edge. */
export function buildEdgeGrid(edgeLines: LngLat[][]): EdgeGrid {
  const edgesByCellKey = new Map<number, number[]>();
  edgeLines.forEach((line, edge) => {
    const cellKeys = line.flatMap((from, index) => listCellKeys(getBounds([from, line[index + 1] ?? from])));
    for (const cellKey of new Set(cellKeys)) {
      const edges = edgesByCellKey.get(cellKey) ?? [];
      edges.push(edge);
      edgesByCellKey.set(cellKey, edges);
    }
  });
  const cellKeys = Int32Array.from(edgesByCellKey.keys()).sort();
  const edgeLists = Array.from(cellKeys, (cellKey) => edgesByCellKey.get(cellKey) ?? []);
  return { cellKeys, cellOffsets: computeOffsets(edgeLists), edges: Uint32Array.from(edgeLists.flat()) };
}

function findCellIndex(cellKeys: Int32Array, cellKey: number): number {
  let low = 0;
  let high = cellKeys.length - 1;
  while (low <= high) {
    const middle = (low + high) >>> 1;
    const difference = (cellKeys[middle] ?? 0) - cellKey;
    if (difference === 0) return middle;
    if (difference < 0) low = middle + 1;
    else high = middle - 1;
  }
  return -1;
}

/** Includes every indexed edge that intersects `bounds`, and some near it. */
export function listEdgesInBounds({ cellKeys, cellOffsets, edges }: EdgeGrid, bounds: Bounds): Set<number> {
  const foundEdges = new Set<number>();
  for (const cellKey of listCellKeys(bounds)) {
    const cellIndex = findCellIndex(cellKeys, cellKey);
    if (cellIndex >= 0)
      edges
        .subarray(cellOffsets[cellIndex], cellOffsets[cellIndex + 1])
        .forEach((edge) => foundEdges.add(edge));
  }
  return foundEdges;
}
