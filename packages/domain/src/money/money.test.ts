import { describe, expect, it } from 'vitest';
import { computeCrossRate, createAmountConverter, formatPlainAmount, getDecimalSeparator } from './amounts';
import { parseAmount } from './parse-amount';

const DIGIT_COUNTS = { EUR: 2, JPY: 0, JOD: 3 };

function parseInLocale(text, currency, languageTag) {
  const decimalSeparator = getDecimalSeparator(languageTag);
  return parseAmount(text, { currency, digitCount: DIGIT_COUNTS[currency], decimalSeparator });
}

describe('parseAmount', () => {
  it.each([
    ['18,40', 'EUR', 'es', 1840],
    ['١٨٫٤٠', 'EUR', 'ar', 1840],
    ['１８．４０', 'EUR', 'ja', 1840],
    ['18,4', 'EUR', 'en', 1840],
    ['18.40', 'EUR', 'de', 1840],
    [' €18.40 ', 'EUR', 'en', 1840],
    ['18.40 eur', 'EUR', 'en', 1840],
    ['.5', 'EUR', 'en', 50],
    ['18.', 'EUR', 'en', 1800],
    ['1,234', 'EUR', 'en', 123_400],
    ['1.234,56', 'EUR', 'en', 123_456],
    ['1\u202f234,56', 'EUR', 'fr', 123_456],
    ['1’234.56', 'EUR', 'de-CH', 123_456],
    ['1,23,456', 'EUR', 'en-IN', 12_345_600],
    ['60,000円', 'JPY', 'ja', 60_000],
    ['500.00', 'JPY', 'en', 500],
    ['7.125', 'JOD', 'en', 7125],
    ['7.125', 'JOD', 'de', 7125],
  ])('reads "%s" %s in %s as %i minor units', (text, currency, languageTag, minorUnits) => {
    expect(parseInLocale(text, currency, languageTag)).toEqual({ minorUnits });
  });

  it.each([
    ['', 'EUR', 'notPositive'],
    ['0.00', 'EUR', 'notPositive'],
    ['-5', 'EUR', 'notPositive'],
    ['1e3', 'EUR', 'notNumeric'],
    ['1.2.3', 'EUR', 'notNumeric'],
    ['18 USD', 'EUR', 'notNumeric'],
    ['18.405', 'EUR', 'tooManyDecimals'],
    ['60.000', 'JPY', 'tooManyDecimals'],
    ['99999999999', 'EUR', 'tooLarge'],
  ])('rejects "%s" %s as %s', (text, currency, issue) => {
    expect(parseInLocale(text, currency, 'en')).toEqual({ issue });
  });
});

describe('formatPlainAmount', () => {
  it.each([
    [7125, 3, '7.125'],
    [5, 2, '0.05'],
    [600, 0, '600'],
  ])('formats %i with %i decimals as %s', (minorUnits, digitCount, expected) => {
    expect(formatPlainAmount(minorUnits, digitCount, '.')).toBe(expected);
  });
});

describe('createAmountConverter', () => {
  it('rounds an exact half up where floating point would round down', () => {
    expect(createAmountConverter('1.005', 2, 2)(100)).toBe(101);
  });
});

describe('computeCrossRate', () => {
  it('keeps six significant digits of a small rate without an exponent', () => {
    expect(computeCrossRate(1_400_000, 0.36)).toBe('0.000000257143');
  });
});
