import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createThemedStyles, RADIUS, SPACE } from './theme';

interface EmptyStateProps {
  icon?: IconGlyph;
  illustration?: ReactNode;
  title: string;
  message?: string;
  /** Buttons under the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, illustration, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconDisc}>
          <Icon glyph={icon} color="accent" size={32} strokeWidth={1.75} />
        </View>
      )}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
  iconDisc: {
    marginBottom: SPACE.sm,
    padding: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSubtle,
  },
  message: { maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: SPACE.sm, marginTop: SPACE.lg },
}));
