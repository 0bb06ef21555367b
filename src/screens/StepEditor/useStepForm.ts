import { useForm } from '../../components/form/useForm';
import { useNow } from '../../components/hooks/useSchedule';
import type { Project, Step } from '../../domain/model/project';
import { getStepFormValues, validateStepForm } from '../../domain/steps/stepInput';

export type StepForm = ReturnType<typeof useStepForm>;

/** A null `step` is one that is being created. */
export function useStepForm(project: Project, step: Step | null) {
  const now = useNow();
  return useForm(
    () => getStepFormValues(project, step),
    (values) => validateStepForm(project, step, values, now),
  );
}
