import { strToU8, zipSync } from 'fflate';

export const PASS_JSON = {
  organizationName: 'Lufthansa',
  barcodes: [
    {
      format: 'PKBarcodeFormatAztec',
      message: 'M1MORGAN/ALEX         EX7Q2LM JFKFRALH 0401 074Y014C0042 100',
      messageEncoding: 'iso-8859-1',
    },
  ],
  boardingPass: {
    primaryFields: [
      { key: 'origin', label: 'New York', value: 'JFK' },
      { key: 'destination', label: 'Frankfurt', value: 'FRA' },
    ],
    secondaryFields: [
      { key: 'passenger', label: 'Passenger', value: 'Alex Morgan' },
      { key: 'seat', label: 'Seat', value: '14C' },
      { key: 'group', label: 'Group', value: 2 },
      { key: 'boarding', label: 'Boarding', value: '2027-03-15T15:10-04:00' },
    ],
  },
};

/** `entries` maps file names to bytes, and can replace `pass.json`. */
export function buildPkpass(passFields = {}, entries = {}) {
  return zipSync({ 'pass.json': strToU8(JSON.stringify({ ...PASS_JSON, ...passFields })), ...entries });
}
