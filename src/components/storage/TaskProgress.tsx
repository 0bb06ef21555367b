import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

export function TaskProgress({ label, fraction }: { label: string; fraction: number }) {
  useAnnouncement(label);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.labels}>
        <Text variant="subheadStrong" style={styles.label}>
          {label}
        </Text>
        <Text variant="subhead" color="textSecondary" isTabular>
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.lg },
  labels: { flexDirection: 'row', gap: SPACE.md },
  label: { flex: 1 },
});
