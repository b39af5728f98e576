import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { FieldError, useFieldStyles, useValidationMessage } from './field';
import { IconButton } from './icon-button';
import { Input } from './input';
import { Text } from './text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** A message to show under the field, or `true` when a `FieldRow` shows it. */
  error?: string | boolean;
}

export function TextField({ label, error, secureTextEntry, ...inputProps }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={fieldStyles.container}>
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focusedFrame,
          Boolean(error) && fieldStyles.invalidFrame,
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.content}
        >
          <Text aria-hidden variant="caption" color="textSecondary">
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
        </Pressable>
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            variant="plain"
            accessibilityLabel={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {typeof error === 'string' && <FieldError message={error} />}
    </View>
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
  content: { flex: 1, paddingHorizontal: 15, paddingVertical: 10 },
  multiline: { minHeight: 88, maxHeight: 220, textAlignVertical: 'top' },
});
