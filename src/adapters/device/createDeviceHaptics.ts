import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../../services/system';

const FEEDBACK_TYPES = { selection: 'selection', success: 'notificationSuccess' } as const;

export function createDeviceHaptics(): Haptics {
  return { playFeedback: (kind) => trigger(FEEDBACK_TYPES[kind]) };
}
