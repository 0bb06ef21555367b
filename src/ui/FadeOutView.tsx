import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const FADE_MS = 170;

interface FadeOutViewProps {
  children: ReactNode;
  /** The time from mounting until the children are gone. */
  durationMs: number;
  /** Also closes the gap, unless Reduce Motion is on. */
  collapses: boolean;
}

export function FadeOutView({ children, durationMs, collapses }: FadeOutViewProps) {
  const isMotionReduced = useReducedMotion();
  const [height, setHeight] = useState(0);
  const collapsedHeight = collapses && !isMotionReduced ? height : 0;
  const progress = useSharedValue(0);

  useEffect(() => {
    const fade = withTiming(1, { duration: FADE_MS, reduceMotion: ReduceMotion.Never });
    progress.set(withDelay(durationMs - FADE_MS, fade, ReduceMotion.Never));
  }, [durationMs, progress]);

  const exit = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: -collapsedHeight * progress.get(),
  }));
  return (
    <View style={styles.clip}>
      <Animated.View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={exit}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});
