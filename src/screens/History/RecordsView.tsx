import ListFilter from 'lucide-react-native/icons/list-filter';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  filterHistory,
  getHistoryTotals,
  type HistoryFilter,
} from '../../domain/history/historyEntries';
import type { Project } from '../../domain/model/project';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SPACE } from '../../ui/theme';
import { ExportHeader } from './ExportHeader';
import { FilterChips } from './FilterChips';
import { RecordList } from './RecordList';
import { TotalsCard } from '../../components/history/TotalsCard';

interface RecordsViewProps {
  projects: readonly Project[];
  filter: HistoryFilter;
  onChangeFilter: (filter: HistoryFilter) => void;
}

export function RecordsView({ projects, filter, onChangeFilter }: RecordsViewProps) {
  const groups = useMemo(() => filterHistory(projects, filter), [projects, filter]);
  const project = projects.find(({ id }) => id === filter.projectId);

  return (
    <>
      <View style={styles.filters}>
        <FilterChips projects={projects} filter={filter} onChangeFilter={onChangeFilter} />
      </View>
      {groups.length > 0 ? (
        <>
          <ExportHeader
            groups={groups}
            fileName={project ? `${project.name} history` : 'History'}
          />
          <RecordList
            // A new filter starts at the top, with one page.
            key={JSON.stringify(filter)}
            groups={groups}
            showsProjectNames={!project}
            header={<TotalsCard totals={getHistoryTotals(groups)} />}
          />
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.empty}>
          <EmptyState
            icon={ListFilter}
            title="No finished steps here"
            message={
              filter.assigneeNameKey === null
                ? 'Steps appear once they are finished. Other projects already have some.'
                : 'This member has finished no step in this project.'
            }
          >
            <Button
              label="Show all history"
              variant="secondary"
              onPress={() => onChangeFilter({ projectId: null, assigneeNameKey: null })}
            />
          </EmptyState>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  empty: { flexGrow: 1, paddingHorizontal: SPACE.lg },
});
