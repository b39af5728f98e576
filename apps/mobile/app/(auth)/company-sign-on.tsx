import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SignOnScreen } from '../../src/features/companies';

export default function SignOnRoute(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <SignOnScreen initialEmail={email} />;
}
