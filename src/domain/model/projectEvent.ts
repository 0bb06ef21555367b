/** What a project change means, for listeners that cannot infer it from the new document. */
export type ProjectEvent =
  | { type: 'stepStarted'; stepId: string }
  | { type: 'stepFinished'; stepId: string }
  | { type: 'reworkRequested'; stepId: string }
  /** The new comment is the last of `project.comments`. */
  | { type: 'commentAdded' };
