import type { Bounds } from '@business-travel/domain/base-map';
import type { Coordinates } from '@business-travel/domain/places';
import type { LineLayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { LineString } from 'geojson';
import type { ReactElement } from 'react';

export type { Bounds };

export type MapCamera = ({ center: [lng: number, lat: number]; zoom: number } | { bounds: Bounds }) & {
  padding?: { top: number; bottom: number; left: number; right: number };
};

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Centred on `coordinates`. */
  view: ReactElement;
  onPress?: () => void;
}

/** A line above the style's layers. Changing it does not reload the style. */
export interface MapLine {
  geometry: LineString;
  layers: Omit<LineLayerSpecification, 'source'>[];
}

export interface MapViewport {
  center: Coordinates;
  zoom: number;
  bounds: Bounds;
}

/** A point feature of the style, such as a point of interest. */
export interface MapSymbol extends Coordinates {
  kind: string;
  name: string | null;
}

/** The view fills its parent. Lines and areas are sources and layers in `mapStyle`. */
export interface MapViewProps {
  /** Memoize it: a new object reloads the style. */
  mapStyle: StyleSpecification;
  /** Memoize it: a new object moves the camera. */
  camera: MapCamera;
  markers?: MapMarker[];
  /** Memoize it. */
  line?: MapLine;
  isInteractive?: boolean;
  onPress?: (coordinates: Coordinates) => void;
  onPressSymbol?: (symbol: MapSymbol) => void;
  /** The user has started to pan or zoom. */
  onGestureStart?: () => void;
  onCameraIdle?: (viewport: MapViewport) => void;
}
