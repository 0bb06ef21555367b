import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { createThemedStyles, SPACE } from '../../ui/theme';

/** Large figures side by side. They wrap when the text is too large for one line. */
export function FigureCard({ figures }: { figures: readonly { label: string; value: string }[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="title" isCentered>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md, paddingHorizontal: 0 },
  // The card clips the divider of the first figure on each line.
  figure: {
    flexGrow: 1,
    minWidth: '25%',
    marginLeft: -1,
    paddingHorizontal: SPACE.xs,
    borderLeftWidth: 1,
    borderColor: colors.separator,
  },
}));
