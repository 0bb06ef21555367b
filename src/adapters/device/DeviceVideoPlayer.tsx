import Video, { ViewType, type ReactVideoProps } from 'react-native-video';
import type { VideoPlayerProps } from '../../services/deviceComponents';

const PROPS_BY_MODE: Record<VideoPlayerProps['mode'], ReactVideoProps> = {
  playback: { controls: true, resizeMode: 'contain', ignoreSilentSwitch: 'ignore' },
  thumbnail: {
    paused: true,
    muted: true,
    resizeMode: 'cover',
    // A thumbnail must not interrupt the user's music, or keep the screen on.
    disableFocus: true,
    mixWithOthers: 'mix',
    preventsDisplaySleepDuringVideoPlayback: false,
    // Android cannot clip the default surface view to rounded corners.
    viewType: ViewType.TEXTURE,
  },
};

/** Android buffers 50 seconds by default, which a grid of thumbnails has no memory for. */
const THUMBNAIL_BUFFER_CONFIG = {
  minBufferMs: 500,
  maxBufferMs: 500,
  bufferForPlaybackMs: 100,
  bufferForPlaybackAfterRebufferMs: 100,
};

export function DeviceVideoPlayer({ uri, mode, style, onError }: VideoPlayerProps) {
  const bufferConfig = mode === 'thumbnail' ? THUMBNAIL_BUFFER_CONFIG : undefined;
  return (
    <Video
      {...PROPS_BY_MODE[mode]}
      source={{ uri, bufferConfig }}
      style={style}
      onError={onError}
    />
  );
}
