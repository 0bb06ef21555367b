import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useFocusedSelector } from '../../components/hooks/useFocusedSelector';
import type { ScreenProps } from '../../components/navigation/routes';
import { ProjectCardList } from '../../components/projects/ProjectCardList';
import { selectProjectLists } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { AddProjectButton } from './AddProjectButton';
import { ExampleSheet } from './ExampleSheet';
import { HandoffIllustration } from './HandoffIllustration';
import { ArchiveLink, ExampleLink } from './ListLinks';
import { ListTitle } from './ListTitle';

export function ProjectListScreen({ navigation }: ScreenProps<'ProjectList'>) {
  const { activeProjects, archivedProjects } = useFocusedSelector(selectProjectLists);
  const [isChoosingExample, setIsChoosingExample] = useState(false);
  const archivedCount = archivedProjects.length;

  const createProject = () => navigation.navigate('ProjectEditor');
  const chooseExample = () => setIsChoosingExample(true);

  return (
    <>
      <Header>
        {activeProjects.length + archivedCount > 0 && (
          <IconButton
            icon={History}
            label="History"
            onPress={() => navigation.navigate('History')}
          />
        )}
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Header>
      {activeProjects.length > 0 ? (
        <Screen>
          <ProjectCardList
            projects={activeProjects}
            header={<ListTitle hasMyStepsLink />}
            footer={
              <>
                <ArchiveLink archivedCount={archivedCount} />
                <ExampleLink onPress={chooseExample} />
              </>
            }
          />
          <AddProjectButton onPress={createProject} />
        </Screen>
      ) : (
        <Screen
          isScrollable
          footer={
            <>
              <Button label="Create" onPress={createProject} />
              <Button label="Start from an example" variant="plain" onPress={chooseExample} />
            </>
          }
        >
          <ListTitle />
          <EmptyState
            illustration={<HandoffIllustration />}
            title={archivedCount > 0 ? 'No active projects' : 'No projects yet'}
            message="Map the steps once. Everyone sees whose turn it is and when the work will finish."
          />
          <ArchiveLink archivedCount={archivedCount} />
        </Screen>
      )}
      {isChoosingExample && <ExampleSheet onClose={() => setIsChoosingExample(false)} />}
    </>
  );
}
