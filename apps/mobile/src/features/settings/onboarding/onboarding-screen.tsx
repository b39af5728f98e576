import type { Profile } from '@business-travel/domain/accounts';
import { findAirport } from '@business-travel/reference-data/airports';
import { findCountryCurrency } from '@business-travel/reference-data/countries';
import { getLocales } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentUser, useUpdateProfile } from '../../../services';
import {
  BackButton,
  createThemedStyles,
  MIN_TARGET_SIZE,
  radius,
  Screen,
  spacing,
  useAction,
  useAndroidBackButton,
} from '../../../ui';
import { PERMISSION_NAMES } from '../permission-rows';
import { HomeAirportStep, LanguageStep, PermissionStep } from './steps';

const STEPS = ['language', 'homeAirport', ...PERMISSION_NAMES] as const;

/** The currency and units of the home airport's country, or else of the device's region. */
function getRegionalDefaults({
  homeAirport,
  homeCurrency,
}: Profile): Pick<Profile, 'homeCurrency' | 'units'> {
  const countryCode = findAirport(homeAirport ?? '')?.city.countryCode ?? getLocales()[0].regionCode ?? '';
  return {
    homeCurrency: findCountryCurrency(countryCode) ?? homeCurrency,
    units: countryCode === 'US' ? 'imperial' : 'metric',
  };
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { profile } = useCurrentUser();
  const saveProfile = useAction(useUpdateProfile()).runAction;
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 'language';
  useAndroidBackButton(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  function advanceStep(): void {
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else saveProfile({ ...getRegionalDefaults(profile), isOnboarded: true });
  }

  function renderStep(): ReactElement {
    if (step === 'language') return <LanguageStep onContinue={advanceStep} />;
    if (step === 'homeAirport') return <HomeAirportStep onContinue={advanceStep} />;
    return <PermissionStep key={step} name={step} onContinue={advanceStep} />;
  }

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.side}>
          {stepIndex > 0 && <BackButton onPress={() => setStepIndex(stepIndex - 1)} />}
        </View>
        <View
          accessible
          role="img"
          aria-label={t('onboarding.progress', { step: stepIndex + 1, total: STEPS.length })}
          style={styles.progress}
        >
          {STEPS.map((name, index) => (
            <View key={name} style={[styles.progressSegment, index <= stepIndex && styles.reachedSegment]} />
          ))}
        </View>
        <View style={styles.side} />
      </View>
      {renderStep()}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  side: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  progress: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  progressSegment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
}));
