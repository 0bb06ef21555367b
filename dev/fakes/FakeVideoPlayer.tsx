import { View } from 'react-native';
import type { VideoPlayerProps } from '../../src/services/deviceComponents';

/** Draws nothing. Tests find it by `video-playback` or `video-thumbnail`. */
export function FakeVideoPlayer({ mode, style }: VideoPlayerProps) {
  return <View testID={`video-${mode}`} style={style} />;
}
