import { fireEvent, render, screen } from '@testing-library/react-native';
import Video from 'react-native-video';
import { DeviceVideoPlayer } from './DeviceVideoPlayer';

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: 'Video',
  ViewType: { TEXTURE: 0 },
}));

test('playback has the system controls', () => {
  render(<DeviceVideoPlayer uri="file:///take.mp4" mode="playback" />);

  expect(screen.UNSAFE_getByType(Video).props).toMatchObject({
    source: { uri: 'file:///take.mp4' },
    controls: true,
  });
});

test('a thumbnail is paused and leaves other apps’ audio playing', () => {
  render(<DeviceVideoPlayer uri="file:///take.mp4" mode="thumbnail" />);

  expect(screen.UNSAFE_getByType(Video).props).toMatchObject({
    paused: true,
    disableFocus: true,
    mixWithOthers: 'mix',
  });
});

test('a decoding error is reported', () => {
  const onError = jest.fn();
  render(<DeviceVideoPlayer uri="file:///take.mp4" mode="playback" onError={onError} />);

  fireEvent(screen.UNSAFE_getByType(Video), 'error');

  expect(onError).toHaveBeenCalledTimes(1);
});
