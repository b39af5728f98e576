import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  Marker,
  type CameraRef,
  type MapRef,
  type PressEvent,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MapViewProps } from '../ports/map-view';
import { reportError } from '../report-error';
import { findMapSymbol, getTouchBox } from './map-symbols';

const CAMERA_ANIMATION_MS = 400;

export function NativeMapView({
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
  const mapRef = useRef<MapRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const cameraRef = useRef<CameraRef>(null);
  const [initialCamera] = useState(camera);

  useEffect(() => {
    // A camera that changes while the map loads is applied afterwards.
    if (isLoaded)
      void cameraRef.current?.setStop({ ...camera, easing: 'ease', duration: CAMERA_ANIMATION_MS });
  }, [camera, isLoaded]);

  async function handlePress({ lngLat: [lng, lat], point }: PressEvent): Promise<void> {
    onPress?.({ lat, lng });
    if (!onPressSymbol) return;
    const symbol = findMapSymbol((await mapRef.current?.queryRenderedFeatures(getTouchBox(...point))) ?? []);
    if (symbol) onPressSymbol(symbol);
  }

  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={mapStyle}
      style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}
      // A texture view can be clipped to a card's rounded corners.
      androidView="texture"
      logo={false}
      attribution={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onPress={({ nativeEvent }) => void handlePress(nativeEvent).catch(reportError)}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onGestureStart?.()}
      onRegionDidChange={({ nativeEvent: { center, zoom, bounds } }) =>
        onCameraIdle?.({ center: { lng: center[0], lat: center[1] }, zoom, bounds })
      }
    >
      <Camera ref={cameraRef} initialViewState={initialCamera} />
      {line && (
        <GeoJSONSource id="line" data={line.geometry}>
          {line.layers.map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          id={marker.id}
          lngLat={[marker.coordinates.lng, marker.coordinates.lat]}
          onPress={(event) => {
            // The event bubbles, so the map would also handle it as a press beside the marker.
            event.stopPropagation();
            marker.onPress?.();
          }}
        >
          {marker.view}
        </Marker>
      ))}
    </MapLibreMap>
  );
}
