import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { formatCount, formatDuration } from '../../domain/format/quantities';
import { formatPastReason } from '../../domain/history/pastRuns';
import type { Project, Step } from '../../domain/model/project';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { usePastRuns } from './usePastRuns';

interface PastRunsCardProps {
  project: Project;
  step: Pick<Step, 'lineageId' | 'estHours'>;
  /** Offered when the usual duration differs from `step.estHours`. */
  onAdoptDuration?: (estHours: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** What the step took in the other runs of its process, and what went wrong there. */
export function PastRunsCard({ project, step, onAdoptDuration, style }: PastRunsCardProps) {
  const statistics = usePastRuns(project.processId, project.id).get(step.lineageId);
  const [showsAllReasons, setShowsAllReasons] = useState(false);
  if (!statistics) return null;

  const { medianActualHours, suggestedEstHours, reasons } = statistics;
  const shownReasons = showsAllReasons ? reasons : reasons.slice(0, 1);
  const actions = [];
  if (onAdoptDuration && suggestedEstHours !== null) {
    const suggestion = formatDuration(suggestedEstHours);
    if (suggestion !== formatDuration(step.estHours)) {
      actions.push({
        label: `Use ${suggestion}`,
        onPress: () => onAdoptDuration(suggestedEstHours),
      });
    }
  }
  if (shownReasons.length < reasons.length) {
    actions.push({
      label: formatCount(reasons.length - shownReasons.length, 'earlier reason'),
      onPress: () => setShowsAllReasons(true),
    });
  }

  return (
    <Notice
      icon={Lightbulb}
      title={
        medianActualHours === null
          ? 'From past runs'
          : `Usually takes ${formatDuration(medianActualHours)}`
      }
      message={
        reasons.length === 0 ? `From ${formatCount(statistics.runCount, 'past run')}.` : undefined
      }
      actions={actions}
      style={style}
    >
      {shownReasons.map((reason, index) => (
        <Text key={index} variant="subhead" style={index > 0 && { marginTop: SPACE.xs }}>
          {formatPastReason(reason)}
        </Text>
      ))}
    </Notice>
  );
}
