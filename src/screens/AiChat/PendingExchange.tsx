import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACE, useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { UserMessage } from './UserMessage';

export function PendingExchange({ text }: { text: string }) {
  const { colors } = useTheme();
  useAnnouncement('Sent. Waiting for the reply.');
  return (
    <View>
      <UserMessage text={text} />
      <View style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text color="textSecondary">Drafting…</Text>
      </View>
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
