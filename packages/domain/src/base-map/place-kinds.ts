/** The OpenStreetMap tag values of each kind of point of interest. Each kind is also the name of a sprite. */
export const POI_TAG_VALUES = {
  hotel: ['hotel', 'hostel', 'guest_house', 'motel', 'apartment'],
  station: ['station', 'halt', 'bus_station', 'ferry_terminal'],
  food: ['restaurant', 'cafe', 'fast_food', 'food_court', 'ice_cream', 'bar', 'pub'],
  sight: ['attraction', 'museum', 'gallery', 'theatre', 'viewpoint', 'monument', 'castle'],
  health: ['hospital', 'clinic', 'pharmacy', 'doctors'],
  money: ['bank', 'atm', 'bureau_de_change'],
  shop: ['supermarket', 'convenience', 'mall', 'department_store'],
};
export type PoiKind = keyof typeof POI_TAG_VALUES;

export const POI_KINDS: PoiKind[] = ['hotel', 'station', 'food', 'sight', 'health', 'money', 'shop'];
