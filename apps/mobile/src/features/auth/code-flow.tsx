import { CodeSignInRequestSchema, type AuthCodePurpose } from '@business-travel/domain/auth';
import { valibotResolver } from '@hookform/resolvers/valibot';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm, type UseFormHandleSubmit } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import {
  Button,
  FieldError,
  FormTextField,
  Header,
  IconTile,
  Screen,
  ScrollContent,
  spacing,
  Text,
  useAction,
  useToast,
  type IconComponent,
} from '../../ui';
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

interface StepProps {
  icon: IconComponent;
  title: string;
  message: string;
  onBack?: () => void;
  children: ReactNode;
}

function Step({ icon, title, message, onBack, children }: StepProps): ReactElement {
  return (
    <Screen>
      <Header onNavigate={onBack} />
      <ScrollContent>
        <View style={styles.introduction}>
          <IconTile icon={icon} tone="accent" />
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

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
  const { requestCode, requestSession, errorMessage } = useAuthRequests();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(CodeFormSchema),
    defaultValues: { code: '' },
  });
  const submitCode = useAction(() =>
    handleSubmit(({ code }) => requestSession(SESSION_PATHS[purpose], { ...details, code }))(),
  );
  const resendCode = useAction(async () => {
    if (await requestCode(details.email, purpose)) showToast({ kind: 'success', message: t('code.resent') });
  });
  return (
    <Step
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
    </Step>
  );
}

interface CodeFlowProps<TDetails extends Details> extends StepProps {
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
    <Step {...stepProps}>
      {children}
      <FieldError message={errorMessage} />
      <Button label={t('code.send')} state={sendCode.state} onPress={sendCode.runAction} />
    </Step>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
