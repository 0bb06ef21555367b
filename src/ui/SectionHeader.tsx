import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACE } from './theme';

interface SectionHeaderProps {
  title: string;
  /** Hidden when zero. */
  count?: number;
  trailing?: ReactNode;
}

export function SectionHeader({ title, count = 0, trailing }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="headline" style={styles.title}>
        {title}
      </Text>
      {count > 0 && <Text color="textSecondary">{count}</Text>}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** Explanatory text under a card. */
export function SectionFooter({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footer}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingTop: 20,
    paddingBottom: SPACE.sm,
  },
  title: { flexShrink: 1, fontWeight: '700' },
  trailing: { flexGrow: 1, alignItems: 'flex-end' },
  footer: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm },
});
