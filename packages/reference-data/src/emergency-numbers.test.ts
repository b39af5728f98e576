import libphonenumber from 'google-libphonenumber';
import { describe, expect, it } from 'vitest';
import { listCountryCodes } from './countries';
import { listEmergencyNumbers } from './emergency-numbers';

function isKnownNumber({ countryCode, number }) {
  const shortNumbers = libphonenumber.ShortNumberInfo.getInstance();
  const parsedNumber = libphonenumber.PhoneNumberUtil.getInstance().parse(number, countryCode);
  return (
    shortNumbers.isEmergencyNumber(number, countryCode) ||
    shortNumbers.isValidShortNumberForRegion(parsedNumber, countryCode)
  );
}

describe('listEmergencyNumbers', () => {
  it('has only numbers that libphonenumber knows in their country', () => {
    const numbers = listCountryCodes().flatMap((countryCode) =>
      listEmergencyNumbers(countryCode).map(({ number }) => ({ countryCode, number })),
    );

    expect(numbers.filter((entry) => !isKnownNumber(entry))).toEqual([]);
  });

  it('labels each service', () => {
    expect(listEmergencyNumbers('JP')).toContainEqual({ service: 'ambulance', number: '119' });
  });

  it('guesses nothing for a country outside the table', () => {
    expect(listEmergencyNumbers('AQ')).toEqual([]);
  });
});
