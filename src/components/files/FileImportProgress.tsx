import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACE, useTheme } from '../../ui/theme';

/** Shows a bar once the completed `fraction` is known, and a spinner until then. */
export function FileImportProgress({ fraction }: { fraction: number | null }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="subheadStrong" style={styles.title}>
          Adding file…
        </Text>
        {fraction === null ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Text variant="subhead" color="textSecondary" isTabular>
            {Math.round(fraction * 100)}%
          </Text>
        )}
      </View>
      {fraction !== null && <ProgressBar fraction={fraction} label="Adding file" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
});
