import type { Ref } from 'react';
import { FormSection } from '../../components/form/FormScreen';
import { OptionalDateTimeRows } from '../../components/form/OptionalDateTimeRows';
import { PastRunsCard } from '../../components/history/PastRunsCard';
import { useNow } from '../../components/hooks/useSchedule';
import { formatDuration } from '../../domain/format/quantities';
import type { Project, Step } from '../../domain/model/project';
import { parseEstimate } from '../../domain/parseDuration';
import { getDefaultEarliestStart, getLockedFields } from '../../domain/steps/stepInput';
import { RowGroup } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TextField, type TextFieldHandle } from '../../ui/TextField';
import { AssigneeField } from './AssigneeField';
import { EstimateField } from './EstimateField';
import { LockedField } from './LockedField';
import { PredecessorsRow } from './PredecessorsRow';
import type { StepForm } from './useStepForm';

const KIND_LABELS = { work: 'Work', delay: 'Wait' };
const KIND_OPTIONS = (['work', 'delay'] as const).map((value) => ({
  value,
  label: KIND_LABELS[value],
}));
const DELAY_HINT =
  'For curing or a delivery. It has no assignee, runs day and night, and ends by itself.';

interface StepFieldsProps {
  project: Project;
  /** Null for a step that is being created. */
  step: Step | null;
  form: StepForm;
  titleRef?: Ref<TextFieldHandle>;
}

export function StepFields({ project, step, form, titleRef }: StepFieldsProps) {
  const { values, errors, updateValues } = form;
  const now = useNow();
  const lockReasons = getLockedFields(project, step, now);
  const typedEstimate = parseEstimate(values.estHours, values.kind);
  const adoptDuration = (hours: number) => updateValues({ estHours: formatDuration(hours) });

  return (
    <>
      <FormSection fieldName="title">
        <TextField
          ref={titleRef}
          label="Title"
          placeholder={values.kind === 'work' ? 'What needs doing?' : 'What is the wait for?'}
          autoFocus={step === null}
          returnKeyType="done"
          value={values.title}
          error={errors.title}
          onChangeText={(title) => updateValues({ title })}
        />
        {!lockReasons.kind && (
          <Field hint={values.kind === 'delay' ? DELAY_HINT : undefined}>
            <SegmentedControl
              options={KIND_OPTIONS}
              value={values.kind}
              onChange={(kind) => updateValues({ kind })}
            />
          </Field>
        )}
      </FormSection>

      {values.kind === 'work' && (
        <AssigneeField
          project={project}
          assigneeId={values.assigneeId}
          onChange={(assigneeId) => updateValues({ assigneeId })}
        />
      )}

      <Field>
        {lockReasons.estHours ? (
          <LockedField label="Estimate" value={values.estHours} reason={lockReasons.estHours} />
        ) : (
          <EstimateField
            kind={values.kind}
            text={values.estHours}
            error={errors.estHours}
            onChange={(estHours) => updateValues({ estHours })}
          />
        )}
        {step && (
          <PastRunsCard
            project={project}
            step={{
              lineageId: step.lineageId,
              estHours: typedEstimate.ok ? typedEstimate.value : step.estHours,
            }}
            onAdoptDuration={lockReasons.estHours ? undefined : adoptDuration}
          />
        )}
      </Field>

      <FormSection fieldName="predecessorIds">
        <Field error={errors.predecessorIds}>
          <RowGroup>
            <PredecessorsRow
              project={project}
              step={step}
              predecessorIds={values.predecessorIds}
              onChange={(predecessorIds) => updateValues({ predecessorIds })}
            />
            <OptionalDateTimeRows
              switchTitle="Not before"
              label="Earliest"
              value={values.earliestStartAt}
              getDefaultValue={() => getDefaultEarliestStart(project, now)}
              onChange={(earliestStartAt) => updateValues({ earliestStartAt })}
            />
          </RowGroup>
        </Field>
      </FormSection>

      <FormSection fieldName="notes">
        <TextField
          label="Notes"
          placeholder="Optional"
          multiline
          value={values.notes}
          error={errors.notes}
          onChangeText={(notes) => updateValues({ notes })}
        />
      </FormSection>

      {lockReasons.kind && (
        <LockedField label="Type" value={KIND_LABELS[values.kind]} reason={lockReasons.kind} />
      )}
    </>
  );
}
