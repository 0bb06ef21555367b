import { useEffect, useState } from 'react';
import { useServices } from '../../components/hooks/useServices';
import type { PermissionName, PermissionStatus } from '../../services/permissions';

export interface PermissionControl {
  /** Null until it has been read. */
  status: PermissionStatus | null;
  /** Shows the system prompt if there still is one, and the system settings otherwise. */
  changePermission(): Promise<void>;
}

/** Tracks a permission, which can change in the system settings while the app is away. */
export function usePermission(name: PermissionName): PermissionControl {
  const { permissions, lifecycle } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const refreshStatus = () => void permissions.getStatus(name).then(setStatus);
    refreshStatus();
    return lifecycle.subscribeToState((state) => {
      if (state === 'foreground') refreshStatus();
    });
  }, [lifecycle, name, permissions]);

  async function changePermission(): Promise<void> {
    if (status === 'undetermined') setStatus(await permissions.requestPermission(name));
    else await permissions.openSystemSettings();
  }

  return { status, changePermission };
}
