import { formatDuration } from '../../domain/format/quantities';
import { setLateReason } from '../../domain/steps/lateReason';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateProject } from '../../store/projectThunks';
import { selectProject } from '../../store/selectors';
import { TextPromptSheet } from '../../ui/sheet/TextPromptSheet';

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
  const record = useAppSelector((state) =>
    selectProject(state, projectId)?.runRecords.find(({ id }) => id === recordId),
  );
  if (!record) return null;

  function saveReason(text: string) {
    const result = dispatch(
      updateProject(projectId, (project) => setLateReason(project, recordId, text)),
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
    />
  );
}
