import { MIN_PASSWORD_LENGTH, PasswordResetRequestSchema } from '@business-travel/domain/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { createFormResolver, FormTextField } from '../../ui';
import { CodeFlow } from './code-flow';
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from './input-props';

const ResetFormSchema = v.omit(PasswordResetRequestSchema, ['code']);

export function ResetPasswordScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation('auth');
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(ResetFormSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  return (
    <CodeFlow
      purpose="password_reset"
      icon={KeyRound}
      title={t('reset.title')}
      message={t('reset.message')}
      handleSubmit={handleSubmit}
    >
      <FormTextField control={control} name="email" label={t('fields.email')} {...EMAIL_INPUT_PROPS} />
      <FormTextField
        control={control}
        name="password"
        label={t('fields.newPassword')}
        placeholder={t('fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
        {...NEW_PASSWORD_INPUT_PROPS}
      />
    </CodeFlow>
  );
}
