import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { findCurrentRecord, findStep, isRecordLate } from '../../domain/model/lookups';
import type { Project } from '../../domain/model/project';
import type { ProjectEvent } from '../../domain/model/projectEvent';
import { describeHandoff } from '../../domain/steps/handoff';
import { finishStep, reopenStep, startStep } from '../../domain/steps/transitions';
import type { ProjectChange } from '../../store/projectThunks';
import { DOUBLE_TAP_MS } from '../../ui/theme';
import { useUndoToast, useUpdateByProjectId } from '../hooks/useProjectUpdate';
import { useServices } from '../hooks/useServices';
import { StepAvatar } from '../MemberAvatar';
import { LateReasonSheet } from './LateReasonSheet';

const TRANSITIONS = { start: startStep, finish: finishStep, reopen: reopenStep };
const EVENT_TYPES = { start: 'stepStarted', finish: 'stepFinished', reopen: null } as const;

export type StepAction = keyof typeof TRANSITIONS;
export type RunStepAction = (action: StepAction, projectId: string, stepId: string) => void;

export interface StepTransition {
  action: StepAction;
  stepId: string;
}

function getToastContent(action: StepAction, { previous, current }: ProjectChange, stepId: string) {
  const step = findStep(current, stepId);
  if (action !== 'finish') {
    return { message: `${action === 'start' ? 'Started' : 'Reopened'} ${step?.title}` };
  }
  const { message, unblockedSteps } = describeHandoff(previous, current, stepId, current.updatedAt);
  const [nextStep] = unblockedSteps;
  return {
    message,
    leading: nextStep && <StepAvatar project={current} step={nextStep} size="medium" />,
  };
}

function findLateRecordIds(project: Project, stepId: string) {
  const record = findCurrentRecord(project, stepId);
  return record && isRecordLate(record) ? { projectId: project.id, recordId: record.id } : null;
}

/**
 * Start, Finish and Reopen, with their toast, haptic and late-reason prompt. For the length of a
 * double tap after each, `activeTransition` is set and further actions are ignored, because by then
 * another row or another button is under the finger. The caller renders `lateReasonPrompt`.
 */
export function useStepActions() {
  const { haptics } = useServices();
  const applyUpdate = useUpdateByProjectId();
  const showUndoToast = useUndoToast();
  const [activeTransition, setActiveTransition] = useState<StepTransition | null>(null);
  const [lateRecordIds, setLateRecordIds] = useState<ReturnType<typeof findLateRecordIds>>(null);
  const lockTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(lockTimer.current), []);

  const runStepAction = useCallback<RunStepAction>(
    (action, projectId, stepId) => {
      if (lockTimer.current !== undefined) return;
      const eventType = EVENT_TYPES[action];
      const event: ProjectEvent | undefined = eventType ? { type: eventType, stepId } : undefined;
      const change = applyUpdate(
        projectId,
        (project, context) => TRANSITIONS[action](project, stepId, context),
        event,
      );
      if (!change) return;

      haptics.playFeedback(action === 'finish' ? 'success' : 'selection');
      showUndoToast(change, getToastContent(action, change, stepId));
      setActiveTransition({ action, stepId });
      lockTimer.current = setTimeout(() => {
        lockTimer.current = undefined;
        setActiveTransition(null);
        if (action === 'finish') setLateRecordIds(findLateRecordIds(change.current, stepId));
      }, DOUBLE_TAP_MS);
    },
    [applyUpdate, haptics, showUndoToast],
  );

  const lateReasonPrompt = useMemo(
    () =>
      lateRecordIds && (
        <LateReasonSheet {...lateRecordIds} isUnprompted onClose={() => setLateRecordIds(null)} />
      ),
    [lateRecordIds],
  );

  return { runStepAction, activeTransition, lateReasonPrompt };
}
