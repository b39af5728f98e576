import { toLngLat, type LngLat } from '@business-travel/domain/base-map';
import type { AirportPlace, WalkwayFeature } from '@business-travel/domain/maps';
import { minBy, sortBy, uniqBy } from 'es-toolkit';
import { findShortestPaths, labelComponents, tracePath } from '../algorithms';
import { getPositionKey, measureDistanceM, projectOntoSegment } from '../geometry';

export type Endpoint = Pick<AirportPlace, 'lat' | 'lng' | 'levels'>;
export type FindLine = (from: Endpoint, to: Endpoint) => LngLat[] | null;

interface Vertex {
  index: number;
  position: LngLat;
  neighbors: Vertex[];
}

interface WalkwaySegment {
  ends: [Vertex, Vertex];
  levels: number[];
}

interface WalkwaySnap {
  segment: WalkwaySegment;
  position: LngLat;
  cost: number;
}

const MAX_SNAP_DISTANCE_M = 30;

function buildNetwork(walkways: WalkwayFeature[]): { vertices: Vertex[]; segments: WalkwaySegment[] } {
  const verticesByKey = new Map<number, Vertex>();
  const segments: WalkwaySegment[] = [];
  for (const { geometry, properties } of walkways) {
    let previous: Vertex | undefined;
    for (const position of geometry.coordinates) {
      const key = getPositionKey(position);
      const vertex = verticesByKey.get(key) ?? { index: verticesByKey.size, position, neighbors: [] };
      verticesByKey.set(key, vertex);
      if (previous) {
        previous.neighbors.push(vertex);
        vertex.neighbors.push(previous);
        segments.push({ ends: [previous, vertex], levels: properties.levels });
      }
      previous = vertex;
    }
  }
  return { vertices: [...verticesByKey.values()], segments };
}

/** In order of preference: any walkway on the endpoint's level precedes those on other levels. */
function listSnaps(segments: WalkwaySegment[], endpoint: Endpoint): WalkwaySnap[] {
  const point = toLngLat(endpoint);
  const snaps = segments.flatMap((segment) => {
    const position = projectOntoSegment(point, segment.ends[0].position, segment.ends[1].position);
    const distanceM = measureDistanceM(point, position);
    if (distanceM > MAX_SNAP_DISTANCE_M) return [];
    const isOnLevel =
      segment.levels.length === 0 ||
      endpoint.levels.length === 0 ||
      segment.levels.some((level) => endpoint.levels.includes(level));
    return { segment, position, cost: distanceM + (isOnLevel ? 0 : MAX_SNAP_DISTANCE_M) };
  });
  return sortBy(snaps, ['cost']);
}

function connectSnaps(vertices: Vertex[], start: WalkwaySnap, end: WalkwaySnap): LngLat[] {
  if (start.segment === end.segment) return [start.position, end.position];
  const { costs, parents } = findShortestPaths({
    vertexCount: vertices.length,
    sources: start.segment.ends.map(({ index, position }) => ({
      vertex: index,
      cost: measureDistanceM(start.position, position),
    })),
    visitNeighbors(index, visit) {
      const vertex = vertices[index];
      vertex?.neighbors.forEach((neighbor) =>
        visit(neighbor.index, measureDistanceM(vertex.position, neighbor.position)),
      );
    },
  });
  const lastVertex = minBy(
    end.segment.ends,
    ({ index, position }) => (costs[index] ?? 0) + measureDistanceM(position, end.position),
  );
  const path = tracePath(parents, lastVertex.index).flatMap((index) => vertices[index] ?? []);
  return [start.position, ...path.map(({ position }) => position), end.position];
}

/** Routes along mapped walkways. The result is null unless one connected network passes both endpoints. */
export function createWalkwayRouter(walkways: WalkwayFeature[]): FindLine {
  const { vertices, segments } = buildNetwork(walkways);
  const components = labelComponents(vertices.map(({ neighbors }) => neighbors.map(({ index }) => index)));
  const getComponent = ({ segment }: WalkwaySnap): number | undefined => components[segment.ends[0].index];
  return (from, to) => {
    const endSnaps = listSnaps(segments, to);
    const pairs = uniqBy(listSnaps(segments, from), getComponent).flatMap((start) => {
      const end = endSnaps.find((snap) => getComponent(snap) === getComponent(start));
      return end ? { start, end } : [];
    });
    const pair = minBy(pairs, ({ start, end }) => start.cost + end.cost);
    return pair ? [toLngLat(from), ...connectSnaps(vertices, pair.start, pair.end), toLngLat(to)] : null;
  };
}
