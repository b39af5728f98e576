/** Keeps the results of `findPlaces` that are not empty, which the size of the reference data bounds. */
export function cacheKnownNames<TPlace>(findPlaces: (name: string) => TPlace[]): (name: string) => TPlace[] {
  const placesByName = new Map<string, TPlace[]>();
  return (name) => {
    const knownPlaces = placesByName.get(name);
    if (knownPlaces) return knownPlaces;
    const places = findPlaces(name);
    // `name` is a slice of a mail, all of which would stay in memory with it.
    if (places.length > 0) placesByName.set(structuredClone(name), places);
    return places;
  };
}
