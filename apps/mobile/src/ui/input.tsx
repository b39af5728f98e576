import { isRightToLeft } from '@business-travel/domain/locales';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useLocale } from '../i18n';
import { useFontStyle } from './text';
import { useTheme } from './theme';

/** A text input without a frame. The frame around it shows the focus. */
export function Input({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const { colors, scheme } = useTheme();
  // On iOS a line height moves the text of a single-line input off its baseline.
  const { lineHeight, ...fontStyle } = useFontStyle('value');
  // Unlike `Text`, a `TextInput` does not mirror its alignment.
  const textAlign = isRightToLeft(useLocale()) ? 'right' : 'left';
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={scheme}
      {...props}
      style={[styles.input, fontStyle, { minHeight: lineHeight, color: colors.text, textAlign }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
