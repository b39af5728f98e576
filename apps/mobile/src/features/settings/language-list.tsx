import { LOCALES, type Locale } from '@business-travel/domain/locales';
import type { ReactElement } from 'react';
import { LANGUAGE_NAMES, useLocale } from '../../i18n';
import { ChoiceList } from '../../ui';

export function LanguageList({ onSelect }: { onSelect: (locale: Locale) => void }): ReactElement {
  return (
    <ChoiceList
      values={LOCALES}
      selectedValue={useLocale()}
      getLabel={(locale) => LANGUAGE_NAMES[locale]}
      onSelect={onSelect}
    />
  );
}
