import { uniq } from 'es-toolkit';
import { computeOffsets, encodeStrings } from '../binary';
import { buildEdgeGrid, COORDINATE_SCALE, EDGE_FLAGS, type RoutingGraph, type TravelProfile } from '../graph';
import type { OsmExtract } from '../osm';
import { CAR_RULES, isRoundabout } from './car-rules';
import { FOOT_RULES } from './foot-rules';
import { computeLandmarkWeights } from './landmarks';
import { analyzeReachability } from './reachability';
import { buildJunctionGraph, buildTurnGraph } from './search-graph';
import { buildStreetNetwork } from './street-network';
import { listForbiddenPaths } from './turn-restrictions';

export { FOOT_RULES } from './foot-rules';

export function buildGraph(extract: OsmExtract, profile: TravelProfile): RoutingGraph {
  const network = buildStreetNetwork(extract, profile === 'car' ? CAR_RULES : FOOT_RULES);
  const searchGraph =
    profile === 'car'
      ? buildTurnGraph(network, listForbiddenPaths(network, extract.restrictions))
      : buildJunctionGraph(network);
  const { edges } = network;
  const { vertexJunctions, vertexArcs, directedEdgeVertices } = searchGraph;

  const { mainJunction, edgeFlags } = analyzeReachability(searchGraph);
  const arcs = vertexArcs.flat();
  const edgeNames = edges.map(({ way }) => way.tags.name ?? way.tags.ref ?? '');
  const indexesByName = new Map(uniq(['', ...edgeNames]).map((name, index) => [name, index]));
  return {
    vertexJunctions: Uint32Array.from(vertexJunctions),
    vertexArcOffsets: computeOffsets(vertexArcs),
    arcTargets: Uint32Array.from(arcs, ({ target }) => target),
    arcWeights: Float32Array.from(arcs, ({ weight }) => weight),
    arcDirectedEdges: Uint32Array.from(arcs, ({ directedEdge }) => directedEdge),
    directedEdgeTails: Uint32Array.from(network.directedEdgeTails),
    directedEdgeVertices: Int32Array.from(directedEdgeVertices),
    edgeWeights: Float32Array.from(edges, ({ weight }) => weight),
    edgeDurationsS: Float32Array.from(edges, ({ durationS }) => durationS),
    edgeLengthsM: Float32Array.from(edges, ({ lengthM }) => lengthM),
    edgeNameIndexes: Uint32Array.from(edgeNames, (name) => indexesByName.get(name) ?? 0),
    edgeFlags: Uint8Array.from(
      edges,
      ({ way }, edge) =>
        (edgeFlags[edge] ?? 0) | (profile === 'car' && isRoundabout(way.tags) ? EDGE_FLAGS.roundabout : 0),
    ),
    edgePointOffsets: computeOffsets(edges.map(({ line }) => line)),
    points: Int32Array.from(
      edges.flatMap(({ line }) => line.flat()),
      (degrees) => Math.round(degrees * COORDINATE_SCALE),
    ),
    landmarkWeights: computeLandmarkWeights(network, mainJunction),
    names: encodeStrings([...indexesByName.keys()]),
    grid: buildEdgeGrid(edges.map(({ line }) => line)),
  };
}
