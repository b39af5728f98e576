import type { Member } from '@business-travel/domain/companies';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuButton, MenuItem, navigateBack, useAction, useConfirmation } from '../../../ui';
import { useTeamRequest } from '../team-queries';

export function MemberMenu({ member: { userId, displayName, isManager } }: { member: Member }): ReactElement {
  const { t } = useTranslation('companies');
  const sendRequest = useTeamRequest();
  const requestConfirmation = useConfirmation();

  const path = `company/members/${userId}`;
  const roleLabel = t(isManager ? 'member.demote' : 'member.promote');

  const changeRole = useAction(async () => {
    if (
      await requestConfirmation({
        title: displayName,
        message: t('member.roleMessage'),
        confirmLabel: roleLabel,
      })
    ) {
      await sendRequest(path, { method: 'patch', json: { isManager: !isManager } });
    }
  });
  const removeMember = useAction(async () => {
    const confirmation = {
      title: displayName,
      message: t('member.removeMessage'),
      confirmLabel: t('member.remove'),
    };
    if (!(await requestConfirmation({ ...confirmation, isDestructive: true }))) return;
    await sendRequest(path, { method: 'delete' });
    navigateBack();
  });

  return (
    <MenuButton title={displayName}>
      <MenuItem icon={ShieldUser} label={roleLabel} onPress={changeRole.runAction} />
      <MenuItem icon={UserMinus} tone="danger" label={t('member.remove')} onPress={removeMember.runAction} />
    </MenuButton>
  );
}
