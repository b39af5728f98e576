import { readString } from '../binary';
import { getBearing, getTurnAngle } from '../geometry';
import { hasEdgeFlag, type RoutingGraph } from '../graph';
import type { RouteLeg } from './route-legs';

export type Maneuver =
  'depart' | 'straight' | 'slightLeft' | 'slightRight' | 'left' | 'right' | 'uTurn' | 'roundabout' | 'arrive';

export interface RouteStep {
  maneuver: Maneuver;
  /** The street after the maneuver. */
  streetName: string | null;
  /** The distance from the start of the route to the maneuver. */
  offsetM: number;
  /** Counts from 1. It is 0 unless `maneuver` is `roundabout`. */
  exitNumber: number;
}

/** Consecutive legs that need no instruction between them. */
interface Stretch {
  nameIndex: number;
  isRoundabout: boolean;
  exitCount: number;
  offsetM: number;
  distanceM: number;
  startBearing: number;
  endBearing: number;
}

const MIN_SLIGHT_TURN_ANGLE = 25;
const MIN_TURN_ANGLE = 50;
const MIN_U_TURN_ANGLE = 160;
/** A shorter stretch, such as a road crossing, merges with the turn that follows it. */
const MIN_STRETCH_M = 15;
/** A shorter leg has no reliable bearing. */
const MIN_LEG_M = 0.5;

function classifyTurn(angle: number): Maneuver {
  const magnitude = Math.abs(angle);
  if (magnitude < MIN_SLIGHT_TURN_ANGLE) return 'straight';
  if (magnitude < MIN_TURN_ANGLE) return angle < 0 ? 'slightLeft' : 'slightRight';
  if (magnitude < MIN_U_TURN_ANGLE) return angle < 0 ? 'left' : 'right';
  return 'uTurn';
}

function hasRoundaboutExit(graph: RoutingGraph, directedEdge: number): boolean {
  const vertex = graph.directedEdgeVertices[directedEdge] ?? 0;
  return graph.arcDirectedEdges
    .subarray(graph.vertexArcOffsets[vertex], graph.vertexArcOffsets[vertex + 1])
    .some((exit) => !hasEdgeFlag(graph, exit >> 1, 'roundabout'));
}

function getSegmentBearing({ line }: RouteLeg, index: number): number {
  const from = line[index];
  const to = line[index + 1];
  return from && to ? getBearing(from, to) : 0;
}

function listStretches(graph: RoutingGraph, legs: RouteLeg[]): Stretch[] {
  const stretches: Stretch[] = [];
  let stretch: Stretch | undefined;
  let offsetM = 0;
  for (const leg of legs.filter(({ distanceM }) => distanceM >= MIN_LEG_M)) {
    const nameIndex = graph.edgeNameIndexes[leg.directedEdge >> 1] ?? 0;
    const isRoundabout = hasEdgeFlag(graph, leg.directedEdge >> 1, 'roundabout');
    const startBearing = getSegmentBearing(leg, 0);
    const followsStreet =
      stretch?.nameIndex === nameIndex &&
      Math.abs(getTurnAngle(stretch.endBearing, startBearing)) < MIN_TURN_ANGLE;
    if (stretch?.isRoundabout !== isRoundabout || !(isRoundabout || followsStreet)) {
      stretch = { nameIndex, isRoundabout, exitCount: 0, offsetM, distanceM: 0, startBearing, endBearing: 0 };
      stretches.push(stretch);
    }
    if (isRoundabout && hasRoundaboutExit(graph, leg.directedEdge)) stretch.exitCount += 1;
    stretch.endBearing = getSegmentBearing(leg, leg.line.length - 2);
    stretch.distanceM += leg.distanceM;
    offsetM += leg.distanceM;
  }
  return stretches;
}

export function listRouteSteps(graph: RoutingGraph, legs: RouteLeg[], distanceM: number): RouteStep[] {
  const stretches = listStretches(graph, legs).filter(
    (stretch) => stretch.isRoundabout || stretch.distanceM >= MIN_STRETCH_M,
  );
  const steps = stretches.flatMap(
    ({ nameIndex, isRoundabout, offsetM, startBearing }, index): RouteStep[] => {
      const previous = stretches[index - 1];
      const streetName = nameIndex === 0 ? null : readString(graph.names, nameIndex);
      if (!previous) return [{ maneuver: 'depart', streetName, offsetM: 0, exitNumber: 0 }];
      if (isRoundabout) return [];
      if (previous.isRoundabout) {
        return [
          { maneuver: 'roundabout', streetName, offsetM: previous.offsetM, exitNumber: previous.exitCount },
        ];
      }
      const maneuver = classifyTurn(getTurnAngle(previous.endBearing, startBearing));
      const isRedundant =
        maneuver === 'straight' && (streetName === null || nameIndex === previous.nameIndex);
      return isRedundant ? [] : [{ maneuver, streetName, offsetM, exitNumber: 0 }];
    },
  );
  return [...steps, { maneuver: 'arrive', streetName: null, offsetM: distanceM, exitNumber: 0 }];
}
