import type { PermissionName, Permissions, PermissionStatus } from '../../src/services/permissions';

export interface FakePermissions extends Permissions {
  /** The system prompts that were shown, in order. */
  prompts: PermissionName[];
  getSettingsOpenCount(): number;
  /** Simulates a change in the system settings. */
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** The user refuses the prompt for `name` instead of allowing it. */
  refusePrompt(name: PermissionName): void;
}

export function createFakePermissions(
  initialStatuses: Partial<Record<PermissionName, PermissionStatus>> = {},
): FakePermissions {
  const statuses = { ...initialStatuses };
  const refusedNames = new Set<PermissionName>();
  const prompts: PermissionName[] = [];
  let settingsOpenCount = 0;

  const readStatus = (name: PermissionName) => statuses[name] ?? 'undetermined';

  return {
    getStatus: async (name) => readStatus(name),
    async requestPermission(name) {
      if (readStatus(name) === 'undetermined') {
        prompts.push(name);
        statuses[name] = refusedNames.has(name) ? 'denied' : 'granted';
      }
      return readStatus(name);
    },
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
    prompts,
    getSettingsOpenCount: () => settingsOpenCount,
    setStatus(name, status) {
      statuses[name] = status;
    },
    refusePrompt: (name) => void refusedNames.add(name),
  };
}
