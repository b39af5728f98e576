import { findMapSymbol, getTouchBox } from '@business-travel/mobile/src/adapters/map-symbols';
import type { MapCamera, MapMarker, MapViewProps } from '@business-travel/mobile/src/ports/map-view';
import { Map as MapLibreMap, Marker, type StyleSpecification } from 'maplibre-gl';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { redirectFileRequest } from './map-file-protocols';
import 'maplibre-gl/dist/maplibre-gl.css';

function moveCamera(map: MapLibreMap, camera: MapCamera): void {
  const { padding = { top: 0, bottom: 0, left: 0, right: 0 } } = camera;
  if ('bounds' in camera) map.fitBounds(camera.bounds, { padding, animate: false });
  else map.fitBounds([camera.center, camera.center], { padding, maxZoom: camera.zoom, animate: false });
}

function addLine({ mapStyle, line }: Pick<MapViewProps, 'mapStyle' | 'line'>): MapViewProps['mapStyle'] {
  if (!line) return mapStyle;
  return {
    ...mapStyle,
    sources: { ...mapStyle.sources, line: { type: 'geojson', data: line.geometry } },
    layers: [...mapStyle.layers, ...line.layers.map((layer) => ({ ...layer, source: 'line' }))],
  };
}

function BrowserMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }): ReactNode {
  const { lat, lng } = marker.coordinates;
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const placedMarker = new Marker({ element }).setLngLat([lng, lat]).addTo(map);
    // MapLibre GL JS names every marker "Map marker". On the phone, a marker is only its view.
    Object.assign(element, { role: null, ariaLabel: null });
    return () => void placedMarker.remove();
  }, [map, element, lat, lng]);
  return createPortal(<div onClick={marker.onPress}>{marker.view}</div>, element);
}

export function BrowserMapView({
  mapStyle,
  camera,
  markers = [],
  isInteractive = true,
  line,
  onPress,
  onPressSymbol,
  onGestureStart,
  onCameraIdle,
}: MapViewProps): ReactElement {
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const createdMap = new MapLibreMap({
        container,
        interactive: isInteractive,
        attributionControl: false,
        locale: { 'Map.Title': '' },
        dragRotate: false,
        fadeDuration: 0,
        transformRequest: redirectFileRequest,
      });
      setMap(createdMap);
      return () => createdMap.remove();
    },
    [isInteractive],
  );

  // maplibre-gl declares the same style format with an older version of its types.
  useEffect(
    () => void map?.setStyle(addLine({ mapStyle, line }) as StyleSpecification),
    [map, mapStyle, line],
  );
  useEffect(() => {
    if (!map) return;
    const subscriptions = [
      map.on('click', ({ lngLat: { lat, lng }, point, originalEvent }) => {
        if (originalEvent.target !== map.getCanvas()) return;
        onPress?.({ lat, lng });
        const symbol = findMapSymbol(map.queryRenderedFeatures(getTouchBox(point.x, point.y)));
        if (symbol) onPressSymbol?.(symbol);
      }),
      map.on('movestart', ({ originalEvent }) => originalEvent && onGestureStart?.()),
      map.on('moveend', () => {
        const bounds = map.getBounds();
        const { lat, lng } = map.getCenter();
        onCameraIdle?.({
          center: { lat, lng },
          zoom: map.getZoom(),
          bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
        });
      }),
      // The native renderer also only logs a tile that fails to load.
      map.on('error', ({ error }) => console.warn(error)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map, onPress, onPressSymbol, onGestureStart, onCameraIdle]);
  useEffect(() => void (map && moveCamera(map, camera)), [map, camera]);

  return (
    <>
      <div ref={attachMap} dir="ltr" style={{ position: 'absolute', inset: 0 }} />
      {map && markers.map((marker) => <BrowserMarker key={marker.id} map={map} marker={marker} />)}
    </>
  );
}
