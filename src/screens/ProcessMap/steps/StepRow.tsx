import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StepAvatar } from '../../../components/MemberAvatar';
import { StatusIcon } from '../../../components/StatusIcon';
import { STATUS_LABELS } from '../../../domain/format/stepLabels';
import type { Project } from '../../../domain/model/project';
import type { ScheduledStep } from '../../../domain/schedule/types';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { describeMapStep } from './describeMapStep';

interface StepRowProps {
  project: Project;
  scheduledStep: ScheduledStep;
  onOpenStep: (stepId: string) => void;
  /** The control that moves the row. */
  handle: ReactNode;
}

export function StepRow({ project, scheduledStep, onOpenStep, handle }: StepRowProps) {
  const { step, status, isLate } = scheduledStep;
  return (
    <View style={styles.row}>
      <Touchable onPress={() => onOpenStep(step.id)} style={styles.content}>
        <View role="img" aria-label={STATUS_LABELS[status]} collapsable={false}>
          <StatusIcon status={status} isLate={isLate} />
        </View>
        <View style={styles.texts}>
          <Text
            color={status === 'done' ? 'textSecondary' : 'text'}
            numberOfLines={3}
            style={styles.title}
          >
            {step.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {isLate && (
              <Text variant="captionStrong" color="danger">
                {'Late · '}
              </Text>
            )}
            {describeMapStep(project, scheduledStep)}
          </Text>
        </View>
        <StepAvatar project={project} step={step} size="medium" />
      </Touchable>
      {handle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: 14,
    paddingVertical: SPACE.md,
  },
  texts: { flex: 1, gap: 2 },
  title: { fontWeight: '500' },
});
