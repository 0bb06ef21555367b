import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { DateTimeRow } from '../DateTimeRow';
import { useProjectUpdate, useUndoToast } from '../hooks/useProjectUpdate';
import { useServices } from '../hooks/useServices';
import { formatDuration } from '../../domain/format/quantities';
import type { Project, Step } from '../../domain/model/project';
import { getEstimateDeadline } from '../../domain/schedule/spentHours';
import type { FieldErrors } from '../../domain/result';
import {
  correctStepTimes,
  validateStepTimes,
  type StepTimes,
} from '../../domain/steps/correctTimes';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { RowGroup } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/sheet/Sheet';
import { useSheetLock } from '../../ui/sheet/SheetFrame';

interface CorrectTimesProps {
  project: Project;
  step: Step & StepTimes;
  onClose: () => void;
}

export function CorrectTimesSheet(props: CorrectTimesProps) {
  return (
    <Sheet
      title="Correct the times"
      message="History and late flags follow what you enter."
      onClose={props.onClose}
    >
      <TimesForm {...props} />
    </Sheet>
  );
}

function TimesForm({ project, step, onClose }: CorrectTimesProps) {
  const { clock } = useServices();
  const applyUpdate = useProjectUpdate(project.id);
  const showUndoToast = useUndoToast();
  const [times, setTimes] = useState<StepTimes>({
    startedAt: step.startedAt,
    finishedAt: step.finishedAt,
  });
  const [errors, setErrors] = useState<FieldErrors<keyof StepTimes>>({});
  useSheetLock(times.startedAt !== step.startedAt || times.finishedAt !== step.finishedAt);
  const deadline = getEstimateDeadline(project.calendar, { ...step, startedAt: times.startedAt });
  const isOverrun = deadline !== null && step.finishedAt !== null && deadline < step.finishedAt;

  function changeTimes(changes: Partial<StepTimes>) {
    setTimes({ ...times, ...changes });
    setErrors({});
  }

  function saveTimes(newTimes: StepTimes) {
    const validTimes = validateStepTimes(project, step, newTimes, clock.getNow());
    if (!validTimes.ok) return setErrors(validTimes.error);
    const change = applyUpdate((current, context) =>
      correctStepTimes(current, step.id, newTimes, context),
    );
    if (change) showUndoToast(change, { message: 'Times corrected' });
    onClose();
  }

  return (
    <>
      <Field error={errors.startedAt}>
        <RowGroup>
          <DateTimeRow
            label="Started"
            value={times.startedAt}
            onChange={(startedAt) => changeTimes({ startedAt })}
          />
        </RowGroup>
      </Field>
      {times.finishedAt !== null && (
        <Field error={errors.finishedAt}>
          <RowGroup>
            <DateTimeRow
              label="Finished"
              value={times.finishedAt}
              onChange={(finishedAt) => changeTimes({ finishedAt })}
            />
          </RowGroup>
        </Field>
      )}
      {isOverrun && (
        <Button
          label={`It took the planned ${formatDuration(step.estHours)}`}
          icon={Check}
          variant="plain"
          size="small"
          onPress={() => saveTimes({ ...times, finishedAt: deadline })}
        />
      )}
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Save" onPress={() => saveTimes(times)} />
      </ButtonRow>
    </>
  );
}
