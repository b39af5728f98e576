import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Position } from '../../ports/geolocation';
import { useAdapters, usePermission } from '../../services';

/** `position` is null without the permission, and until the first fix. It never leaves the phone. */
export function useWatchedPosition(): ReturnType<typeof usePermission> & { position: Position | null } {
  const { geolocation } = useAdapters();
  const permission = usePermission('location');
  const isGranted = permission.status === 'granted';
  const isWatching = useIsFocused() && isGranted;
  const [position, setPosition] = useState<Position | null>(null);

  useEffect(
    () => (isWatching ? geolocation.watchPosition(setPosition) : undefined),
    [geolocation, isWatching],
  );

  return { ...permission, position: isGranted ? position : null };
}
