import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { FieldFrame, useValidationMessage } from './field';
import { IconButton } from './icon-button';
import { Input } from './input';
import { Text } from './text';
import { spacing } from './tokens';
import { useIsLargeText } from './use-is-large-text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** `title` is for the field that names the form's record. */
  variant?: 'value' | 'title';
  leading?: ReactNode;
  /** A message to show under the field, or `true` when a `FieldRow` shows it. */
  error?: string | boolean;
}

export function TextField({
  label,
  leading,
  error,
  secureTextEntry,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();

  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // The label of an empty field stands where its text will be, and moves up to make room for it.
  const isLabelInline = !useIsLargeText() && !isFocused && !inputProps.value && !inputProps.placeholder;

  return (
    <FieldFrame error={error} isFocused={isFocused}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.content}
      >
        {leading}
        <View style={styles.text}>
          <Text
            aria-hidden
            variant={isLabelInline ? 'body' : 'caption'}
            color="textSecondary"
            style={isLabelInline && styles.inlineLabel}
          >
            {label}
          </Text>
          <Input
            {...inputProps}
            ref={inputRef}
            aria-label={label}
            secureTextEntry={secureTextEntry && !isRevealed}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={inputProps.multiline && styles.multiline}
          />
        </View>
      </Pressable>
      {secureTextEntry && (
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          variant="plain"
          accessibilityLabel={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

interface FormTextFieldProps<TValues extends FieldValues, TOutput> extends TextFieldProps {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
}

/** A `TextField` bound to a react-hook-form field, with its validation message. */
export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  error,
  ...props
}: FormTextFieldProps<TValues, TOutput>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const getValidationMessage = useValidationMessage();
  return (
    <TextField
      {...props}
      value={field.value}
      onChangeText={field.onChange}
      error={getValidationMessage(fieldState.error?.message) ?? error}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 15,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  inlineLabel: { top: 11, marginBottom: -2 },
  multiline: { minHeight: 88, maxHeight: 220, textAlignVertical: 'top' },
});
