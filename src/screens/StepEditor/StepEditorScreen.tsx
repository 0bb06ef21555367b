import ListX from 'lucide-react-native/icons/list-x';
import type { ScreenProps } from '../../components/navigation/routes';
import { withProject } from '../../components/navigation/withProject';
import { MAX_STEP_COUNT } from '../../domain/limits';
import { findStep } from '../../domain/model/lookups';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { EditStepForm } from './EditStepForm';
import { NewStepForm } from './NewStepForm';

export const StepEditorScreen = withProject<ScreenProps<'StepEditor'>>(function StepEditor({
  project,
  route,
  navigation,
}) {
  const { stepId } = route.params;

  function renderRefusal(title: string, message?: string) {
    return (
      <Screen isScrollable footer={<Button label="Close" onPress={navigation.goBack} />}>
        <EmptyState icon={ListX} title={title} message={message} />
      </Screen>
    );
  }

  if (stepId === undefined) {
    if (project.steps.length < MAX_STEP_COUNT) return <NewStepForm project={project} />;
    return renderRefusal(
      'This map is full',
      `A project can have up to ${MAX_STEP_COUNT} steps. Delete a step, or continue in a new project.`,
    );
  }

  const step = findStep(project, stepId);
  return (
    <>
      <Header title="Edit step" />
      {step ? (
        <EditStepForm key={step.id} project={project} step={step} />
      ) : (
        renderRefusal('This step was deleted')
      )}
    </>
  );
});
