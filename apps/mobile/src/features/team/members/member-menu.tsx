import type { Member } from '@business-travel/domain/companies';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuItem, MenuSheet, navigateBack, useAction, useConfirmation } from '../../../ui';
import { useTeamRequest } from '../team-queries';

export function MemberMenu({ member: { userId, displayName, isManager } }: { member: Member }): ReactElement {
  const { t } = useTranslation(['companies', 'common']);
  const sendRequest = useTeamRequest();
  const requestConfirmation = useConfirmation();
  const [isOpen, setIsOpen] = useState(false);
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
    <>
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={t('common:actions.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet title={displayName} onClose={() => setIsOpen(false)}>
          <MenuItem icon={ShieldUser} label={roleLabel} onPress={changeRole.runAction} />
          <MenuItem
            icon={UserMinus}
            tone="danger"
            label={t('member.remove')}
            onPress={removeMember.runAction}
          />
        </MenuSheet>
      )}
    </>
  );
}
