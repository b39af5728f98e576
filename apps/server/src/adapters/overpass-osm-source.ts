import type { Bounds } from '@business-travel/domain/base-map';
import { SECOND_MS } from '@business-travel/domain/time';
import type { OsmDocument, OsmSource, RegionExtent } from '../ports/osm-source';
import { createProviderClient } from './provider-client';

const QUERY_TIMEOUT_S = 180;

function formatBounds([west, south, east, north]: Bounds): string {
  return `(${[south, west, north, east].map((degrees) => degrees.toFixed(5)).join(',')})`;
}

function buildRegionQuery(extent: RegionExtent): string {
  const bounds = formatBounds(extent.bounds);
  return `
    (
      way[highway]${bounds};
      way[highway~"^(motorway|trunk|primary|secondary)(_link)?$"]${formatBounds(extent.outerBounds)};
    )->.roads;
    .roads out tags geom;
    node(w.roads)[barrier];
    out;
    rel(bw.roads)[type=restriction];
    out geom;
    (
      nwr["addr:housenumber"]${bounds};
      nwr[name][~"^(amenity|tourism|shop|historic|office|leisure|building|railway)$"~"."]${bounds};
    );
    out center;`;
}

function buildAirportQuery(airportBounds: Bounds): string {
  const bounds = formatBounds(airportBounds);
  return `
    (
      nwr[aeroway~"^(terminal|gate|lounge|security|checkpoint|baggage_claim)$"]${bounds};
      way[highway~"^(footway|corridor|steps|elevator|pedestrian)$"]${bounds};
      nwr[indoor]${bounds};
      nw[amenity]${bounds};
      nw[railway=station]${bounds};
      node[entrance]${bounds};
      node[barrier=checkpoint]${bounds};
    );
    out geom;`;
}

/** `baseUrl` is the address before `/interpreter`. */
export function createOverpassOsmSource(baseUrl: string, operatorContact: string): OsmSource {
  const client = createProviderClient({
    name: 'Overpass',
    baseUrl,
    operatorContact,
    timeoutMs: 2 * QUERY_TIMEOUT_S * SECOND_MS,
  });

  async function runQuery(query: string): Promise<OsmDocument> {
    const body = new URLSearchParams({ data: `[out:json][timeout:${QUERY_TIMEOUT_S}];${query}` });
    const { text } = await client.fetchText('interpreter', { method: 'POST', body });
    return { format: 'overpass', bytes: Buffer.from(text) };
  }

  return {
    fetchRegion: (extent) => runQuery(buildRegionQuery(extent)),
    fetchAirport: (bounds) => runQuery(buildAirportQuery(bounds)),
  };
}
