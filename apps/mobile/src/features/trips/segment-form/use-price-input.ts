import {
  formatPlainAmount,
  getDecimalSeparator,
  parseAmount,
  type AmountIssue,
} from '@business-travel/domain/money';
import type { SegmentDraft } from '@business-travel/domain/trips';
import { findCountryCurrency } from '@business-travel/reference-data/countries';
import { getMinorUnitDigits } from '@business-travel/reference-data/currencies';
import { useState } from 'react';
import { useFormatter } from '../../../i18n';
import { useCurrentUser } from '../../../services';
import type { PriceInput } from './price-fields';

interface PriceState {
  input: PriceInput;
  setInput: (input: PriceInput) => void;
  hasChanges: boolean;
  /** Why `input` cannot be saved. A blank amount has no issue, and means no price. */
  issue: AmountIssue | undefined;
  fields: Pick<SegmentDraft, 'priceMinorUnits' | 'priceCurrency'>;
}

export function usePriceInput({ priceMinorUnits, priceCurrency, start }: SegmentDraft): PriceState {
  const decimalSeparator = getDecimalSeparator(useFormatter().languageTag);
  const { homeCurrency } = useCurrentUser().profile;
  const initialCurrency = priceCurrency ?? findCountryCurrency(start.city?.countryCode ?? '') ?? homeCurrency;
  const initialAmount =
    priceMinorUnits === null
      ? ''
      : formatPlainAmount(priceMinorUnits, getMinorUnitDigits(initialCurrency), decimalSeparator);
  const [input, setInput] = useState({ amount: initialAmount, currency: initialCurrency });
  const { amount, currency } = input;

  const hasChanges = amount !== initialAmount || currency !== initialCurrency;
  const state = { input, setInput, hasChanges, issue: undefined };
  if (!hasChanges) return { ...state, fields: { priceMinorUnits, priceCurrency } };

  const { minorUnits, issue } = parseAmount(amount, {
    currency,
    digitCount: getMinorUnitDigits(currency),
    decimalSeparator,
  });
  if (issue === undefined)
    return { ...state, fields: { priceMinorUnits: minorUnits, priceCurrency: currency } };
  return {
    ...state,
    issue: amount.trim() === '' ? undefined : issue,
    fields: { priceMinorUnits: null, priceCurrency: null },
  };
}
