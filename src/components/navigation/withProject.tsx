import FolderX from 'lucide-react-native/icons/folder-x';
import type { ComponentType } from 'react';
import type { Project } from '../../domain/model/project';
import { useAppSelector } from '../../store/hooks';
import { selectProject } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useAppNavigation, type RouteParams, type ScreenProps } from './routes';

type ProjectRouteName = {
  [Name in keyof RouteParams]: RouteParams[Name] extends { projectId: string } ? Name : never;
}[keyof RouteParams];

export type ProjectScreenProps<Name extends ProjectRouteName> = ScreenProps<Name> & {
  project: Project;
};

/** Gives a screen the project named by its route, or says that the project is gone. */
export function withProject<Props extends { route: { params: { projectId: string } } }>(
  ProjectScreen: ComponentType<Props & { project: Project }>,
) {
  return function ProjectRoute(props: Props) {
    const project = useAppSelector((state) => selectProject(state, props.route.params.projectId));
    return project ? <ProjectScreen {...props} project={project} /> : <DeletedProject />;
  };
}

function DeletedProject() {
  const navigation = useAppNavigation();
  return (
    <Screen isScrollable footer={<Button label="Back to projects" onPress={navigation.popToTop} />}>
      <EmptyState icon={FolderX} title="This project was deleted" />
    </Screen>
  );
}
