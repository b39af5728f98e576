import { matchesSearchQuery } from '@business-travel/domain/text';
import { getCountryName, listCountryCodes } from '@business-travel/reference-data/countries';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n';
import { SearchPicker } from '../../ui';

interface CountryPickerProps {
  title: string;
  onSelect: (countryCode: string) => void;
  onClose: () => void;
}

export function CountryPicker(props: CountryPickerProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const options = useMemo(() => {
    const collator = new Intl.Collator(locale);
    return listCountryCodes()
      .map((code) => ({ key: code, value: code, title: getCountryName(code, locale) }))
      .sort((first, second) => collator.compare(first.title, second.title));
  }, [locale]);
  return (
    <SearchPicker
      {...props}
      searchLabel={t('search.country')}
      searchOptions={(query) =>
        options.filter(({ key, title }) =>
          matchesSearchQuery(`${title} ${key} ${getCountryName(key, 'en')}`, query),
        )
      }
    />
  );
}
