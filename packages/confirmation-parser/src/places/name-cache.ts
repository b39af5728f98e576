/** Keeps the results of `findPlaces` that are not empty, which the size of the reference data bounds. */
export function cacheKnownNames<TPlace>(findPlaces: (name: string) => TPlace[]): (name: string) => TPlace[] {
  const placesByName = new Map<string, TPlace[]>();
  return (name) => {
    const places = placesByName.get(name) ?? findPlaces(name);
    if (places.length > 0) placesByName.set(name, places);
    return places;
  };
}
