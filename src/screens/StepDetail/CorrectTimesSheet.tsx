import { useState } from 'react';
import { DateTimeRow } from '../../components/DateTimeRow';
import { useProjectUpdate, useUndoToast } from '../../components/hooks/useProjectUpdate';
import { useServices } from '../../components/hooks/useServices';
import type { Project, Step } from '../../domain/model/project';
import type { FieldErrors } from '../../domain/result';
import {
  correctStepTimes,
  validateStepTimes,
  type StepTimes,
} from '../../domain/steps/correctTimes';
import { Button } from '../../ui/Button';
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
      message="Forgot to tap? History and late flags follow what you enter."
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

  function changeTimes(changes: Partial<StepTimes>) {
    setTimes({ ...times, ...changes });
    setErrors({});
  }

  function saveTimes() {
    const validTimes = validateStepTimes(project, step, times, clock.getNow());
    if (!validTimes.ok) return setErrors(validTimes.error);
    const change = applyUpdate((current, context) =>
      correctStepTimes(current, step.id, times, context),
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
      <Button label="Save" onPress={saveTimes} />
    </>
  );
}
