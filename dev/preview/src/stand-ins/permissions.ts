import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '@business-travel/mobile/src/ports/permissions';
import type { SecureStorage } from '@business-travel/mobile/src/ports/secure-storage';

/** Grants every request, unless the key `permission:<name>` holds `blocked`. */
export function createStoredPermissions(storage: SecureStorage): Permissions {
  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    const status = await storage.getItem(`permission:${name}`);
    return status === 'granted' || status === 'blocked' ? status : 'requestable';
  }

  return {
    getStatus,
    async requestPermission(name) {
      if ((await getStatus(name)) === 'requestable') await storage.setItem(`permission:${name}`, 'granted');
      return getStatus(name);
    },
    openSystemSettings: () => Promise.resolve(),
  };
}
