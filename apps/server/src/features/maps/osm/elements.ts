import * as v from 'valibot';

const PositionSchema = v.object({ lat: v.number(), lon: v.number() });
/** Overpass gives null for a position outside the requested box. */
const GeometrySchema = v.optional(v.array(v.nullable(PositionSchema)));
const NodeIdsSchema = v.optional(v.array(v.number()));
const ELEMENT_ENTRIES = { id: v.number(), tags: v.optional(v.record(v.string(), v.string())) };

const MemberSchema = v.object({
  type: v.optional(v.string(), 'way'),
  ref: v.optional(v.number(), 0),
  role: v.string(),
  geometry: GeometrySchema,
  lat: v.optional(v.number()),
  lon: v.optional(v.number()),
});

/** An element as the PBF parser gives it (`refs`), or as Overpass does (`nodes`, `geometry` or `center`). */
export const OsmElementSchema = v.variant('type', [
  v.object({ type: v.literal('node'), ...ELEMENT_ENTRIES, ...PositionSchema.entries }),
  v.object({
    type: v.literal('way'),
    ...ELEMENT_ENTRIES,
    refs: NodeIdsSchema,
    nodes: NodeIdsSchema,
    geometry: GeometrySchema,
    center: v.optional(PositionSchema),
  }),
  v.object({
    type: v.literal('relation'),
    ...ELEMENT_ENTRIES,
    members: v.optional(v.array(MemberSchema), []),
    center: v.optional(PositionSchema),
  }),
]);
export type OsmElement = v.InferOutput<typeof OsmElementSchema>;
export type WayElement = Extract<OsmElement, { type: 'way' }>;
export type RelationElement = Extract<OsmElement, { type: 'relation' }>;
