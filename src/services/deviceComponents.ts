import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Instant } from '../domain/time';

/** A compact control that shows one part of `value` and opens the system picker for it. */
export interface DateTimeInputProps {
  /** The other part of `value` is kept, in the device's time zone. */
  mode: 'date' | 'time';
  value: Instant;
  /** `value` as the app formats it, for a platform whose picker has no control of its own. */
  displayText: string;
  accessibilityLabel: string;
  onChange: (value: Instant) => void;
}

export interface VideoPlayerProps {
  uri: string;
  /** `thumbnail` shows the first frame, paused and without controls. */
  mode: 'playback' | 'thumbnail';
  style?: StyleProp<ViewStyle>;
  onError?: () => void;
}

export interface DeviceComponents {
  DateTimeInput: ComponentType<DateTimeInputProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
