import type { Coordinates } from '@business-travel/domain/places';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ReactElement } from 'react';

export type Bounds = [west: number, south: number, east: number, north: number];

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

/** The view fills its parent. Lines and areas are sources and layers in `mapStyle`. */
export interface MapViewProps {
  /** Memoize it: a new object reloads the style. */
  mapStyle: StyleSpecification;
  /** Memoize it: a new object moves the camera. */
  camera: MapCamera;
  markers?: MapMarker[];
  isInteractive?: boolean;
  onPress?: (coordinates: Coordinates) => void;
  onCameraIdle?: (viewport: { center: Coordinates; zoom: number; bounds: Bounds }) => void;
}
