import { CodeSignInRequestSchema } from '@business-travel/domain/auth';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { createFormResolver, FormTextField } from '../../ui';
import { CodeFlow } from './code-flow';
import { EMAIL_INPUT_PROPS } from './input-props';

const EmailFormSchema = v.omit(CodeSignInRequestSchema, ['code']);

export function CodeSignInScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation('auth');
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(EmailFormSchema),
    defaultValues: { email: initialEmail },
  });
  return (
    <CodeFlow
      purpose="sign_in"
      icon={Mail}
      title={t('codeSignIn.title')}
      message={t('codeSignIn.message')}
      handleSubmit={handleSubmit}
    >
      <FormTextField control={control} name="email" label={t('fields.email')} {...EMAIL_INPUT_PROPS} />
    </CodeFlow>
  );
}
