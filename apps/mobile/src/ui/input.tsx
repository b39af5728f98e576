import { isRightToLeft } from '@business-travel/domain/locales';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useLocale } from '../i18n';
import { getMaxFontScale, useFontStyle } from './text';
import { useTheme } from './theme';

interface InputProps extends TextInputProps {
  variant?: 'value' | 'title';
  ref?: Ref<TextInput>;
}

/** A text input without a frame. The frame around it shows the focus. */
export function Input({ variant = 'value', style, ...props }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // On iOS a line height moves the text of a single-line input off its baseline.
  const { lineHeight, ...fontStyle } = useFontStyle(variant);
  // Unlike `Text`, a `TextInput` does not mirror its alignment.
  const textAlign = isRightToLeft(useLocale()) ? 'right' : 'left';
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[styles.input, fontStyle, { minHeight: lineHeight, color: colors.text, textAlign }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
