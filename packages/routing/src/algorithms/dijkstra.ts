import FlatQueue from 'flatqueue';

interface DijkstraOptions {
  vertexCount: number;
  sources: { vertex: number; cost: number }[];
  /** Ends the search once the cost of this vertex is final. */
  target?: number;
  visitNeighbors: (vertex: number, visit: (neighbor: number, weight: number) => void) => void;
}

export interface ShortestPaths {
  /** Infinity for an unreachable vertex. */
  costs: Float64Array;
  /** −1 for a source and for an unreachable vertex. */
  parents: Int32Array;
}

export function findShortestPaths({
  vertexCount,
  sources,
  target,
  visitNeighbors,
}: DijkstraOptions): ShortestPaths {
  const costs = new Float64Array(vertexCount).fill(Infinity);
  const parents = new Int32Array(vertexCount).fill(-1);
  const queue = new FlatQueue<number>();
  let currentVertex = -1;
  let currentCost = 0;

  function relaxArc(neighbor: number, weight: number): void {
    const cost = currentCost + weight;
    if (cost >= (costs[neighbor] ?? 0)) return;
    costs[neighbor] = cost;
    parents[neighbor] = currentVertex;
    queue.push(neighbor, cost);
  }

  for (const { vertex, cost } of sources) relaxArc(vertex, cost);
  while (queue.length > 0 && currentVertex !== target) {
    currentCost = queue.peekValue() ?? Infinity;
    currentVertex = queue.pop() ?? 0;
    if (currentCost === costs[currentVertex]) visitNeighbors(currentVertex, relaxArc);
  }
  return { costs, parents };
}

/** The vertices from a source to `target`. */
export function tracePath(parents: Int32Array, target: number): number[] {
  const vertices: number[] = [];
  for (let vertex = target; vertex >= 0; vertex = parents[vertex] ?? -1) vertices.push(vertex);
  return vertices.reverse();
}
