import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** The label above a form control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="subheadStrong" style={styles.inset}>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View style={[styles.error, styles.inset]}>
      <Icon glyph={CircleAlert} color="danger" size={16} />
      <Text role="alert" variant="caption" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: SPACE.xs },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
