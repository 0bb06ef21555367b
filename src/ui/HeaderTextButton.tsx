import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACE } from './theme';
import { Touchable } from './Touchable';

export function HeaderTextButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      {/* The native header does not grow with the text size. */}
      <Text color="accent" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACE.md },
});
