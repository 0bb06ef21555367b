import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';

export function UserMessage({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text color="onAccent" selectable>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACE.xs,
    backgroundColor: colors.accent,
  },
}));
