import { useEffect, type ReactNode } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const SLIDE_DISTANCE = 12;

/** Slides and fades its children in on mount. With Reduce Motion it only fades. */
export function FadeInView({ children }: { children: ReactNode }) {
  const slideDistance = useReducedMotion() ? 0 : SLIDE_DISTANCE;
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: 280, reduceMotion: ReduceMotion.Never })),
    [progress],
  );
  const entrance = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * slideDistance }],
  }));
  return <Animated.View style={entrance}>{children}</Animated.View>;
}
