const GENERIC_WORDS = /\b(airport|international|intl|regional|municipal|airfield|airstrip|aerodrome)\b/gi;

/** Applied to indexed names and to queries, so "Heathrow" and "Heathrow Airport" find the same row. */
export function removeGenericAirportWords(name: string): string {
  return name.replace(GENERIC_WORDS, '').replace(/\s+/g, ' ').trim();
}
