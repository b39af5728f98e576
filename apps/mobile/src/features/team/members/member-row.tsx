import type { Member } from '@business-travel/domain/companies';
import { Avatar, type ListRowProps } from '../../../ui';

export function getMemberRowProps({ displayName, email }: Member): ListRowProps {
  return { leading: <Avatar name={displayName} />, title: displayName, subtitle: email };
}
