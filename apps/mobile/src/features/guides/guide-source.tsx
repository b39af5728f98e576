import type { Guide } from '@business-travel/domain/guides';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, useLocale } from '../../i18n';
import { Button, ButtonRow, Chip, ChipRow, Text, useOpenUrl } from '../../ui';

const SOURCE_NAME = 'Wikivoyage';
const LICENSE = { name: 'CC BY-SA 4.0', url: 'https://creativecommons.org/licenses/by-sa/4.0/' };

/** Renders nothing when the guide is in the user's language. */
export function LanguageLabel({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation('guides');
  if (useLocale() === guide.language) return null;
  return (
    <ChipRow>
      <Chip icon={Languages} label={t('untranslated', { language: LANGUAGE_NAMES[guide.language] })} />
    </ChipRow>
  );
}

export function Attribution({ guide: { sourceUrl } }: { guide: Guide }): ReactElement {
  const { t } = useTranslation('guides');
  const openUrl = useOpenUrl();
  return (
    <>
      <Text variant="caption" color="textSecondary" isCentered>
        {t(sourceUrl === null ? 'source.bundled' : 'source.wikivoyage')}
      </Text>
      {sourceUrl !== null && (
        <ButtonRow>
          <Button variant="link" size="compact" label={SOURCE_NAME} onPress={() => openUrl(sourceUrl)} />
          <Button variant="link" size="compact" label={LICENSE.name} onPress={() => openUrl(LICENSE.url)} />
        </ButtonRow>
      )}
    </>
  );
}
