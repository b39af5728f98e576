import { PasswordSignInRequestSchema } from '@business-travel/domain/auth';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Slot, useAppServices } from '../../services';
import {
  Banner,
  Button,
  ButtonRow,
  createFormResolver,
  createThemedStyles,
  DECORATIVE_ROUTE,
  FormTextField,
  Globe,
  spacing,
  Text,
  useAction,
  useIsLargeText,
  useTheme,
} from '../../ui';
import { EMAIL_INPUT_PROPS } from './input-props';
import { useAuthRequests } from './use-auth-requests';

const SUBMIT_BUTTON_CLEARANCE = 110;

function SignInHero(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.hero}>
      <Globe
        routes={[DECORATIVE_ROUTE]}
        insets={{ top: 50, bottom: useIsLargeText() ? 280 : 140, horizontal: 56 }}
        fadeColor={colors.background}
      />
      <Text role="heading" variant="display" style={styles.tagline}>
        {t('tagline')}
      </Text>
      <Text color="textSecondary">{t('subtitle')}</Text>
    </View>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { expiredEmail } = useStore(useAppServices().sessionManager.store);
  const { requestSession, errorMessage } = useAuthRequests();
  const { control, handleSubmit } = useForm({
    resolver: createFormResolver(PasswordSignInRequestSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const email = useWatch({ control, name: 'email' });
  const signIn = useAction(() =>
    handleSubmit((credentials) => requestSession('auth/sign-in', credentials))(),
  );

  function openRoute(pathname: string): void {
    router.push({ pathname, params: { email } });
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={SUBMIT_BUTTON_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.sm }]}
    >
      <SignInHero />
      <View style={styles.form}>
        {expiredEmail !== null && (
          <Banner icon={Info} title={t('sessionExpired.title')} message={t('sessionExpired.message')} />
        )}
        <FormTextField control={control} name="email" label={t('fields.email')} {...EMAIL_INPUT_PROPS} />
        <FormTextField
          control={control}
          name="password"
          label={t('fields.password')}
          error={errorMessage}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          returnKeyType="go"
          onSubmitEditing={signIn.runAction}
        />
        <Button label={t('signIn')} state={signIn.state} onPress={signIn.runAction} />
        <Slot name="signInOption" props={{ email }} />
        <View>
          <ButtonRow>
            <Button variant="link" label={t('forgotPassword')} onPress={() => openRoute('/reset-password')} />
            <Button variant="link" label={t('createAccount')} onPress={() => openRoute('/sign-up')} />
          </ButtonRow>
          <Button
            variant="link"
            label={t('codeSignIn.title')}
            onPress={() => openRoute('/sign-in-with-code')}
          />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    minHeight: 280,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: 20,
    paddingTop: 120,
  },
  tagline: { fontSize: 30 },
  form: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
