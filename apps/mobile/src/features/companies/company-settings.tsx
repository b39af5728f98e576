import Building from 'lucide-react-native/icons/building';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices, useCurrentUser, useLocalQuery } from '../../services';
import {
  IconTile,
  ListCard,
  ListRow,
  MenuItem,
  MenuSheet,
  SectionHeader,
  useAction,
  useConfirmation,
} from '../../ui';
import { membershipQuery } from './queries';
import { useThrowRefusal } from './use-refusal-message';

export function CompanySettings(): ReactNode {
  const { t } = useTranslation('companies');
  const { api, syncEngine } = useAccountServices();
  const role = t(useCurrentUser().account.isManager ? 'roles.manager' : 'roles.traveller');
  const membership = useLocalQuery(membershipQuery).data;
  const requestConfirmation = useConfirmation();
  const throwRefusal = useThrowRefusal();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const leaveCompany = useAction(async () => {
    const label = t('leave.action');
    if (
      !(await requestConfirmation({
        title: label,
        message: t('leave.message'),
        confirmLabel: label,
        isDestructive: true,
      }))
    )
      return;
    await api.sendRequest('membership', { method: 'delete' }).catch(throwRefusal);
    await syncEngine.requestSync();
  });

  if (!membership) return null;
  return (
    <>
      <SectionHeader title={t('company')} />
      <ListCard>
        <ListRow
          leading={<IconTile icon={Building} tone="accent" />}
          title={membership.companyName}
          subtitle={role}
          onPress={() => setIsMenuOpen(true)}
        />
      </ListCard>
      {isMenuOpen && (
        <MenuSheet title={membership.companyName} onClose={() => setIsMenuOpen(false)}>
          <ListRow title={role} subtitle={t('visibility')} />
          <MenuItem
            icon={DoorOpen}
            tone="danger"
            label={t('leave.action')}
            onPress={leaveCompany.runAction}
          />
        </MenuSheet>
      )}
    </>
  );
}
