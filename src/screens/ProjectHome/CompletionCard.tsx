import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../components/navigation/routes';
import { DrawnCheck } from '../../components/steps/DrawnCheck';
import type { Project } from '../../domain/model/project';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';

export function CompletionCard({ project }: { project: Project }) {
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <DrawnCheck size={48} />
        <Text role="heading" variant="title" isCentered>
          Every step is done
        </Text>
      </View>
      <Button
        label="Run again"
        icon={Repeat}
        onPress={() => navigation.navigate('RunAgain', { projectId: project.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, paddingTop: SPACE.xl },
  heading: { alignItems: 'center', gap: SPACE.md },
});
