import type { Step } from '../model/project';

/** One proposed step. An undefined field was omitted: a kept step retains it, a new one defaults it. */
export interface StepDraft {
  /** The key by which `after` entries of the same draft refer to this step. */
  id?: string;
  title: string;
  kind?: Step['kind'];
  /** A member's name; null is unassigned. */
  assignee?: string | null;
  /** Not yet clamped to the estimate limits. */
  estHours?: number;
  /** Unresolved predecessor references. When omitted, a new step follows the previous one. */
  after?: string[];
  notes?: string;
  /** The 1-based row of the source text, for error messages. Defaults to the step's position. */
  sourceRow?: number;
}

/** A step list or an AI reply, after parsing and before validation. */
export interface Draft {
  steps: StepDraft[];
  /**
   * The ids under which the AI was shown the stored steps, mapped to `Step.id`. A draft step with
   * such an id keeps that stored step. A pasted list has none.
   */
  storedStepIdsByDraftId?: ReadonlyMap<string, string>;
  /** Text for the user about the parts of the source that the parser left out. */
  warnings?: string[];
}

export type ApplyMode = 'replace' | 'append';
