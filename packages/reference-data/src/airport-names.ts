const GENERIC_WORDS = /\b(airport|international|intl|regional|municipal|airfield|airstrip|aerodrome)\b/gi;

/** Applied to indexed names and to queries, so "Heathrow" and "Heathrow Airport" find the same row. */
export function removeGenericAirportWords(name: string): string {
  return name.replace(GENERIC_WORDS, '').replace(/\s+/g, ' ').trim();
}

/** Replaces the parts that most names repeat with one character each. */
export function abbreviateAirportName(name: string, cityName: string): string {
  if (/[@#^]/.test(name)) throw new RangeError(`name (${name}) must not contain "@", "#" or "^"`);
  return name.replace(cityName, '@').replace(' Airport', '#').replace(' International', '^');
}

export function expandAirportName(abbreviatedName: string, cityName: string): string {
  return abbreviatedName.replace('^', ' International').replace('#', ' Airport').replace('@', cityName);
}
