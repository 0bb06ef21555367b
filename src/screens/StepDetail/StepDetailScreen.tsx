import FileX from 'lucide-react-native/icons/file-x';
import { useSchedule } from '../../components/hooks/useSchedule';
import type { ScreenProps } from '../../components/navigation/routes';
import { withProject } from '../../components/navigation/withProject';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { StepOverview } from './StepOverview';

export const StepDetailScreen = withProject<ScreenProps<'StepDetail'>>(function StepDetail({
  project,
  route,
}) {
  const schedule = useSchedule(project);
  const entry = schedule.stepsById.get(route.params.stepId);
  if (entry)
    return <StepOverview key={entry.step.id} project={project} schedule={schedule} entry={entry} />;
  return (
    <Screen isScrollable>
      <EmptyState
        icon={FileX}
        title="This step was deleted"
        message="Its records and files stay with the project."
      />
    </Screen>
  );
});
