import type { Member } from '@business-travel/domain/companies';
import type { ReactElement } from 'react';
import { Avatar, ListRow } from '../../../ui';

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={member.email}
      onPress={onPress}
    />
  );
}
