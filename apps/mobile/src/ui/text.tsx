import { isRightToLeft, type Locale } from '@business-travel/domain/locales';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useLocale } from '../i18n';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

type FontWeight = '400' | '500' | '600' | '700';

const VARIANTS = {
  display: { fontSize: 32, lineHeight: 38, weight: '700', letterSpacing: -0.9 },
  heading: { fontSize: 28, lineHeight: 34, weight: '700', letterSpacing: -0.8 },
  title: { fontSize: 22, lineHeight: 28, weight: '700', letterSpacing: -0.5 },
  headline: { fontSize: 16, lineHeight: 22, weight: '600', letterSpacing: -0.2 },
  value: { fontSize: 16, lineHeight: 22, weight: '500', letterSpacing: -0.1 },
  body: { fontSize: 15, lineHeight: 20, weight: '400', letterSpacing: -0.1 },
  bodyStrong: { fontSize: 15, lineHeight: 20, weight: '600', letterSpacing: -0.2 },
  caption: { fontSize: 13, lineHeight: 18, weight: '400', letterSpacing: 0 },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: '600', letterSpacing: 0 },
  micro: { fontSize: 11, lineHeight: 14, weight: '600', letterSpacing: 0 },
} as const;
export type TextVariant = keyof typeof VARIANTS;

const INTER_FAMILIES: Record<FontWeight, string> = {
  '400': 'Inter_400Regular',
  '500': 'Inter_500Medium',
  '600': 'Inter_600SemiBold',
  '700': 'Inter_700Bold',
};
const SYSTEM_FONT_LOCALES: Locale[] = ['ja', 'ko', 'zh-Hans', 'ar'];

/** Body text grows to 200%. Headings grow less, as in the systems' own text styles. */
export const MAX_FONT_SCALES = { body: 2, title: 1.6, display: 1.3, bar: 1.3 };

export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'display' || variant === 'heading') return MAX_FONT_SCALES.display;
  return variant === 'title' ? MAX_FONT_SCALES.title : MAX_FONT_SCALES.body;
}

export function useFontStyle(variant: TextVariant): TextStyle {
  const locale = useLocale();
  const { fontSize, lineHeight, weight, letterSpacing } = VARIANTS[variant];
  if (SYSTEM_FONT_LOCALES.includes(locale)) {
    return {
      fontSize,
      lineHeight,
      fontWeight: weight,
      writingDirection: isRightToLeft(locale) ? 'rtl' : 'ltr',
    };
  }
  return { fontSize, lineHeight, letterSpacing, fontFamily: INTER_FAMILIES[weight] };
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For a value that was replaced or cancelled. */
  isStruckThrough?: boolean;
  /** For numbers in a column. */
  isTabular?: boolean;
  /** For text that a person or a provider wrote, whose language can differ from the app's. */
  hasOwnDirection?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isStruckThrough,
  isTabular,
  hasOwnDirection,
  style,
  ...props
}: TextProps): ReactElement {
  const fontStyle = useFontStyle(variant);
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        fontStyle,
        { color: colors[color] },
        styles.shrinkable,
        isCentered && styles.centered,
        isStruckThrough && styles.struckThrough,
        isTabular && styles.tabular,
        hasOwnDirection && styles.ownDirection,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  struckThrough: { textDecorationLine: 'line-through' },
  ownDirection: { writingDirection: 'auto' },
  tabular: { fontVariant: ['tabular-nums'] },
});
