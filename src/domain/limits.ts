export const MAX_STEP_COUNT = 500;
export const MAX_MEMBER_COUNT = 100;
export const MAX_STEP_LIST_BYTES = 1_000_000;
export const MAX_FILE_BYTES = 500_000_000;

export const MIN_EST_HOURS = 0.25;
export const MAX_EST_HOURS = 999;

/** Text limits, in grapheme clusters. */
export const MAX_LENGTH = {
  projectName: 60,
  projectDescription: 500,
  memberName: 40,
  stepTitle: 80,
  stepNotes: 2000,
  comment: 1000,
} as const;

export const STEP_LIMIT_MESSAGE = `A project can have up to ${MAX_STEP_COUNT} steps.`;
export const MEMBER_LIMIT_MESSAGE = `A project can have up to ${MAX_MEMBER_COUNT} members.`;
