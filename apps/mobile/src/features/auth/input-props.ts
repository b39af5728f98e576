import { MIN_PASSWORD_LENGTH } from '@business-travel/domain/auth';
import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoComplete: 'new-password',
  autoCapitalize: 'none',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
} satisfies TextInputProps;
