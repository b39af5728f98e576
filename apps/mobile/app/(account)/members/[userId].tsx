import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MemberScreen } from '../../../src/features/team';

export default function MemberRoute(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <MemberScreen userId={userId} />;
}
