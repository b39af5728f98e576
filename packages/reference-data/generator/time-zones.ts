/** Zones that older Android versions lack, mapped to an older zone with the same current rules. */
const OLDER_EQUIVALENTS: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

export function toPortableTimeZone(timeZone: string): string {
  return OLDER_EQUIVALENTS[timeZone] ?? timeZone;
}
