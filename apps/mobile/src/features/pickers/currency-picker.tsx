import { matchesSearchQuery } from '@business-travel/domain/text';
import { getCurrencyName, listCurrencyCodes } from '@business-travel/reference-data/currencies';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n';
import { SearchPicker } from '../../ui';

const COMMON_CURRENCY_CODES = ['USD', 'EUR', 'GBP', 'JPY', 'CHF', 'CNY'];

interface CurrencyPickerProps {
  title: string;
  selectedCode: string;
  /** Listed first, after the selected one. */
  suggestedCodes?: string[];
  onSelect: (currencyCode: string) => void;
  onClose: () => void;
}

export function CurrencyPicker({
  selectedCode,
  suggestedCodes = [],
  ...props
}: CurrencyPickerProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const codes = uniq([selectedCode, ...suggestedCodes, ...COMMON_CURRENCY_CODES, ...listCurrencyCodes()]);
  const options = codes.map((code) => ({
    key: code,
    code,
    value: code,
    title: getCurrencyName(code, locale),
  }));
  return (
    <SearchPicker
      {...props}
      selectedKey={selectedCode}
      searchLabel={t('search.currency')}
      searchOptions={(query) =>
        options.filter(({ code, title }) => matchesSearchQuery(`${code} ${title}`, query))
      }
    />
  );
}
