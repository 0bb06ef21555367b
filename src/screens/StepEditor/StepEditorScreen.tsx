import ListX from 'lucide-react-native/icons/list-x';
import { useState } from 'react';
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
  // The form stays on screen during the exit transition after a delete, or after the last allowed add.
  const [openedProject] = useState(project);

  function renderRefusal(title: string, message?: string) {
    return (
      <Screen isScrollable footer={<Button label="Go back" onPress={navigation.goBack} />}>
        <EmptyState icon={ListX} title={title} message={message} />
      </Screen>
    );
  }

  if (stepId === undefined) {
    if (openedProject.steps.length < MAX_STEP_COUNT) return <NewStepForm project={project} />;
    return renderRefusal(
      'This map is full',
      `A project can have up to ${MAX_STEP_COUNT} steps. Delete a step, or continue in a new project.`,
    );
  }

  const step = findStep(project, stepId) ?? findStep(openedProject, stepId);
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
