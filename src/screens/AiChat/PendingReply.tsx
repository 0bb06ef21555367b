import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACE, useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

export function PendingReply() {
  const { colors } = useTheme();
  useAnnouncement('Sent. Waiting for the reply.');
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="textSecondary">Drafting…</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
});
