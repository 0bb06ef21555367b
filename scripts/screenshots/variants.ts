/** The browser has no on-screen keyboard, so `keyboard` shows the height that one leaves. */
export const VARIANTS: Record<string, { width: number; height: number; textScale: number }> = {
  standard: { width: 390, height: 844, textScale: 1 },
  narrow: { width: 320, height: 568, textScale: 1 },
  'large-text': { width: 390, height: 844, textScale: 2 },
  keyboard: { width: 390, height: 508, textScale: 1 },
};

// One state of each screen is repeated in the other variants.
const STATES_WITH_FIELDS = [
  'ai-chat-draft',
  'ai-settings-accepted',
  'members-add',
  'paste-error',
  'project-editor-first',
  'run-again-usual',
  'step-comments',
  'step-editor-new',
];
const STATES_WITHOUT_FIELDS = [
  'board-handoff',
  'file-viewer-photo',
  'files-typical',
  'flow-typical',
  'history-insights',
  'history-records',
  'map-typical',
  'my-steps-typical',
  'projects-typical',
  'restore-mixed',
  'settings-privacy',
  'timeline-typical',
];

export function getDefaultVariantNames(stateName: string): string[] {
  if (STATES_WITH_FIELDS.includes(stateName)) return Object.keys(VARIANTS);
  if (STATES_WITHOUT_FIELDS.includes(stateName)) return ['standard', 'narrow', 'large-text'];
  return ['standard'];
}
