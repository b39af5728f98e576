import { Camera, Map as MapLibreMap, Marker, type CameraRef } from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MapViewProps } from '../ports/map-view';

const CAMERA_ANIMATION_MS = 400;

export function NativeMapView({
  mapStyle,
  camera,
  markers = [],
  isInteractive = true,
  onPress,
  onCameraIdle,
}: MapViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [initialCamera] = useState(camera);

  useEffect(() => {
    if (camera !== initialCamera)
      void cameraRef.current?.setStop({ ...camera, easing: 'ease', duration: CAMERA_ANIMATION_MS });
  }, [camera, initialCamera]);

  return (
    <MapLibreMap
      mapStyle={mapStyle}
      style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}
      // A texture view can be clipped to a card's rounded corners.
      androidView="texture"
      logo={false}
      attribution={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent: { lngLat } }) => onPress?.({ lng: lngLat[0], lat: lngLat[1] })}
      onRegionDidChange={({ nativeEvent: { center, zoom, bounds } }) =>
        onCameraIdle?.({ center: { lng: center[0], lat: center[1] }, zoom, bounds })
      }
    >
      <Camera ref={cameraRef} initialViewState={initialCamera} />
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          id={marker.id}
          lngLat={[marker.coordinates.lng, marker.coordinates.lat]}
          onPress={marker.onPress}
        >
          {marker.view}
        </Marker>
      ))}
    </MapLibreMap>
  );
}
