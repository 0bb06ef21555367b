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
  { source: 'step', title: 'The step’s own past runs' },
  { source: 'member', title: 'The assignee’s other work' },
  { source: 'team', title: 'Everyone’s work' },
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
      message={`The open steps were played out ${forecast.trialCount} times on this phone, with durations like past ones. In 8 of 10, the project finished in this range.`}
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
        <SectionHeader title="Learned from" />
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
          The range can start after the expected finish, which assumes that every step starts at
          once and keeps to its estimate. The range allows for the overruns and waits in your
          History.
        </SectionFooter>
      </View>
    </Sheet>
  );
}
