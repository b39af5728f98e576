import { SsoStartRequestSchema } from '@business-travel/domain/companies';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { reportUnexpectedError } from '../../expected-errors';
import { useLocale } from '../../i18n';
import { useAppServices, type SlotProps } from '../../services';
import { Button, createFormResolver, FormTextField, useAction } from '../../ui';
import { AuthStep, EMAIL_INPUT_PROPS } from '../auth';
import { signOnWithCompany } from './sign-on';
import { useRefusalMessage } from './use-refusal-message';

const SignOnFormSchema = v.pick(SsoStartRequestSchema, ['email']);

export function SignOnButton({ email }: SlotProps['signInOption']): ReactElement {
  const { t } = useTranslation('companies');
  return (
    <Button
      icon={Building}
      variant="secondary"
      label={t('signOn.action')}
      onPress={() => router.push({ pathname: '/company-sign-on', params: { email } })}
    />
  );
}

export function SignOnScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation(['companies', 'auth', 'common']);
  const services = useAppServices();
  const locale = useLocale();
  const getRefusalMessage = useRefusalMessage();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(SignOnFormSchema),
    defaultValues: { email: initialEmail },
  });
  const signOn = useAction(() =>
    handleSubmit(({ email }) => signOnWithCompany(services, email, locale))().catch((error: unknown) => {
      reportUnexpectedError(error);
      setError('root', { message: getRefusalMessage(error) });
    }),
  );

  return (
    <AuthStep icon={Building} title={t('signOn.title')} message={t('signOn.message')}>
      <FormTextField
        control={control}
        name="email"
        label={t('auth:fields.email')}
        error={formState.errors.root?.message}
        returnKeyType="go"
        onSubmitEditing={signOn.runAction}
        {...EMAIL_INPUT_PROPS}
      />
      <Button label={t('common:actions.continue')} state={signOn.state} onPress={signOn.runAction} />
    </AuthStep>
  );
}
