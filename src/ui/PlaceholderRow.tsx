import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { SPACE } from './theme';

/** Stands in for the rows of an empty section. */
export function PlaceholderRow({ icon, message }: { icon: IconGlyph; message: string }) {
  return (
    <Card style={styles.row}>
      <Icon glyph={icon} />
      <Text variant="subhead" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: 56 },
  message: { flex: 1 },
});
