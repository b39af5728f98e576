import type { MultiPolygon } from 'geojson';
import coordinates from '../data/outlines.json' with { type: 'json' };

/** Simplified country outlines for drawing a globe. Rings use d3-geo's winding order. */
export const COUNTRY_OUTLINES: MultiPolygon = { type: 'MultiPolygon', coordinates };
