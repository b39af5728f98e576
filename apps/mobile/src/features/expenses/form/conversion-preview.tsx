import { exchangeRatesTable, type Payment } from '@business-travel/domain/expenses';
import { createAmountConverter, getDecimalSeparator } from '@business-travel/domain/money';
import type { IsoDate } from '@business-travel/domain/time';
import { getMinorUnitDigits } from '@business-travel/reference-data/currencies';
import { Q } from '@nozbe/watermelondb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listRecords } from '../../../database';
import { joinDetails, useFormatter } from '../../../i18n';
import { defineLocalQuery, useCurrentUser, useLocalQuery } from '../../../services';
import { Text } from '../../../ui';

const ratesQuery = defineLocalQuery([exchangeRatesTable], (database, date: IsoDate) =>
  listRecords(database, exchangeRatesTable, Q.where('date', date)),
);

/** Shows how the typed amount was read, or its converted value once the rate is known. */
export function ConversionPreview({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation('expenses');
  const { formatMoney, formatDate, languageTag } = useFormatter();
  const { homeCurrency } = useCurrentUser().profile;
  const { amountMinorUnits, currency, date } = payment;
  const rate = useLocalQuery(ratesQuery, date).data?.find(
    (candidate) => candidate.currency === currency && candidate.homeCurrency === homeCurrency,
  );

  function describeConversion(): string {
    const amount = formatMoney(amountMinorUnits, currency);
    if (currency === homeCurrency) return amount;
    if (!rate) return joinDetails(amount, t('rate.later'));
    if (rate.rateToHome === null) return joinDetails(amount, t('rate.unavailable'));
    const convertAmount = createAmountConverter(
      rate.rateToHome,
      getMinorUnitDigits(currency),
      getMinorUnitDigits(homeCurrency),
    );
    return joinDetails(
      formatMoney(convertAmount(amountMinorUnits), homeCurrency),
      t('rate.value', { rate: rate.rateToHome.replace('.', getDecimalSeparator(languageTag)) }),
      formatDate(rate.rateDate ?? date),
    );
  }

  return (
    <Text variant="caption" color="textSecondary">
      {describeConversion()}
    </Text>
  );
}
