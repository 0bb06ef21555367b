import { useState } from 'react';
import type { ScreenProps } from '../../components/navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectProject } from '../../store/selectors';
import { EditProjectForm } from './EditProjectForm';
import { NewProjectForm } from './NewProjectForm';

export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>) {
  const projectId = route.params?.projectId;
  const storedProject = useAppSelector((state) =>
    projectId === undefined ? undefined : selectProject(state, projectId),
  );
  // The form stays on screen while a delete removes the project's files.
  const [openedProject] = useState(storedProject);
  const project = storedProject ?? openedProject;
  return project ? <EditProjectForm key={project.id} project={project} /> : <NewProjectForm />;
}
