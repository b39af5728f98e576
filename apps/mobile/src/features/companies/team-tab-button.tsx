import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser, type SlotProps } from '../../services';
import { MainTabButton } from '../../ui';

export function TeamTabButton(props: SlotProps['mainTab']): ReactNode {
  const { t } = useTranslation('companies');
  const { isManager } = useCurrentUser().account;
  return isManager && <MainTabButton {...props} routeName="team" icon={Users} label={t('team')} />;
}
