import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ListRow } from './ListRow';
import { createThemedStyles, RADIUS, SHADOW } from './theme';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.raised,
  },
}));
