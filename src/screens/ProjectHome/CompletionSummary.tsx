import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { TotalsCard } from '../../components/history/TotalsCard';
import { useAppNavigation } from '../../components/navigation/routes';
import { DrawnCheck } from '../../components/steps/DrawnCheck';
import { summarizeRecords } from '../../domain/history/recordSummary';
import type { Project } from '../../domain/model/project';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

/** The board of a complete project: planned against actual, and Run again. */
export function CompletionSummary({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <DrawnCheck size={28} />
        <Text role="heading" variant="title" style={styles.title}>
          Every step is done
        </Text>
      </View>
      {project.runRecords.length > 0 && (
        <TotalsCard totals={summarizeRecords(project.runRecords)} />
      )}
      <Button
        label="Run again"
        icon={Repeat}
        onPress={() => navigation.navigate('RunAgain', { projectId: project.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md, paddingTop: SPACE.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SPACE.xs },
  title: { flex: 1 },
});
