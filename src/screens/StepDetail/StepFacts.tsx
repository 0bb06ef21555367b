import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import { useTimeFormatter } from '../../components/hooks/useTimeFormatter';
import { StepAvatar } from '../../components/MemberAvatar';
import { useAppNavigation } from '../../components/navigation/routes';
import {
  formatDuration,
  formatDurationDifference,
  formatElapsedTime,
} from '../../domain/format/quantities';
import { formatEstimate, getAssigneeLabel } from '../../domain/format/stepLabels';
import { findSteps } from '../../domain/model/lookups';
import type { Project, Step } from '../../domain/model/project';
import { getSlackHoursById } from '../../domain/schedule/slack';
import type { Schedule, ScheduledStep } from '../../domain/schedule/types';
import { getSuccessorIds } from '../../domain/stepGraph';
import { RowGroup } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const MAX_LINK_COUNT = 5;

interface StepFactsProps {
  project: Project;
  schedule: Schedule;
  entry: ScheduledStep;
}

/** A delay step runs in elapsed time, so a long one reads in days. */
function getHoursFormat(step: Step) {
  return step.kind === 'delay' ? formatElapsedTime : formatDuration;
}

function describeDuration({ step, status, spentHours }: ScheduledStep): string {
  const formatHours = getHoursFormat(step);
  const estimate = formatEstimate(step);
  if (status === 'in_progress') return `${formatHours(spentHours)} of ${estimate}`;
  if (status !== 'done') return estimate;
  const difference = formatDurationDifference(spentHours - step.estHours);
  return `${formatHours(spentHours)} (${difference === '0m' ? 'as planned' : difference})`;
}

/** A range that names two days goes on two lines, so that it never wraps inside a date. */
function breakLongRange(range: string): string {
  return range.replace(/ – (?=.*,)/, ' –\n');
}

const DURATION_LABELS = {
  waiting: 'Estimate',
  ready: 'Estimate',
  in_progress: 'So far',
  done: 'Took',
};

export function StepFacts({ project, schedule, entry }: StepFactsProps) {
  const { formatRange } = useTimeFormatter();
  const { step, status, plannedStart, plannedEnd } = entry;
  const slackHours = getSlackHoursById(project, schedule.now).get(step.id);
  const predecessors = findSteps(project, step.predecessorIds);
  const successors = findSteps(project, getSuccessorIds(project.steps, step.id));

  return (
    <RowGroup>
      <Fact label={step.kind === 'delay' ? 'Type' : 'Assignee'}>
        <AvatarValue project={project} step={step} text={getAssigneeLabel(project, step)} />
      </Fact>
      <Fact label={status === 'done' ? 'Actual' : 'Planned'}>
        <Text style={styles.text}>
          {breakLongRange(formatRange(plannedStart, plannedEnd, schedule.now))}
        </Text>
      </Fact>
      <Fact label={DURATION_LABELS[status]}>
        <Text isTabular style={styles.text}>
          {describeDuration(entry)}
        </Text>
      </Fact>
      {status === 'waiting' && predecessors.length > 0 && (
        <StepLinks label="After" project={project} steps={predecessors} />
      )}
      {successors.length > 0 && <StepLinks label="Then" project={project} steps={successors} />}
      {slackHours !== undefined && (
        <Text variant="subhead" color="textSecondary" style={styles.slack}>
          {slackHours > 0
            ? `Can slip ${getHoursFormat(step)(slackHours)} without moving the finish`
            : 'Any delay here moves the finish'}
        </Text>
      )}
    </RowGroup>
  );
}

function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.fact}>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.values}>{children}</View>
    </View>
  );
}

function AvatarValue({ project, step, text }: { project: Project; step: Step; text: string }) {
  return (
    <View style={styles.avatarValue}>
      <StepAvatar project={project} step={step} size="small" />
      <Text numberOfLines={2} style={styles.avatarText}>
        {text}
      </Text>
    </View>
  );
}

function StepLinks({ label, project, steps }: { label: string; project: Project; steps: Step[] }) {
  const navigation = useAppNavigation();

  function openStep(stepId: string) {
    // Unlike `navigate`, `push` would add a second screen for a double tap.
    if (navigation.isFocused()) navigation.push('StepDetail', { projectId: project.id, stepId });
  }

  return (
    <Fact label={label}>
      {steps.slice(0, MAX_LINK_COUNT).map((step) => (
        <Touchable
          key={step.id}
          accessibilityHint={getAssigneeLabel(project, step)}
          onPress={() => openStep(step.id)}
          style={styles.link}
        >
          <AvatarValue project={project} step={step} text={step.title} />
        </Touchable>
      ))}
      {steps.length > MAX_LINK_COUNT && (
        <Text color="textSecondary" style={styles.text}>
          and {steps.length - MAX_LINK_COUNT} more
        </Text>
      )}
    </Fact>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2,
  },
  label: { paddingVertical: 11 },
  values: { flexGrow: 1, flexBasis: '55%', alignItems: 'flex-end' },
  text: { paddingVertical: 11, textAlign: 'right' },
  avatarValue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
  },
  avatarText: { flexShrink: 1 },
  link: { maxWidth: '100%' },
  slack: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
