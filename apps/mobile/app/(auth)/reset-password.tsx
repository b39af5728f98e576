import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ResetPasswordScreen } from '../../src/features/auth';

export default function ResetPasswordRoute(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <ResetPasswordScreen initialEmail={email} />;
}
