import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { CHECK_PATH } from '../StatusIcon';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const CHECK_LENGTH = 13;

/** The done status, with its check drawn on mount. With Reduce Motion it appears at once. */
export function DrawnCheck({ size }: { size: number }) {
  const { colors } = useTheme();
  const dashOffset = useSharedValue(CHECK_LENGTH);
  useEffect(() => dashOffset.set(withTiming(0, { duration: 260 })), [dashOffset]);
  const pathProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="2 2 20 20">
        <Circle cx={12} cy={12} r={10} fill={colors.success} />
        <AnimatedPath
          {...CHECK_PATH}
          animatedProps={pathProps}
          stroke={colors.surface}
          strokeDasharray={[CHECK_LENGTH, CHECK_LENGTH]}
        />
      </Svg>
    </View>
  );
}
