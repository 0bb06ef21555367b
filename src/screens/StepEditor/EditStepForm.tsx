import Trash from 'lucide-react-native/icons/trash';
import { FormScreen } from '../../components/form/FormScreen';
import { useProjectUpdate, useUndoToast } from '../../components/hooks/useProjectUpdate';
import { useAppNavigation } from '../../components/navigation/routes';
import type { Project, Step } from '../../domain/model/project';
import { deleteStep, updateStep } from '../../domain/steps/stepEdits';
import { Button } from '../../ui/Button';
import { StepFields } from './StepFields';
import { useStepForm } from './useStepForm';

export function EditStepForm({ project, step }: { project: Project; step: Step }) {
  const navigation = useAppNavigation();
  const applyUpdate = useProjectUpdate(project.id);
  const showUndoToast = useUndoToast();
  const form = useStepForm(project, step);

  function saveStep() {
    form.submitValues((input) => {
      const change = applyUpdate((current, context) =>
        updateStep(current, step.id, input, context),
      );
      if (!change) return false;
      form.allowLeaving();
      navigation.goBack();
      return true;
    });
  }

  function deleteEditedStep() {
    const change = applyUpdate((current, context) => deleteStep(current, step.id, context));
    if (!change) return;
    const isOpenedFromDetail = navigation.getState().routes.at(-2)?.name === 'StepDetail';
    form.allowLeaving();
    navigation.pop(isOpenedFromDetail ? 2 : 1);
    showUndoToast(change, { message: `Deleted ${step.title}` });
  }

  return (
    <FormScreen
      scrollRequest={form.scrollRequest}
      footer={<Button label="Save" onPress={saveStep} />}
    >
      <StepFields project={project} step={step} form={form} />
      <Button
        label="Delete step"
        variant="plainDestructive"
        icon={Trash}
        onPress={deleteEditedStep}
      />
    </FormScreen>
  );
}
