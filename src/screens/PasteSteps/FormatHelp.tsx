import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';

const FORMATS = [
  {
    title: 'A simple list',
    description: 'Each step follows the one above. Bullets and numbers are fine.',
    exampleLabel: 'Try it with a list',
    example: '1. Write script\n2. Shoot\n3. Publish',
  },
  {
    title: 'A table',
    description:
      'Copy cells from a spreadsheet, with their header, or use commas. Only “title” is required. A “type” of “wait” makes a wait.',
    exampleLabel: 'Try it with a table',
    example:
      'title, assignee, hours, after\nScript, Mina, 3,\nShoot, Theo, 4, Script\nMusic, Sora, 90m, Script\nEdit, Jun, 2, Shoot; Music',
  },
];

/** Without `onUseExample`, the examples are only shown. */
export function FormatHelp({ onUseExample }: { onUseExample?: (example: string) => void }) {
  const styles = useStyles();
  return (
    <RowGroup>
      {FORMATS.map(({ title, description, exampleLabel, example }) => (
        <View key={title} style={styles.format}>
          <Text role="heading" variant="subheadStrong">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
          <View style={styles.example}>
            <Text selectable variant="caption" style={styles.exampleText}>
              {example}
            </Text>
            {onUseExample && (
              <Button
                label="Try it"
                accessibilityLabel={exampleLabel}
                variant="plain"
                size="small"
                onPress={() => onUseExample(example)}
              />
            )}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  format: { gap: 2, padding: SPACE.lg },
  example: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  exampleText: { flexGrow: 1, maxWidth: '100%', padding: SPACE.md, paddingRight: 0 },
}));
