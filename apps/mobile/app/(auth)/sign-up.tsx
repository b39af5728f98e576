import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SignUpScreen } from '../../src/features/auth';

export default function SignUpRoute(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <SignUpScreen initialEmail={email} />;
}
