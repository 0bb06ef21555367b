import { View } from 'react-native';
import type { Forecast } from '../../domain/forecast/forecastFinish';
import { formatProbability, roundForecastInstant } from '../../domain/forecast/formatForecast';
import type { ForecastSource } from '../../domain/forecast/stepModels';
import { formatCount } from '../../domain/format/quantities';
import type { Instant } from '../../domain/time';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionFooter, SectionHeader } from '../../ui/SectionHeader';
import { Sheet } from '../../ui/sheet/Sheet';
import { useNow } from '../hooks/useSchedule';
import { useTimeFormatter } from '../hooks/useTimeFormatter';

const SOURCES: { source: ForecastSource; title: string }[] = [
  { source: 'step', title: 'Their own past runs' },
  { source: 'member', title: 'The assignee’s other work' },
  { source: 'team', title: 'Everyone’s past work' },
];

interface ForecastSheetProps {
  forecast: Forecast;
  onClose: () => void;
}

export function ForecastSheet({ forecast, onClose }: ForecastSheetProps) {
  const now = useNow();
  const formatter = useTimeFormatter();
  const { forecastInterval, medianFinish, onTimeProbability, stepCountsBySource } = forecast;
  const formatFinish = (finish: Instant) =>
    formatter.formatDateTime(roundForecastInstant(finish), now);

  return (
    <Sheet
      title="Likely finish"
      message={`This phone played out the open steps ${forecast.trialCount} times, with durations like past ones. 8 times in 10, the project finished in this range.`}
      onClose={onClose}
    >
      <View>
        <RowGroup>
          <ListRow title="If it goes well" value={formatFinish(forecastInterval.start)} />
          <ListRow title="Typically" value={formatFinish(medianFinish)} />
          <ListRow title="If it goes slowly" value={formatFinish(forecastInterval.end)} />
          {onTimeProbability !== null && (
            <ListRow title="Chance by the due date" value={formatProbability(onTimeProbability)} />
          )}
        </RowGroup>
        <SectionHeader title="What the open steps are based on" />
        <RowGroup>
          {SOURCES.filter(({ source }) => stepCountsBySource[source] > 0).map(
            ({ source, title }) => (
              <ListRow
                key={source}
                title={title}
                value={formatCount(stepCountsBySource[source], 'step')}
              />
            ),
          )}
        </RowGroup>
        <SectionFooter>
          The expected finish assumes that every step starts at once and keeps to its estimate. This
          range adds the overruns and waiting in your History, so it can be later.
        </SectionFooter>
      </View>
    </Sheet>
  );
}
