import { View } from 'react-native';
import type { VideoPlayerProps } from '../../src/services/deviceComponents';

export function BrowserVideoPlayer({ uri, mode, style, onError }: VideoPlayerProps) {
  const isPlayback = mode === 'playback';
  return (
    <View style={style}>
      <video
        src={uri}
        controls={isPlayback}
        autoPlay={isPlayback}
        onError={onError}
        style={{ width: '100%', height: '100%', objectFit: isPlayback ? 'contain' : 'cover' }}
      />
    </View>
  );
}
