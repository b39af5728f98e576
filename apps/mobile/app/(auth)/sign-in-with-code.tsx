import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CodeSignInScreen } from '../../src/features/auth';

export default function CodeSignInRoute(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <CodeSignInScreen initialEmail={email} />;
}
