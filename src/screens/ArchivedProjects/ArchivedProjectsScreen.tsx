import Archive from 'lucide-react-native/icons/archive';
import { useFocusedSelector } from '../../components/hooks/useFocusedSelector';
import { ProjectCardList } from '../../components/projects/ProjectCardList';
import { selectProjectLists } from '../../store/selectors';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function ArchivedProjectsScreen() {
  const { archivedProjects } = useFocusedSelector(selectProjectLists);
  if (archivedProjects.length === 0) {
    return (
      <Screen isScrollable>
        <EmptyState
          icon={Archive}
          title="Nothing archived"
          message="Archive a project from its menu. It leaves the list and stays in History."
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ProjectCardList projects={archivedProjects} />
    </Screen>
  );
}
