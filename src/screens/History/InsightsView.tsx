import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNow } from '../../components/hooks/useSchedule';
import { formatCount } from '../../domain/format/quantities';
import { getProcessInsights, listProcesses } from '../../domain/history/insights';
import { getRecentRuns } from '../../domain/history/pastRuns';
import type { Project } from '../../domain/model/project';
import { Chip, ChipScroller } from '../../ui/Chip';
import { SCREEN_STYLES } from '../../ui/Screen';
import { SectionFooter } from '../../ui/SectionHeader';
import { PickerSheet } from '../../ui/sheet/PickerSheet';
import { SPACE } from '../../ui/theme';
import { RunDurationSection } from './RunDurationSection';
import { OverrunSection, QueueSection } from './StepInsightSections';

interface InsightsViewProps {
  /** At least one of them has a record. */
  projects: readonly Project[];
  initialProcessId: string | undefined;
}

export function InsightsView({ projects, initialProcessId }: InsightsViewProps) {
  const now = useNow();
  const [selectedId, setSelectedId] = useState(initialProcessId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const processes = useMemo(() => listProcesses(projects), [projects]);
  const process =
    processes.find(({ processId }) => processId === selectedId) ??
    processes.find(({ runCount }) => runCount > 1) ??
    processes[0];
  const insights = useMemo(
    () => process && getProcessInsights(getRecentRuns(projects, process.processId), now),
    [projects, process, now],
  );
  if (!process || !insights) return null;

  const label = `${process.latestRunName} · ${formatCount(process.runCount, 'run')}`;
  return (
    <>
      <View style={styles.filters}>
        <ChipScroller>
          <Chip
            label={label}
            accessibilityHint="Chooses the process"
            hasMenu
            onPress={() => setIsPickerOpen(true)}
          />
        </ChipScroller>
      </View>
      <ScrollView
        key={process.processId}
        tabIndex={0}
        contentContainerStyle={SCREEN_STYLES.scrollContent}
      >
        <RunDurationSection runDurations={insights.runDurations} />
        <OverrunSection steps={insights.overrunningSteps} />
        <QueueSection steps={insights.queuedSteps} queueHoursPerRun={insights.queueHoursPerRun} />
        {insights.runCount < process.runCount && (
          <SectionFooter>Insights cover the latest {insights.runCount} runs.</SectionFooter>
        )}
      </ScrollView>
      {isPickerOpen && (
        <PickerSheet
          title="Process"
          message="Projects made with Run again count as one process, named after its latest run."
          options={processes.map(({ processId, latestRunName, runCount }) => ({
            key: processId,
            title: latestRunName,
            subtitle: formatCount(runCount, 'run'),
          }))}
          selectedKeys={[process.processId]}
          onSelect={setSelectedId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
});
