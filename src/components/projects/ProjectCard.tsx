import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPastDueDate } from '../../domain/board/planComparison';
import { getProjectActivity } from '../../domain/board/projectActivity';
import type { TimeFormatter } from '../../domain/format/timeFormatter';
import type { Project } from '../../domain/model/project';
import type { Schedule } from '../../domain/schedule/types';
import { useAppSelector } from '../../store/hooks';
import { selectProject } from '../../store/selectors';
import { Badge } from '../../ui/Badge';
import { Card, Separator } from '../../ui/Card';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { AvatarStack } from './AvatarStack';
import { useSchedule } from '../hooks/useSchedule';
import { useTimeFormatter } from '../hooks/useTimeFormatter';
import { LateBadge } from '../LateBadge';
import { useAppNavigation } from '../navigation/routes';
import { StatusIcon } from '../StatusIcon';

/** Selects its own project, so that a change re-renders one card and not the list. */
export const ProjectCard = memo(function ProjectCard({ projectId }: { projectId: string }) {
  const project = useAppSelector((state) => selectProject(state, projectId));
  return project ? <CardContent project={project} /> : null;
});

function describeFinish({ expectedFinish, isComplete, now }: Schedule, formatter: TimeFormatter) {
  if (expectedFinish === null) return 'Expected finish: —';
  return `${isComplete ? 'Finished' : 'Finishes'} ${formatter.formatInlineDateTime(expectedFinish, now)}`;
}

function CardContent({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  const formatter = useTimeFormatter();
  const schedule = useSchedule(project);
  const { isComplete, progressPercent, lateCount } = schedule;
  const activity = getProjectActivity(project, schedule, formatter);
  const missesDueDate = isPastDueDate(project, schedule) && !isComplete && !project.isArchived;

  return (
    <Touchable
      onPress={() => navigation.navigate('ProjectHome', { projectId: project.id })}
      style={styles.link}
    >
      <Card style={styles.card}>
        <View style={styles.summary}>
          {/* The key stops a recycled card from animating between two projects' values. */}
          <ProgressRing key={project.id} percent={progressPercent} size="small" />
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Text variant="headline" numberOfLines={2} style={styles.name}>
                {project.name}
              </Text>
              <LateBadge lateCount={lateCount} />
            </View>
            <Text variant="subhead" color="textSecondary">
              {describeFinish(schedule, formatter)}
            </Text>
            {missesDueDate && (
              <View style={styles.dueWarning}>
                <Badge tone="danger" icon={Flag} label="Will miss its due date" />
              </View>
            )}
          </View>
        </View>
        <Separator />
        <View style={styles.activity}>
          {activity.members.length > 0 ? (
            <AvatarStack members={activity.members} />
          ) : (
            <StatusIcon status={activity.status} />
          )}
          <Text
            variant="subhead"
            color="textSecondary"
            numberOfLines={2}
            style={styles.activityText}
          >
            {activity.text}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { marginBottom: SPACE.md },
  card: { gap: SPACE.md, paddingVertical: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  name: { flexShrink: 1 },
  dueWarning: { alignItems: 'flex-start', marginTop: SPACE.xs },
  activity: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: 24 },
  activityText: { flex: 1 },
});
