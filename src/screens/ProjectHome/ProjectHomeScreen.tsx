import type { ScreenProps } from '../../components/navigation/routes';
import { withProject } from '../../components/navigation/withProject';
import { Screen } from '../../ui/Screen';
import { Board } from './Board';
import { BoardMenu } from './BoardMenu';
import { BoardToolbar, useToolbarStyle } from './BoardToolbar';

export const ProjectHomeScreen = withProject<ScreenProps<'ProjectHome'>>(function ProjectHome({
  project,
}) {
  return (
    <Screen footer={<BoardToolbar projectId={project.id} />} footerStyle={useToolbarStyle()}>
      <BoardMenu project={project} />
      <Board project={project} />
    </Screen>
  );
});
