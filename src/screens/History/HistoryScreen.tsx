import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusedSelector } from '../../components/hooks/useFocusedSelector';
import type { ScreenProps } from '../../components/navigation/routes';
import type { HistoryFilter } from '../../domain/history/historyEntries';
import { selectProjects } from '../../store/selectors';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACE } from '../../ui/theme';
import { InsightsView } from './InsightsView';
import { RecordsView } from './RecordsView';

const TABS = [
  { value: 'records', label: 'Records' },
  { value: 'insights', label: 'Insights' },
] as const;

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const projects = useFocusedSelector(selectProjects);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('records');
  const [filter, setFilter] = useState<HistoryFilter>({
    projectId: route.params?.projectId ?? null,
    assigneeNameKey: null,
  });

  if (projects.every(({ runRecords }) => runRecords.length === 0)) {
    return (
      <Screen isScrollable>
        <EmptyState
          icon={ListChecks}
          title="No history yet"
          message="Finish a step and it appears here, with what was planned and what it took."
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <View style={styles.tabs}>
        <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'records' ? (
        <RecordsView projects={projects} filter={filter} onChangeFilter={setFilter} />
      ) : (
        <InsightsView
          projects={projects}
          initialProcessId={projects.find(({ id }) => id === filter.projectId)?.processId}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
