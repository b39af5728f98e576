import { useState, type ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import * as v from 'valibot';
import { UserFacingError } from '../../../expected-errors';
import { Button, Sheet, Text, TextField, useInlineAction, useValidationMessage } from '../../../ui';

interface PromptSheetProps<TValue> {
  title: string;
  message: string;
  label: string;
  submitLabel: string;
  initialText?: string;
  inputProps: TextInputProps;
  schema: v.GenericSchema<string, TValue>;
  onSubmit: (value: TValue) => Promise<void>;
  onClose: () => void;
}

/** A sheet with one text field. It closes once `onSubmit` has succeeded. */
export function PromptSheet<TValue>({
  title,
  message,
  label,
  submitLabel,
  initialText = '',
  inputProps,
  schema,
  onSubmit,
  onClose,
}: PromptSheetProps<TValue>): ReactElement {
  const getValidationMessage = useValidationMessage();
  const { runAction, state, errorMessage } = useInlineAction();
  const [text, setText] = useState(initialText);

  function submitText(): void {
    runAction(async () => {
      const result = v.safeParse(schema, text);
      if (!result.success) throw new UserFacingError(getValidationMessage(result.issues[0].message));
      await onSubmit(result.output);
      onClose();
    });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <TextField
        {...inputProps}
        label={label}
        value={text}
        error={errorMessage}
        onChangeText={setText}
        onSubmitEditing={submitText}
        autoFocus
      />
      <Button label={submitLabel} state={state} onPress={submitText} />
    </Sheet>
  );
}
