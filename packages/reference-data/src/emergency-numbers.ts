const EMERGENCY_SERVICES = ['general', 'police', 'ambulance', 'fire'] as const;
export type EmergencyService = (typeof EMERGENCY_SERVICES)[number];

export interface EmergencyNumber {
  service: EmergencyService;
  number: string;
}

/** Model-written. A test checks each number, but not its label, against libphonenumber. */
const NUMBER_GROUPS: ({ countryCodes: string } & Partial<Record<EmergencyService, string>>)[] = [
  {
    countryCodes: 'AD AL AT AX AZ BE BG CY CZ DK EE ES FI FO GE GI GL GR HR HU IS IT LI LT LU LV',
    general: '112',
  },
  {
    countryCodes: 'ID IN KW KZ MC MD ME MK MQ MT NL PL PT RE RO RU RW SE SI SK TR UA VA YT',
    general: '112',
  },
  {
    countryCodes: 'AG AR AS AW BM BS BZ CA CR CW DO EC FJ GU JO KY LC MP MX PA PH PR PY SV TC US UY VE VI',
    general: '911',
  },
  { countryCodes: 'BD BH GB GG HK IE IM JE KE MO MY QA UG ZM ZW', general: '999' },
  { countryCodes: 'AE', police: '999', ambulance: '998', fire: '997' },
  { countryCodes: 'AO', police: '113', ambulance: '112', fire: '115' },
  { countryCodes: 'AU', general: '000' },
  { countryCodes: 'BA', police: '122', ambulance: '124', fire: '123' },
  { countryCodes: 'BB', police: '211', ambulance: '511', fire: '311' },
  { countryCodes: 'BN', police: '993', ambulance: '991', fire: '995' },
  { countryCodes: 'BO', police: '110', ambulance: '118', fire: '119' },
  { countryCodes: 'BR', police: '190', ambulance: '192', fire: '193' },
  { countryCodes: 'BW', police: '999', ambulance: '997', fire: '998' },
  { countryCodes: 'AM BY KG MN', police: '102', ambulance: '103', fire: '101' },
  { countryCodes: 'CH', general: '112', police: '117', ambulance: '144', fire: '118' },
  { countryCodes: 'CL', police: '133', ambulance: '131', fire: '132' },
  { countryCodes: 'CN', police: '110', ambulance: '120', fire: '119' },
  { countryCodes: 'CO', general: '123' },
  { countryCodes: 'CU', police: '106', ambulance: '104', fire: '105' },
  { countryCodes: 'DE', police: '110', ambulance: '112', fire: '112' },
  { countryCodes: 'DZ', police: '17', ambulance: '14', fire: '14' },
  { countryCodes: 'EG', police: '122', ambulance: '123', fire: '180' },
  { countryCodes: 'ET', police: '991', fire: '939' },
  { countryCodes: 'FR', general: '112', police: '17', ambulance: '15', fire: '18' },
  { countryCodes: 'GF GP', police: '17', ambulance: '15', fire: '18' },
  { countryCodes: 'GH', police: '191', ambulance: '193', fire: '192' },
  { countryCodes: 'GT', police: '110', ambulance: '123', fire: '123' },
  { countryCodes: 'IL', police: '100', ambulance: '101', fire: '102' },
  { countryCodes: 'IR', police: '110', ambulance: '115', fire: '125' },
  { countryCodes: 'JM', police: '119', ambulance: '110', fire: '110' },
  { countryCodes: 'JP TW', police: '110', ambulance: '119', fire: '119' },
  { countryCodes: 'KH', police: '117', ambulance: '119', fire: '118' },
  { countryCodes: 'KR', police: '112', ambulance: '119', fire: '119' },
  { countryCodes: 'LB', police: '112', ambulance: '140', fire: '175' },
  { countryCodes: 'LK', police: '119', fire: '110' },
  { countryCodes: 'MA', police: '19', ambulance: '15', fire: '15' },
  { countryCodes: 'MU', police: '999', ambulance: '114', fire: '115' },
  { countryCodes: 'MV', police: '119', ambulance: '102', fire: '118' },
  { countryCodes: 'NI', police: '118', ambulance: '128', fire: '115' },
  { countryCodes: 'NO SJ', police: '112', ambulance: '113', fire: '110' },
  { countryCodes: 'NP', police: '100', ambulance: '102', fire: '101' },
  { countryCodes: 'NZ', general: '111' },
  { countryCodes: 'OM', general: '9999' },
  { countryCodes: 'PE', police: '105', fire: '116' },
  { countryCodes: 'PK', police: '15', ambulance: '1122', fire: '16' },
  { countryCodes: 'RS', police: '192', ambulance: '194', fire: '193' },
  { countryCodes: 'SA', general: '911', police: '999', ambulance: '997' },
  { countryCodes: 'SG', police: '999', ambulance: '995', fire: '995' },
  { countryCodes: 'SN', police: '17', fire: '18' },
  { countryCodes: 'TH', police: '191', ambulance: '1669', fire: '199' },
  { countryCodes: 'TN', police: '197', ambulance: '190', fire: '198' },
  { countryCodes: 'TT', police: '999', fire: '990' },
  { countryCodes: 'TZ', police: '112' },
  { countryCodes: 'VN', police: '113', ambulance: '115', fire: '114' },
  { countryCodes: 'ZA', general: '112', police: '10111', ambulance: '10177' },
];

/** Empty for a country that the table lacks. */
export function listEmergencyNumbers(countryCode: string): EmergencyNumber[] {
  const group = NUMBER_GROUPS.find(({ countryCodes }) => countryCodes.split(' ').includes(countryCode));
  return EMERGENCY_SERVICES.flatMap((service) => {
    const number = group?.[service];
    return number ? { service, number } : [];
  });
}
