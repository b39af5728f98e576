import type { LngLat } from '@business-travel/domain/base-map';
import { createSectionReader, encodeSections, type StringTable } from '../binary';
import type { EdgeGrid } from './edge-grid';

export const TRAVEL_PROFILES = ['foot', 'car'] as const;
export type TravelProfile = (typeof TRAVEL_PROFILES)[number];

/** "BTG" and the format version. */
const FORMAT_ID = 0x42_54_47_01;
export const COORDINATE_SCALE = 1e7;
export const LANDMARK_COUNT = 16;
/** `origin` and `destination` mark the edges on which a route can start and end. */
export const EDGE_FLAGS = { origin: 1, destination: 2, roundabout: 4 };

/**
 * An edge is a street between two junctions. Directed edge `2 * edge` follows its geometry, and
 * `2 * edge + 1` opposes it. The search runs over vertices and arcs: on foot a vertex is a junction, and
 * by car it is a way of arriving at one, so that a forbidden turn is a missing arc. Weights are seconds
 * including penalties.
 */
export interface RoutingGraph {
  vertexJunctions: Uint32Array;
  /** The arcs of a vertex are those from its offset to the next one. */
  vertexArcOffsets: Uint32Array;
  arcTargets: Uint32Array;
  /** The weight of the arc's edge plus the delay of turning into it. */
  arcWeights: Float32Array;
  arcDirectedEdges: Uint32Array;
  /** The junction at which each directed edge starts. */
  directedEdgeTails: Uint32Array;
  /** The vertex at which each directed edge ends, or −1 against a one-way street. */
  directedEdgeVertices: Int32Array;
  edgeWeights: Float32Array;
  edgeDurationsS: Float32Array;
  edgeLengthsM: Float32Array;
  edgeNameIndexes: Uint32Array;
  edgeFlags: Uint8Array;
  edgePointOffsets: Uint32Array;
  /** Pairs of longitude and latitude, multiplied by `COORDINATE_SCALE`. */
  points: Int32Array;
  /** For each landmark in turn, the weight of the shortest undirected path to each junction. */
  landmarkWeights: Uint16Array;
  names: StringTable;
  grid: EdgeGrid;
}

/** The sections are in the order in which `decodeGraph` reads them. */
export function encodeGraph(graph: RoutingGraph): Uint8Array<ArrayBuffer> {
  return encodeSections(FORMAT_ID, [
    graph.vertexJunctions,
    graph.vertexArcOffsets,
    graph.arcTargets,
    graph.arcWeights,
    graph.arcDirectedEdges,
    graph.directedEdgeTails,
    graph.directedEdgeVertices,
    graph.edgeWeights,
    graph.edgeDurationsS,
    graph.edgeLengthsM,
    graph.edgeNameIndexes,
    graph.edgeFlags,
    graph.edgePointOffsets,
    graph.points,
    graph.landmarkWeights,
    graph.names.offsets,
    graph.names.bytes,
    graph.grid.cellKeys,
    graph.grid.cellOffsets,
    graph.grid.edges,
  ]);
}

export function decodeGraph(bytes: Uint8Array<ArrayBuffer>): RoutingGraph {
  const readSection = createSectionReader(FORMAT_ID, bytes);
  return {
    vertexJunctions: readSection(Uint32Array),
    vertexArcOffsets: readSection(Uint32Array),
    arcTargets: readSection(Uint32Array),
    arcWeights: readSection(Float32Array),
    arcDirectedEdges: readSection(Uint32Array),
    directedEdgeTails: readSection(Uint32Array),
    directedEdgeVertices: readSection(Int32Array),
    edgeWeights: readSection(Float32Array),
    edgeDurationsS: readSection(Float32Array),
    edgeLengthsM: readSection(Float32Array),
    edgeNameIndexes: readSection(Uint32Array),
    edgeFlags: readSection(Uint8Array),
    edgePointOffsets: readSection(Uint32Array),
    points: readSection(Int32Array),
    landmarkWeights: readSection(Uint16Array),
    names: { offsets: readSection(Uint32Array), bytes: readSection(Uint8Array) },
    grid: {
      cellKeys: readSection(Int32Array),
      cellOffsets: readSection(Uint32Array),
      edges: readSection(Uint32Array),
    },
  };
}

export function readEdgeLine({ edgePointOffsets, points }: RoutingGraph, edge: number): LngLat[] {
  const line: LngLat[] = [];
  const endIndex = 2 * (edgePointOffsets[edge + 1] ?? 0);
  for (let index = 2 * (edgePointOffsets[edge] ?? 0); index < endIndex; index += 2) {
    line.push([(points[index] ?? 0) / COORDINATE_SCALE, (points[index + 1] ?? 0) / COORDINATE_SCALE]);
  }
  return line;
}

export function hasEdgeFlag(
  { edgeFlags }: RoutingGraph,
  edge: number,
  flag: keyof typeof EDGE_FLAGS,
): boolean {
  return ((edgeFlags[edge] ?? 0) & EDGE_FLAGS[flag]) !== 0;
}
