import { MIN_PASSWORD_LENGTH, SignUpRequestSchema } from '@business-travel/domain/auth';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { createFormResolver, FormTextField } from '../../ui';
import { CodeFlow } from './code-flow';
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from './input-props';

const SignUpFormSchema = v.omit(SignUpRequestSchema, ['code', 'locale']);

export function SignUpScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation('auth');
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(SignUpFormSchema),
    defaultValues: { displayName: '', email: initialEmail, password: '' },
  });
  return (
    <CodeFlow
      purpose="sign_up"
      icon={UserPlus}
      title={t('createAccount')}
      message={t('signUpMessage')}
      handleSubmit={handleSubmit}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('fields.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField control={control} name="email" label={t('fields.email')} {...EMAIL_INPUT_PROPS} />
      <FormTextField
        control={control}
        name="password"
        label={t('fields.password')}
        placeholder={t('fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
    </CodeFlow>
  );
}
