import { LOCALES, type Locale } from '@business-travel/domain/locales';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGE_NAMES, useLocale } from '../../i18n';
import { createThemedStyles, Icon, radius, spacing, Text, Touchable, useIsLargeText } from '../../ui';

export function LanguageGrid({ onSelect }: { onSelect: (locale: Locale) => void }): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const selectedLocale = useLocale();

  return (
    <View role="radiogroup" aria-label={t('language')} style={styles.grid}>
      {LOCALES.map((locale) => {
        const isSelected = locale === selectedLocale;
        return (
          <Touchable
            key={locale}
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage={locale}
            onPress={() => onSelect(locale)}
            style={[styles.option, isLargeText && styles.wideOption, isSelected && styles.selectedOption]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
              {LANGUAGE_NAMES[locale]}
            </Text>
            {isSelected && <Icon icon={Check} color="accent" size={18} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  wideOption: { flexBasis: '100%' },
  selectedOption: { borderColor: colors.accent },
}));
