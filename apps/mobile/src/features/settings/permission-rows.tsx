import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../../ports/permissions';
import { useAdapters, usePermission } from '../../services';
import { IconTile, ListCard, ListRow, useAction, type IconComponent } from '../../ui';

export const PERMISSION_NAMES: PermissionName[] = ['location', 'notifications', 'camera'];
export const PERMISSION_ICONS: Record<PermissionName, IconComponent> = {
  location: MapPin,
  notifications: Bell,
  camera: Camera,
};

function PermissionRow({ name }: { name: PermissionName }): ReactElement {
  const { t } = useTranslation('settings');
  const { permissions } = useAdapters();
  const { status, requestPermission } = usePermission(name);
  const changePermission = useAction(() =>
    status === 'granted' ? permissions.openSystemSettings() : requestPermission(),
  );
  return (
    <ListRow
      leading={
        <IconTile icon={PERMISSION_ICONS[name]} tone={status === 'granted' ? 'success' : 'textSecondary'} />
      }
      title={t(`permissions.${name}.name`)}
      subtitle={t(`permissionStatus.${status ?? 'requestable'}`)}
      onPress={changePermission.runAction}
    />
  );
}

export function PermissionRows(): ReactElement {
  return (
    <ListCard>
      {PERMISSION_NAMES.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </ListCard>
  );
}
