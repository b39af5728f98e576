import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionName, PermissionStatus } from '../ports/permissions';
import { reportError } from '../report-error';
import { useAdapters } from './contexts';

interface Permission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  /** Shows the system prompt, or opens the system settings when the permission is blocked. */
  requestPermission: () => Promise<void>;
}

/** The status is read again on return to the foreground, because the user can change it in the system settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    function refreshStatus(): void {
      permissions.getStatus(name).then(setStatus, reportError);
    }
    refreshStatus();
    const subscription = AppState.addEventListener('change', refreshStatus);
    return () => subscription.remove();
  }, [permissions, name]);

  async function requestPermission(): Promise<void> {
    if (status === 'blocked') await permissions.openSystemSettings();
    else setStatus(await permissions.requestPermission(name));
  }

  return { status, requestPermission };
}
