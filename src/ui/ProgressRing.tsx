import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Text } from './Text';
import { useTheme } from './theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZES = {
  small: { diameter: 52, strokeWidth: 4.5, variant: 'captionStrong', fullFontSize: 12 },
  large: { diameter: 68, strokeWidth: 6, variant: 'headline', fullFontSize: 15 },
} as const;

export function ProgressRing({ percent, size }: { percent: number; size: keyof typeof SIZES }) {
  const { colors } = useTheme();
  const { diameter, strokeWidth, variant, fullFontSize } = SIZES[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  const dashOffset = useDerivedValue(() =>
    withTiming(circumference * (1 - percent / 100), { duration: 500 }),
  );
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.value }));

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View aria-hidden style={styles.arcs}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circleProps} stroke={colors.fill} />
          <AnimatedCircle
            {...circleProps}
            animatedProps={arcProps}
            stroke={percent === 100 ? colors.success : colors.accent}
            strokeOpacity={percent === 0 ? 0 : 1}
            strokeDasharray={[circumference, circumference]}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <Text
        variant={variant}
        maxFontSizeMultiplier={1.1}
        style={[styles.percent, percent === 100 && { fontSize: fullFontSize }]}
      >
        {percent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  percent: { fontWeight: '700', letterSpacing: -0.3 },
});
