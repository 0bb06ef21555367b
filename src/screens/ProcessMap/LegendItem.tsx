import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../ui/Text';

interface LegendItemProps {
  label: string;
  swatchStyle: StyleProp<ViewStyle>;
}

export function LegendItem({ label, swatchStyle }: LegendItemProps) {
  return (
    <View style={styles.item}>
      <View style={swatchStyle} />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
