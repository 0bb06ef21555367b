import type { Haptics } from '../../src/services/system';

type FeedbackKind = Parameters<Haptics['playFeedback']>[0];

export interface FakeHaptics extends Haptics {
  /** Oldest first. */
  playedKinds: FeedbackKind[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: FeedbackKind[] = [];
  return { playedKinds, playFeedback: (kind) => void playedKinds.push(kind) };
}
