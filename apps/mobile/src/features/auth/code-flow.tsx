import { CodeSignInRequestSchema, type AuthCodePurpose } from '@business-travel/domain/auth';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm, useWatch, type UseFormHandleSubmit } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import {
  Button,
  createFormResolver,
  FieldError,
  FormTextField,
  useAction,
  useAndroidBackButton,
  useToast,
} from '../../ui';
import { AuthStep, type AuthStepProps } from './auth-step';
import { useAuthRequests } from './use-auth-requests';

interface Details {
  email: string;
}

const CodeFormSchema = v.pick(CodeSignInRequestSchema, ['code']);

const SESSION_PATHS: Record<AuthCodePurpose, string> = {
  sign_up: 'auth/sign-up',
  sign_in: 'auth/sign-in-with-code',
  password_reset: 'auth/reset-password',
};

function CodeStep({
  purpose,
  details,
  onBack,
}: {
  purpose: AuthCodePurpose;
  details: Details;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const showToast = useToast();
  useAndroidBackButton(true, onBack);
  const { requestCode, requestSession, errorMessage } = useAuthRequests();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(CodeFormSchema),
    defaultValues: { code: '' },
  });
  const submitCode = useAction(() =>
    handleSubmit(({ code }) => requestSession(SESSION_PATHS[purpose], { ...details, code }))(),
  );
  // A number pad has no return key, and autofill enters the whole code at once.
  const code = useWatch({ control, name: 'code' });
  const submitCompleteCode = useEffectEvent(submitCode.runAction);
  useEffect(() => {
    if (v.is(CodeFormSchema, { code })) submitCompleteCode();
  }, [code]);

  const resendCode = useAction(async () => {
    if (await requestCode(details.email, purpose)) showToast({ kind: 'success', message: t('code.resent') });
  });
  return (
    <AuthStep
      icon={MailCheck}
      title={t('code.title')}
      message={t(purpose === 'sign_up' ? 'code.sent' : 'code.sentIfRegistered', { email: details.email })}
      onBack={onBack}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('fields.code')}
        error={errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitCode.runAction}
      />
      <Button label={t('common:actions.continue')} state={submitCode.state} onPress={submitCode.runAction} />
      <Button
        variant="link"
        label={t('code.resend')}
        state={resendCode.state}
        onPress={resendCode.runAction}
      />
    </AuthStep>
  );
}

interface CodeFlowProps<TDetails extends Details> extends AuthStepProps {
  purpose: AuthCodePurpose;
  /** Validates the fields in `children`. */
  handleSubmit: UseFormHandleSubmit<TDetails>;
}

/** Collects details, e-mails a code, and sends both to the route for `purpose`. */
export function CodeFlow<TDetails extends Details>({
  purpose,
  handleSubmit,
  children,
  ...stepProps
}: CodeFlowProps<TDetails>): ReactElement {
  const { t } = useTranslation('auth');
  const { requestCode, errorMessage } = useAuthRequests();
  const [details, setDetails] = useState<TDetails | null>(null);
  const sendCode = useAction(
    handleSubmit(async (validDetails) => {
      if (await requestCode(validDetails.email, purpose)) setDetails(validDetails);
    }),
  );

  if (details) return <CodeStep purpose={purpose} details={details} onBack={() => setDetails(null)} />;
  return (
    <AuthStep {...stepProps}>
      {children}
      <FieldError message={errorMessage} />
      <Button label={t('code.send')} state={sendCode.state} onPress={sendCode.runAction} />
    </AuthStep>
  );
}
