import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { canForecastFinish } from '../../domain/forecast/forecastFinish';
import { formatForecastInterval, formatProbability } from '../../domain/forecast/formatForecast';
import type { Project } from '../../domain/model/project';
import { useAppSelector } from '../../store/hooks';
import { selectProjects } from '../../store/selectors';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACE, TYPOGRAPHY } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useNow } from '../hooks/useSchedule';
import { useTimeFormatter } from '../hooks/useTimeFormatter';
import { ForecastSheet } from './ForecastSheet';
import { useForecast } from './useForecast';

/** The likely range of the finish. Renders nothing without open work or enough records. */
export function ForecastLine({ project }: { project: Project }) {
  const isAvailable = useAppSelector((state) => canForecastFinish(project, selectProjects(state)));
  return isAvailable ? <AvailableForecastLine key={project.id} project={project} /> : null;
}

function AvailableForecastLine({ project }: { project: Project }) {
  const now = useNow();
  const formatter = useTimeFormatter();
  const forecast = useForecast(project, now);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!forecast) {
    // Reserves the height of the result, so that nothing moves when it arrives.
    return (
      <View aria-hidden>
        <Text variant="caption">{project.dueAt === null ? ' ' : ' \n '}</Text>
      </View>
    );
  }

  const { forecastInterval, onTimeProbability } = forecast;
  const intervalText = formatForecastInterval(forecastInterval, now, formatter);
  const dueText =
    onTimeProbability === null ? null : `${formatProbability(onTimeProbability)} chance on time`;
  return (
    <>
      <Touchable
        accessibilityHint="Explains the forecast"
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <View style={styles.line}>
          <Text variant="caption" color="textSecondary" style={styles.interval}>
            {intervalText}
          </Text>
          <Icon glyph={Info} size={14} />
        </View>
        {dueText && (
          <Text variant="caption" color="textSecondary">
            {dueText}
          </Text>
        )}
      </Touchable>
      {isSheetOpen && <ForecastSheet forecast={forecast} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const TARGET_PADDING = (MIN_TOUCH_SIZE - TYPOGRAPHY.caption.lineHeight) / 2;

const styles = StyleSheet.create({
  // A full touch target that takes only the height of its text in the layout.
  target: { paddingVertical: TARGET_PADDING, marginVertical: -TARGET_PADDING },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  interval: { flexShrink: 1 },
});
