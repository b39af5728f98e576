import { CoordinatesSchema } from '@business-travel/domain/places';
import { SECOND_MS } from '@business-travel/domain/time';
import type { Geolocation, Position } from '@business-travel/mobile/src/ports/geolocation';
import * as v from 'valibot';

/** The old town of Montevideo, where the demo traveller is. */
const DEFAULT_COORDINATES = '{"lat":-34.9072,"lng":-56.2081}';

/** Set `localStorage.position` to `{"lat":…,"lng":…}` to move the phone. */
function readPosition(): Position {
  return {
    ...v.parse(CoordinatesSchema, JSON.parse(localStorage.getItem('position') ?? DEFAULT_COORDINATES)),
    accuracyM: 10,
  };
}

export const geolocation: Geolocation = {
  getCurrentPosition: () => Promise.resolve(readPosition()),
  watchPosition(listener) {
    listener(readPosition());
    const timer = setInterval(() => listener(readPosition()), SECOND_MS);
    return () => clearInterval(timer);
  },
};
