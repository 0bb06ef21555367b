import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { viewDocument } from '@react-native-documents/viewer';
import Share from 'react-native-share';
import { createDeviceSharing } from './createDeviceSharing';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const sharing = createDeviceSharing();

test('a file is shared by its percent-encoded URI', async () => {
  jest.mocked(Share.open).mockResolvedValueOnce({ success: true, message: 'OK' });

  expect(await sharing.shareFile('/tmp/Run 2.csv', 'text/csv')).toBe('shared');
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///tmp/Run%202.csv', type: 'text/csv' }),
  );
});

test('a dismissed share sheet is a cancellation, not an error', async () => {
  jest.mocked(Share.open).mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: 'CANCELED' };
  });

  expect(await sharing.shareText('Status')).toBe('cancelled');
});

test('a document opens under its title', async () => {
  await sharing.openDocument('/documents/f.pdf', 'application/pdf', 'Quote.pdf');

  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///documents/f.pdf',
    mimeType: 'application/pdf',
    headerTitle: 'Quote.pdf',
  });
});

test('an image is saved without an album, which would need full library access', async () => {
  await sharing.saveImageToPhotos('/tmp/Process map.png');

  expect(CameraRoll.saveAsset).toHaveBeenCalledWith('file:///tmp/Process%20map.png', {
    type: 'photo',
  });
});
