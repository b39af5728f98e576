import type { LngLat } from '@business-travel/domain/base-map';
import type {
  OsmExtract,
  OsmMultipolygon,
  OsmPoint,
  OsmRestriction,
  OsmWay,
} from '@business-travel/routing/osm';
import type { OsmElement, RelationElement, WayElement } from './elements';
import { NodePositions } from './node-positions';

/** An element with none of these keys, such as an unnamed building, is in no pack. */
const RELEVANT_KEYS = [
  'highway',
  'name',
  'addr:housenumber',
  'barrier',
  'aeroway',
  'indoor',
  'amenity',
  'entrance',
];

function isRelevant({ tags }: OsmElement): boolean {
  return tags !== undefined && RELEVANT_KEYS.some((key) => key in tags);
}

function splitAtGaps(positions: (LngLat | null)[]): LngLat[][] {
  const parts: LngLat[][] = [[]];
  for (const position of positions) {
    if (position) parts.at(-1)?.push(position);
    else parts.push([]);
  }
  return parts.filter(({ length }) => length > 1);
}

/** Collects elements in any order, and then resolves the references between them. */
export class ExtractBuilder {
  private readonly nodePositions = new NodePositions();
  private readonly points: OsmPoint[] = [];
  private readonly waysById = new Map<number, WayElement>();
  private readonly relations: RelationElement[] = [];

  addElement(element: OsmElement): void {
    const center = element.type === 'node' ? element : element.center;
    if (center && isRelevant(element))
      this.points.push({ tags: element.tags ?? {}, position: [center.lon, center.lat] });
    if (element.type === 'node') this.nodePositions.addNode(element.id, element.lon, element.lat);
    if (element.type === 'way' && !center) {
      // An irrelevant way can still be a member of a multipolygon.
      this.waysById.set(element.id, isRelevant(element) ? element : { ...element, tags: undefined });
    }
    if (element.type === 'relation' && !center) this.relations.push(element);
  }

  buildExtract(): OsmExtract {
    return {
      points: this.points,
      ways: [...this.waysById.values()].filter(isRelevant).flatMap((way) => this.resolveWay(way)),
      multipolygons: this.relations
        .filter(isRelevant)
        .flatMap((relation) => this.resolveMultipolygon(relation)),
      restrictions: this.relations.flatMap((relation) => this.resolveRestrictions(relation)),
    };
  }

  private resolveLines({ geometry, refs, nodes }: Partial<WayElement>): LngLat[][] {
    return splitAtGaps(
      geometry?.map((point): LngLat | null => point && [point.lon, point.lat]) ??
        (refs ?? nodes ?? []).map((nodeId) => this.nodePositions.findPosition(nodeId)),
    );
  }

  private resolveWay(way: WayElement): OsmWay[] {
    return this.resolveLines(way).map((positions) => ({ id: way.id, tags: way.tags ?? {}, positions }));
  }

  private resolveMultipolygon({ tags, members }: RelationElement): OsmMultipolygon[] {
    if (tags?.type !== 'multipolygon') return [];
    const lines = members
      .filter(({ type }) => type === 'way')
      .flatMap(({ role, ref, geometry }) =>
        this.resolveLines(this.waysById.get(ref) ?? { geometry }).map((positions) => ({ role, positions })),
      );
    return lines.length > 0 ? [{ tags, members: lines }] : [];
  }

  /** A `no_entry` or `no_exit` relation has several `from` or `to` ways. */
  private resolveRestrictions({ tags, members }: RelationElement): OsmRestriction[] {
    if (tags?.type !== 'restriction') return [];
    const listWayIds = (role: string): number[] =>
      members.filter((member) => member.role === role && member.type === 'way').map(({ ref }) => ref);
    const { ref = 0, lat, lon } = members.find(({ role, type }) => role === 'via' && type === 'node') ?? {};
    const viaPosition: LngLat | null =
      lat === undefined || lon === undefined ? this.nodePositions.findPosition(ref) : [lon, lat];
    const viaWayIds = listWayIds('via');
    if (!viaPosition && viaWayIds.length === 0) return [];
    return listWayIds('from').flatMap((fromWayId) =>
      listWayIds('to').map((toWayId) => ({ tags, wayIds: [fromWayId, ...viaWayIds, toWayId], viaPosition })),
    );
  }
}
