import { formatDuration } from '../format/quantities';
import { MAX_EST_HOURS, MAX_LENGTH, MIN_EST_HOURS } from '../limits';
import { createStep } from '../model/factories';
import type { Step } from '../model/project';
import type { FieldErrors } from '../result';
import { DEFAULT_EST_HOURS } from '../steps/stepInput';
import { collapseWhitespace, truncateText } from '../text';
import type { StepDraft } from './types';

/** A value to store and, when it is not what the draft said, text that tells the user so. */
interface Adjusted<Value> {
  value: Value;
  adjustment?: string;
}

/** The stored step that a draft step keeps. */
interface KeptStep {
  step: Step;
  assigneeName: string | null;
  lockedFields: FieldErrors<'kind' | 'estHours'>;
}

function clampText(text: string, maxLength: number, label: string): Adjusted<string> {
  const value = truncateText(text, maxLength).trimEnd();
  return value === text
    ? { value }
    : { value, adjustment: `${label} cut to ${maxLength} characters` };
}

function planEstimate(estHours: number | undefined, kept?: KeptStep): Adjusted<number> {
  if (kept && (estHours === undefined || estHours === kept.step.estHours)) {
    return { value: kept.step.estHours };
  }
  if (kept?.lockedFields.estHours) {
    return { value: kept.step.estHours, adjustment: 'Already done, so its estimate stays' };
  }
  if (estHours === undefined || Number.isNaN(estHours)) {
    return {
      value: DEFAULT_EST_HOURS,
      adjustment: `No estimate, so ${formatDuration(DEFAULT_EST_HOURS)}`,
    };
  }
  if (estHours < MIN_EST_HOURS) {
    return {
      value: MIN_EST_HOURS,
      adjustment: `Raised to the minimum, ${formatDuration(MIN_EST_HOURS)}`,
    };
  }
  if (estHours > MAX_EST_HOURS) {
    return {
      value: MAX_EST_HOURS,
      adjustment: `Lowered to the maximum, ${formatDuration(MAX_EST_HOURS)}`,
    };
  }
  return { value: estHours };
}

function planKind(kind: Step['kind'] | undefined, kept?: KeptStep): Adjusted<Step['kind']> {
  const value = kind ?? kept?.step.kind ?? 'work';
  if (!kept?.lockedFields.kind || value === kept.step.kind) return { value };
  const adjustment = `Work has begun, so it ${value === 'delay' ? 'can’t become' : 'stays'} a wait`;
  return { value: kept.step.kind, adjustment };
}

function planAssigneeName(
  name: string | null | undefined,
  kind: Step['kind'],
): Adjusted<string | null> {
  const singleLineName = collapseWhitespace(name ?? '');
  if (singleLineName === '') return { value: null };
  if (kind === 'delay') return { value: null, adjustment: 'A wait has no assignee' };
  return clampText(singleLineName, MAX_LENGTH.memberName, 'Name');
}

/** Defaults and clamps one step's own fields. Its links and `assigneeId` are left to the caller. */
export function planStepFields(stepDraft: StepDraft, stepId: string, kept?: KeptStep) {
  const title = clampText(collapseWhitespace(stepDraft.title), MAX_LENGTH.stepTitle, 'Title');
  const notes = clampText(
    stepDraft.notes?.trim() ?? kept?.step.notes ?? '',
    MAX_LENGTH.stepNotes,
    'Notes',
  );
  const estimate = planEstimate(stepDraft.estHours, kept);
  const kind = planKind(stepDraft.kind, kept);
  const assigneeName = planAssigneeName(
    stepDraft.assignee === undefined ? kept?.assigneeName : stepDraft.assignee,
    kind.value,
  );

  return {
    step: createStep({
      ...kept?.step,
      id: stepId,
      title: title.value,
      notes: notes.value,
      estHours: estimate.value,
      kind: kind.value,
    }),
    assigneeName: assigneeName.value,
    adjustments: [title, estimate, kind, assigneeName, notes].flatMap(
      ({ adjustment }) => adjustment ?? [],
    ),
  };
}
