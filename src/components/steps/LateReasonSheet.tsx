import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { formatDuration } from '../../domain/format/quantities';
import { findStep } from '../../domain/model/lookups';
import { setLateReason } from '../../domain/steps/lateReason';
import { isFinishedWorkStep } from '../../domain/steps/runRecords';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateProject } from '../../store/projectThunks';
import { selectProject } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { TextPromptSheet } from '../../ui/sheet/TextPromptSheet';
import { CorrectTimesSheet } from './CorrectTimesSheet';

interface LateReasonSheetProps {
  projectId: string;
  recordId: string;
  /** The sheet opened by itself after a late Finish, rather than from a tap. */
  isUnprompted?: boolean;
  onClose: () => void;
}

export function LateReasonSheet({
  projectId,
  recordId,
  isUnprompted,
  onClose,
}: LateReasonSheetProps) {
  const dispatch = useAppDispatch();
  const project = useAppSelector((state) => selectProject(state, projectId));
  const [isCorrectingTimes, setIsCorrectingTimes] = useState(false);
  const record = project?.runRecords.find(({ id }) => id === recordId);
  if (!project || !record) return null;

  const step = record.stepId === null ? undefined : findStep(project, record.stepId);
  if (isCorrectingTimes && step && isFinishedWorkStep(step)) {
    return <CorrectTimesSheet project={project} step={step} onClose={onClose} />;
  }

  function saveReason(text: string) {
    const result = dispatch(
      updateProject(projectId, (current) => setLateReason(current, recordId, text)),
    );
    return result.ok ? undefined : result.error;
  }

  return (
    <TextPromptSheet
      title="What held this up?"
      message={`${record.stepTitle} took ${formatDuration(record.actualHours)}; the plan was ${formatDuration(record.estHours)}.`}
      label="Reason"
      hint="Shown the next time this step comes up."
      initialText={record.lateReason ?? ''}
      isMultiline
      isAutoFocused={!isUnprompted}
      submitLabel="Save"
      cancelLabel={isUnprompted ? 'Skip' : 'Cancel'}
      onSubmit={saveReason}
      onClose={onClose}
    >
      {isUnprompted && (
        <Button
          label="Forgot to tap Finish?"
          icon={Clock}
          variant="plain"
          size="small"
          onPress={() => setIsCorrectingTimes(true)}
        />
      )}
    </TextPromptSheet>
  );
}
